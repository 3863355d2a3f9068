import { randomUUID } from 'node:crypto';
import { MINUTES_PER_DAY, type Order, type OrderSelection, type Voucher } from '@tandian/contracts';
import type { Actor } from '@tandian/server/infrastructure/context';
import { selectDealsOnSale } from '@tandian/server/modules/deals/queries';
import { createOrderSubmitter, quoteOrder } from '@tandian/server/modules/orders/checkoutService';
import { selectOrderAttempts } from '@tandian/server/modules/orders/paymentQueries';
import { reconcileAttempt, startPayment } from '@tandian/server/modules/orders/paymentService';
import { selectUserVouchers } from '@tandian/server/modules/vouchers/queries';
import { refundVoucher } from '@tandian/server/modules/vouchers/refundService';
import { redeemVoucher } from '@tandian/server/modules/vouchers/service';
import { getCyclicItem, getSeededMerchant, runMinutesAgo, type SeedContext } from './seedContext';
import { SHOWCASE_MERCHANT_NAME } from './testAccounts';

export async function createUnpaidOrder(
  { server }: Pick<SeedContext, 'server'>,
  buyer: Actor,
  selection: OrderSelection,
): Promise<Order> {
  const { total, redPacketId } = await quoteOrder(server, buyer, selection);
  const request = { ...selection, redPacketId, expectedTotal: total };
  return createOrderSubmitter(server)({ buyer, request, idempotencyKey: randomUUID() });
}

/** Creates an order of any type and pays it through the fake gateway. */
export async function createPaidOrder(seed: SeedContext, buyer: Actor, selection: OrderSelection): Promise<Order> {
  const { server } = seed;
  const order = await createUnpaidOrder(seed, buyer, selection);
  await startPayment(server, buyer.id, order.id, 'wechat');
  for (const attempt of await selectOrderAttempts(server.pool, order.id)) {
    server.gateways.payments.wechat.payTrade(attempt);
    await reconcileAttempt(server, attempt.tradeNumber);
  }
  return order;
}

async function buyDeal(seed: SeedContext, buyer: Actor, merchantName: string, quantity = 1): Promise<Voucher> {
  const { pool, clock } = seed.server;
  const deals = await selectDealsOnSale(pool, getSeededMerchant(seed, merchantName).id, clock.now());
  const order = await createPaidOrder(seed, buyer, { type: 'deal', dealId: getCyclicItem(deals, 0).id, quantity });
  const { items } = await selectUserVouchers(pool, buyer.id, { orderId: order.id, limit: 1 }, clock.now());
  return getCyclicItem(items, 0);
}

async function buyAndRedeemDeal(seed: SeedContext, buyer: Actor, merchantName: string): Promise<void> {
  const { id, owner } = getSeededMerchant(seed, merchantName);
  const { code } = await buyDeal(seed, buyer, merchantName);
  await redeemVoucher(seed.server, owner.id, id, code);
}

export async function seedOrders(seed: SeedContext): Promise<void> {
  const { server, consumer, customers } = seed;
  for (const [index, daysAgo] of [27, 22, 16, 21, 9, 4, 1, 0].entries()) {
    await runMinutesAgo(seed, daysAgo * MINUTES_PER_DAY, () =>
      buyAndRedeemDeal(seed, getCyclicItem(customers, index % 4), SHOWCASE_MERCHANT_NAME),
    );
  }
  await runMinutesAgo(seed, 6 * MINUTES_PER_DAY, () => buyAndRedeemDeal(seed, consumer, 'Little Chengdu'));
  await runMinutesAgo(seed, 3 * MINUTES_PER_DAY, async () => {
    const voucher = await buyDeal(seed, consumer, 'Encore Karaoke');
    await refundVoucher(server, consumer.id, voucher.id);
  });
  await runMinutesAgo(seed, MINUTES_PER_DAY, () => buyDeal(seed, consumer, 'Plane Tree Coffee', 2));
  await runMinutesAgo(seed, 90, () => buyDeal(seed, consumer, SHOWCASE_MERCHANT_NAME));
}
