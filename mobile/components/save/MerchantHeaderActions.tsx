import type { MerchantPage } from '@tandian/contracts';

export function MerchantHeaderActions({ merchant }: { merchant: MerchantPage }) {
  return merchant && null;
}
