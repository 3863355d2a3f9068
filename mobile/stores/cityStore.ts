import { type City, citySchema } from '@tandian/contracts';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useCityStore = createPersistedStore<{ city: City | null }>({
  name: 'city',
  scope: 'device',
  schema: z.object({ city: citySchema.nullable() }),
  initialState: { city: null },
});
