import { isPaymentReturnLink } from '@/services/paymentLauncher';

/** A payment app's return link is for its SDK. The router would show it as a missing page. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isPaymentReturnLink(path) ? null : path;
}
