import { z } from 'zod';
import { httpUrlSetting } from '../../infrastructure/config';
import type { ViolationSource } from './violationSource';

export const violationSettingsSchema = z.object({ VIOLATION_URL: httpUrlSetting.optional() });

/** Returns null when no source is configured. */
export function createHttpViolationSource(settings: z.output<typeof violationSettingsSchema>): ViolationSource | null {
  return settings.VIOLATION_URL ? {} : null;
}
