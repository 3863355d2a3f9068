import { maskPhone, type MerchantPage } from '@tandian/contracts';
import type { Actor, ServerContext } from '../../infrastructure/context';
import { selectDealsOnSale } from '../deals/queries';
import { getMerchant } from '../merchants/service';
import { getReviewOverview } from '../reviews/service';

export async function getMerchantPage(
  context: ServerContext,
  actor: Actor | null,
  merchantId: string,
): Promise<MerchantPage> {
  const [merchant, deals, reviewOverview] = await Promise.all([
    getMerchant(context.pool, merchantId),
    selectDealsOnSale(context.pool, merchantId, context.clock.now()),
    getReviewOverview(context, actor, merchantId),
  ]);
  return { ...merchant, ...reviewOverview, deals, phoneMasked: merchant.phone && maskPhone(merchant.phone) };
}
