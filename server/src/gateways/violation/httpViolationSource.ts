import { type Violation, violationsSchema } from '@tandian/contracts';
import { z } from 'zod';
import { createJsonSetting, httpUrlSetting } from '../../infrastructure/config';
import type { ViolationSource } from './violationSource';

const TIMEOUT_MS = 5000;

export const violationSettingsSchema = z.object({
  VIOLATION_URL: httpUrlSetting.optional(),
  VIOLATION_HEADERS: createJsonSetting(z.record(z.string(), z.string())).default({}),
});

function parseViolations(body: string): Violation[] {
  try {
    return violationsSchema.parse(JSON.parse(body));
  } catch {
    // A SyntaxError quotes the body, which can contain the plate.
    throw new Error('The response from VIOLATION_URL is not a JSON array of violations');
  }
}

/** Returns null when no source is configured. */
export function createHttpViolationSource({
  VIOLATION_URL,
  VIOLATION_HEADERS,
}: z.output<typeof violationSettingsSchema>): ViolationSource | null {
  if (!VIOLATION_URL) {
    return null;
  }
  return {
    async fetchViolations({ plate, engineSuffix }) {
      const url = new URL(VIOLATION_URL);
      url.searchParams.set('plate', plate);
      url.searchParams.set('engineSuffix', engineSuffix);
      const response = await fetch(url, {
        headers: VIOLATION_HEADERS,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`VIOLATION_URL responded with status ${response.status}`);
      }
      return parseViolations(body);
    },
  };
}
