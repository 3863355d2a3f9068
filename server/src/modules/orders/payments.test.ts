import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createDeal, createDealOrder, fetchDeal } from '../../../testing/deals';
import { readErrorCode, runConcurrently } from '../../../testing/http';
import { fetchOrder, fetchVouchers, settlePayment, startPayment } from '../../../testing/orders';
import { advanceClock } from '../../../testing/testServer';

async function createOrderAwaitingPayment() {
  const [user, deal] = [await createUser(), await createDeal({ stock: 2 })];
  const order = await createDealOrder(user, deal, 2);
  return { user, deal, order, parameters: await startPayment(user, order) };
}

it('issues one set of vouchers for concurrent notifications', async () => {
  const { user, order } = await createOrderAwaitingPayment();

  await runConcurrently(3, () => settlePayment(order.id));

  expect(await fetchVouchers(user)).toHaveLength(2);
});

it('keeps the reservation after a declined payment', async () => {
  const { user, deal, order } = await createOrderAwaitingPayment();

  await settlePayment(order.id, 'declined');

  expect(await fetchOrder(user, order.id)).toMatchObject({ status: 'created' });
  expect(await fetchDeal(deal.id)).toMatchObject({ stock: 0 });
});

it('finds a payment whose notification was lost', async () => {
  const { user, order } = await createOrderAwaitingPayment();
  await settlePayment(order.id, 'no_notification');

  await advanceClock({ minutes: 1 });

  expect(await fetchOrder(user, order.id)).toMatchObject({ status: 'paid', payMethod: 'wechat' });
});

it('reuses the open attempt for a repeated pay request', async () => {
  const { user, order, parameters } = await createOrderAwaitingPayment();

  expect(await startPayment(user, order)).toEqual(parameters);
});

it('refuses a pay request with under 60 seconds left', async () => {
  const { user, order } = await createOrderAwaitingPayment();
  await advanceClock({ minutes: 14, seconds: 1 });

  expect(await readErrorCode(user.post(`/orders/${order.id}/pay`, { method: 'alipay' }))).toBe('order_not_payable');
});
