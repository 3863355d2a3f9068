import type { Coordinates } from '@tandian/contracts';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** The phone's last known position. */
export const usePositionStore = createPersistedStore<{ position: Coordinates | null }>({
  name: 'position',
  scope: 'device',
  schema: z.object({ position: z.object({ lat: z.number(), lng: z.number() }).nullable() }),
  initialState: { position: null },
});
