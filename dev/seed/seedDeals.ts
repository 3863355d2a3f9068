import { addDays, type CategoryId, type Deal, dealInputSchema, toLocalDate } from '@tandian/contracts';
import { createDeal } from '@tandian/server/modules/deals/service';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import type { SeedContext } from './seedContext';

const DEAL_KINDS: Partial<Record<CategoryId, Deal['kind']>> = {
  food: 'set_meal',
  cafe: 'set_meal',
  bar: 'set_meal',
  hotel: 'hotel',
  film: 'film',
};
const TERMS =
  '营业时间内可用，周末及节假日通用，不与其他优惠同享。\nValid during opening hours, including weekends and holidays. Not combined with other offers.';

export async function seedDeals({ server, merchants, getPhoto }: SeedContext): Promise<void> {
  const today = toLocalDate(server.clock.now(), 'Asia/Shanghai');
  for (const [index, { id, deal, categoryId, dishes }] of merchants.entries()) {
    if (deal) {
      await setMerchantService(server, id, 'deals', true);
      await createDeal(
        server,
        id,
        dealInputSchema.parse({
          ...deal,
          kind: DEAL_KINDS[categoryId] ?? 'service',
          mediaId: dishes[0] && (await getPhoto(dishes[0].picture)),
          stock: 200 - ((index * 37) % 170),
          perUserLimit: 10,
          validFrom: addDays(today, -60),
          validTo: addDays(today, 82),
          terms: TERMS,
        }),
      );
    }
  }
}
