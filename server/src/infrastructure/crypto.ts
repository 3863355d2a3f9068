import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@tandian/contracts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
