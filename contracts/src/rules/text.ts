import { parsePhoneNumberFromString } from 'libphonenumber-js';

export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns E.164, or null for an invalid number. The default region is CN. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.normalize('NFKC'), 'CN');
  return phone?.isValid() ? phone.number : null;
}

export function getPhoneCountry(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

/** Hides the four digits before the last four, and omits the +86 prefix. */
export function maskPhone(phone: string): string {
  const digits = phone.replace(/[^\d+]/g, '').replace(/^\+86/, '');
  return `${digits.slice(0, -8)}****${digits.slice(-4)}`;
}

/** Characters of codes that people read aloud or type. It omits 0, O, 1 and I. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Removes the case, width, spaces and hyphens of a typed code. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '');
}

export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
