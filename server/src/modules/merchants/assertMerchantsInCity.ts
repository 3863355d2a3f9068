import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { getCity } from '../cities/service';
import { getActiveMerchant } from './service';

/** Throws unless the city exists and every entry of an editorial list names an active merchant in it. */
export async function assertMerchantsInCity(
  database: Database,
  cityId: number,
  entries: { merchantId: string }[],
): Promise<void> {
  await getCity(database, cityId);
  for (const { merchantId } of entries) {
    const merchant = await getActiveMerchant(database, merchantId);
    if (merchant.cityId !== cityId) {
      throw new ApiError('invalid_input', `merchantId ${merchantId} has cityId ${merchant.cityId}; expected ${cityId}`);
    }
  }
}
