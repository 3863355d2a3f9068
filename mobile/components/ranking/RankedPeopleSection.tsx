import type { MerchantPage } from '@tandian/contracts';

export function RankedPeopleSection({ merchant }: { merchant: MerchantPage }) {
  return merchant && null;
}
