import { create } from 'zustand';
import type { LaunchResult, PaymentLauncher } from '@/services/paymentLauncher';

interface PendingPayment {
  orderId: string;
  resolveLaunch: (result: LaunchResult) => void;
}

export const usePendingPayment = create<{ payment: PendingPayment | null }>(() => ({ payment: null }));

/** Opens the payment panel of `DevOverlay` instead of WeChat or Alipay. */
export const fakePaymentLauncher: PaymentLauncher = {
  launchPayment: (orderId) =>
    new Promise((resolveLaunch) => usePendingPayment.setState({ payment: { orderId, resolveLaunch } })),
};
