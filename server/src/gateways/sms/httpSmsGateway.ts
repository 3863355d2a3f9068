import { z } from 'zod';
import { createJsonSetting, httpUrlSetting } from '../../infrastructure/config';
import type { SmsGateway } from './smsGateway';

const TIMEOUT_MS = 5000;
const stringMapSetting = createJsonSetting(z.record(z.string(), z.string()));

export const smsSettingsSchema = z.object({
  SMS_URL: httpUrlSetting,
  SMS_FIELDS: stringMapSetting,
  SMS_METHOD: z.enum(['GET', 'POST']).default('POST'),
  SMS_ENCODING: z.enum(['form', 'json']).default('form'),
  SMS_HEADERS: stringMapSetting.default({}),
  SMS_TEXT: z.string().default('【探店】验证码 {code}，5 分钟内有效。请勿告诉他人。'),
  SMS_SUCCESS_PATTERN: z.string().default(''),
});
type SmsSettings = z.output<typeof smsSettingsSchema>;

function buildFields(settings: SmsSettings, phone: string, code: string): Record<string, string> {
  const text = settings.SMS_TEXT.replaceAll('{code}', code);
  const values: Record<string, string> = {
    phone,
    code,
    text,
    textUcs2Hex: Buffer.from(text, 'utf16le').swap16().toString('hex'),
  };
  return Object.fromEntries(
    Object.entries(settings.SMS_FIELDS).map(([name, template]) => [
      name,
      template.replace(/\{(\w+)\}/g, (placeholder, key: string) => values[key] ?? placeholder),
    ]),
  );
}

function buildRequest(settings: SmsSettings, fields: Record<string, string>): Request {
  const url = new URL(settings.SMS_URL);
  const headers = new Headers(settings.SMS_HEADERS);
  if (settings.SMS_METHOD === 'GET') {
    Object.entries(fields).forEach(([name, value]) => url.searchParams.set(name, value));
    return new Request(url, { headers });
  }
  if (settings.SMS_ENCODING === 'form') {
    return new Request(url, { method: 'POST', headers, body: new URLSearchParams(fields) });
  }
  headers.set('Content-Type', 'application/json');
  return new Request(url, { method: 'POST', headers, body: JSON.stringify(fields) });
}

export function createHttpSmsGateway(settings: SmsSettings): SmsGateway {
  const successPattern = new RegExp(settings.SMS_SUCCESS_PATTERN);
  return {
    async sendSignInCode(phone, code) {
      const request = buildRequest(settings, buildFields(settings, phone, code));
      const response = await fetch(request, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`SMS_URL responded with status ${response.status}`);
      }
      if (!successPattern.test(body)) {
        throw new Error('The response from SMS_URL does not match SMS_SUCCESS_PATTERN');
      }
    },
  };
}
