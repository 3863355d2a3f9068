import { MINUTES_PER_DAY } from '@tandian/contracts';
import { upsertProgram } from '@tandian/server/modules/memberships/queries';
import { joinMembership } from '@tandian/server/modules/memberships/service';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import { replacePromotions } from '@tandian/server/modules/promotions/queries';
import { getPayCode } from '@tandian/server/modules/scanPay/service';
import { getCyclicItem, getSeededMerchant, runMinutesAgo, type SeedContext } from './seedContext';
import { createPaidOrder } from './seedOrders';
import { SHOWCASE_MERCHANT_NAME } from './testAccounts';

const DISCOUNT_BASIS_POINTS = {
  [SHOWCASE_MERCHANT_NAME]: 1200,
  'Hakka Garden': 1500,
  'Old Wharf Canteen': 500,
  'Plane Tree Coffee': 1000,
};
const LEVELS = [
  { name: '新朋友 Friend', minPoints: 0, benefits: '生日当月赠甜品 A dessert in your birthday month' },
  { name: '常客 Regular', minPoints: 200, benefits: '每次到店赠一壶茶 A pot of tea on every visit' },
  { name: '老主顾 Patron', minPoints: 1000, benefits: '优先留座，新品试吃 Priority seating and tastings' },
];

export async function seedScanPay(seed: SeedContext): Promise<void> {
  const { server, consumer, customers } = seed;
  for (const [merchantName, scanDiscountBasisPoints] of Object.entries(DISCOUNT_BASIS_POINTS)) {
    const { id } = getSeededMerchant(seed, merchantName);
    await setMerchantService(server, id, 'scan_pay', true);
    await setMerchantService(server, id, 'membership', true);
    await replacePromotions(server.pool, id, {
      scanDiscountBasisPoints,
      isSecondHalfPrice: true,
      freeDeliveryMinSubtotal: 8000,
    });
    await upsertProgram(server.pool, id, LEVELS);
    await getPayCode(server, id);
  }

  const merchantId = getSeededMerchant(seed, SHOWCASE_MERCHANT_NAME).id;
  await runMinutesAgo(seed, 12 * MINUTES_PER_DAY, async () => {
    await joinMembership(server, consumer.id, merchantId);
    await createPaidOrder(seed, consumer, { type: 'scan_pay', merchantId, bill: 41200 });
  });
  for (let daysAgo = 29; daysAgo >= 0; daysAgo -= 1) {
    const bill = 12000 + 100 * ((daysAgo * 137) % 420);
    await runMinutesAgo(seed, daysAgo * MINUTES_PER_DAY + 5, () =>
      createPaidOrder(seed, getCyclicItem(customers, 6 + (daysAgo % 5)), { type: 'scan_pay', merchantId, bill }),
    );
  }
}
