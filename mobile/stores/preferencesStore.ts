import { localeSchema } from '@tandian/contracts';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...localeSchema.options]),
});

export const usePreferencesStore = createPersistedStore<z.infer<typeof preferencesSchema>>({
  name: 'preferences',
  scope: 'device',
  schema: preferencesSchema,
  initialState: { theme: 'system', language: 'system' },
});
