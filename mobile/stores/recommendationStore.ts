import { idSchema, MAX_GUEST_DISMISSALS, MAX_VIEWED_MERCHANTS } from '@tandian/contracts';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** Newest first. `dismissedIds` holds a guest's dismissals; the server stores those of an account. */
export const useBrowsingHistoryStore = createPersistedStore({
  name: 'browsingHistory',
  scope: 'account',
  schema: z.object({ viewedIds: z.array(idSchema), dismissedIds: z.array(idSchema) }),
  initialState: { viewedIds: [], dismissedIds: [] },
});

/** The switch on this phone. It stays off through sign-in and sign-out. */
export const usePersonalizationStore = createPersistedStore({
  name: 'personalization',
  scope: 'device',
  schema: z.object({ isEnabled: z.boolean() }),
  initialState: { isEnabled: true },
});

function prependId(ids: string[], id: string, maxCount: number): string[] {
  return [...new Set([id, ...ids])].slice(0, maxCount);
}

export function recordMerchantView(merchantId: string): void {
  if (usePersonalizationStore.getState().isEnabled) {
    useBrowsingHistoryStore.setState(({ viewedIds }) => ({
      viewedIds: prependId(viewedIds, merchantId, MAX_VIEWED_MERCHANTS),
    }));
  }
}

export function recordGuestDismissal(merchantId: string): void {
  useBrowsingHistoryStore.setState(({ dismissedIds }) => ({
    dismissedIds: prependId(dismissedIds, merchantId, MAX_GUEST_DISMISSALS),
  }));
}

export function clearViewedMerchants(): void {
  useBrowsingHistoryStore.setState({ viewedIds: [] });
}
