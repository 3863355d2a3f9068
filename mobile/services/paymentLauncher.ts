import type { PaymentParameters } from '@tandian/contracts';

/** The result only selects a message. The order's status always comes from the server. */
export type LaunchResult = 'returned' | 'failed' | 'cancelled' | 'appMissing';

export interface PaymentLauncher {
  /** Opens the payment app. The promise can stay pending indefinitely. */
  launchPayment(orderId: string, parameters: PaymentParameters): Promise<LaunchResult>;
}

/** WeChat returns on its app id as a scheme or under the universal link. Alipay returns to the host `safepay`. */
const RETURN_LINK_PATTERN = /^wx[0-9a-f]{16}:|\/wx[0-9a-f]{16}\/|^alipay\d+:|^[\w.+-]+:\/\/safepay\b/;

export function isPaymentReturnLink(url: string): boolean {
  return RETURN_LINK_PATTERN.test(url);
}
