import type { MerchantSummary, Page, SearchQuery } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { getCity } from '../cities/service';
import { selectMatchingMerchants } from './queries';

export async function searchMerchants(context: ServerContext, search: SearchQuery): Promise<Page<MerchantSummary>> {
  const { lat, lng } = search;
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : await getCity(context.pool, search.cityId);
  return selectMatchingMerchants(context.pool, search, origin, context.clock.now());
}
