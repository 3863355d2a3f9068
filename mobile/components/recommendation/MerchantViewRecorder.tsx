import type { MerchantPage } from '@tandian/contracts';

export function MerchantViewRecorder({ merchant }: { merchant: MerchantPage }) {
  return merchant && null;
}
