import type { Merchant } from '@tandian/contracts';

/** The fields that an owner, an admin or an import writes. The search columns derive from them. */
export type MerchantProfile = Pick<
  Merchant,
  | 'name'
  | 'nameEn'
  | 'categoryIds'
  | 'tags'
  | 'cityId'
  | 'address'
  | 'district'
  | 'lat'
  | 'lng'
  | 'hours'
  | 'photoMediaIds'
  | 'dishes'
> & {
  externalId: string | null;
  phone: string | null;
  listedSpend: number | null;
};
