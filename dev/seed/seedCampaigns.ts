import {
  addDays,
  addMinutes,
  campaignInputSchema,
  dealInputSchema,
  MINUTES_PER_DAY,
  toLocalDate,
} from '@tandian/contracts';
import { createCampaign } from '@tandian/server/modules/campaigns/adminService';
import { castVote, drawRedPacket } from '@tandian/server/modules/campaigns/service';
import { createDeal } from '@tandian/server/modules/deals/service';
import { getSeededMerchant, runMinutesAgo, type SeedContext } from './seedContext';

const POOL = {
  poolBudget: 500_000,
  minAmount: 300,
  maxAmount: 1000,
  minSpend: 5000,
  validityDays: 14,
  rules:
    '每人可抽一次红包，抽完即止。红包可抵扣一笔订单，不可提现。\nEach person draws once, until the pool is empty. A packet takes money off one order and cannot be withdrawn.',
};
const FLASH_DEALS = [
  { merchantName: 'Red Lantern Hot Pot', title: '限时 · 火锅四人餐', price: 26800, originalPrice: 52800, stock: 40 },
  { merchantName: 'Kiln Bakery', title: '限时 · 可颂六只装', price: 4900, originalPrice: 9600, stock: 120 },
  { merchantName: 'Ember Grill', title: '限时 · 牛小排拼盘', price: 12800, originalPrice: 23800, stock: 8 },
];

export async function seedCampaigns(seed: SeedContext): Promise<void> {
  const { server, admin, consumer, customers } = seed;
  const now = server.clock.now();
  const today = toLocalDate(now, 'Asia/Shanghai');
  const getInstant = (dayOffset: number) => addMinutes(now, dayOffset * MINUTES_PER_DAY).toISOString();
  const addCampaign = (fields: object) =>
    createCampaign(server, admin.id, campaignInputSchema.parse({ ...POOL, ...fields }));

  for (const [topic, daysAgo] of [
    ['咖啡节 Coffee festival', 30],
    ['新人见面礼 Welcome gift', 4],
  ] as const) {
    await runMinutesAgo(seed, daysAgo * MINUTES_PER_DAY, async () => {
      const { id } = await addCampaign({
        kind: 'event',
        topic,
        minAmount: 800,
        maxAmount: 800,
        startsAt: getInstant(-daysAgo - 1),
        endsAt: getInstant(1 - daysAgo),
      });
      await drawRedPacket(server, consumer, id);
    });
  }

  const debate = await addCampaign({
    kind: 'debate',
    topic: '粽子之争 Sweet or savoury?',
    sideA: '甜 Sweet',
    sideB: '咸 Savoury',
    startsAt: getInstant(-2),
    endsAt: getInstant(12),
  });
  for (const [index, customer] of customers.entries()) {
    await castVote(server, customer, debate.id, index < 5 ? 'A' : 'B');
    await drawRedPacket(server, customer, debate.id);
  }

  const [startsAt, endsAt] = [getInstant(-1), getInstant(20)];
  const dealIds = [];
  for (const { merchantName, ...deal } of FLASH_DEALS) {
    const input = dealInputSchema.parse({
      ...deal,
      kind: 'set_meal',
      perUserLimit: 2,
      validFrom: today,
      validTo: addDays(today, 45),
      terms: '仅限堂食或到店自取。Dine-in or collection only.',
      saleStartsAt: startsAt,
      saleEndsAt: endsAt,
    });
    dealIds.push((await createDeal(server, getSeededMerchant(seed, merchantName).id, input)).id);
  }
  await addCampaign({ kind: 'event', topic: '半价美食季 Half-price feast', dealIds, startsAt, endsAt });
}
