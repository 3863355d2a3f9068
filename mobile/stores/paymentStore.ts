import { type PayMethod, payMethodSchema } from '@tandian/contracts';
import { z } from 'zod';
import { create } from 'zustand';
import type { LaunchResult } from '@/services/paymentLauncher';
import { createPersistedStore } from './createPersistedStore';

export const usePayMethodStore = createPersistedStore<{ preferredMethod: PayMethod }>({
  name: 'payMethod',
  scope: 'account',
  schema: z.object({ preferredMethod: payMethodSchema }),
  initialState: { preferredMethod: 'wechat' },
});

/** The payment app's last result, by order id. */
export const useLaunchResultStore = create<Record<string, LaunchResult | undefined>>(() => ({}));
