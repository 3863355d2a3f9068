import type { MerchantPage } from '@tandian/contracts';

export function MediaSection({ merchant }: { merchant: MerchantPage }) {
  return merchant && null;
}
