import { generateKeyPairSync, type KeyObject, sign, verify } from 'node:crypto';

export function generateKeys() {
  return {
    merchant: generateKeyPairSync('rsa', { modulusLength: 2048 }),
    provider: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  };
}

export type SimulatorKeys = ReturnType<typeof generateKeys>;

/** How a test makes a notification differ from a genuine one. */
export interface NotificationOptions {
  fields?: object;
  signingKey?: KeyObject;
  sentAt?: Date;
}

export function joinLines(...lines: unknown[]): string {
  return lines.map((line) => `${line}\n`).join('');
}

export function signText(text: string, privateKey: KeyObject): string {
  return sign('sha256', Buffer.from(text), privateKey).toString('base64');
}

export function verifyText(text: string, signature: string | undefined, publicKey: KeyObject): boolean {
  return verify('sha256', Buffer.from(text), publicKey, Buffer.from(signature ?? '', 'base64'));
}
