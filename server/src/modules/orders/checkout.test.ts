import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createDeal, createDealOrder, postDealOrder } from '../../../testing/deals';
import { countSuccesses, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { postOrder } from '../../../testing/orders';

function buildOrderBody(deal, quantity = 1) {
  return { type: 'deal', dealId: deal.id, quantity, expectedTotal: deal.price * quantity };
}

it('returns one order for concurrent requests with one Idempotency-Key', async () => {
  const [user, deal] = [await createUser(), await createDeal({ stock: 1 })];

  const orders = await runConcurrently(5, () => readBody(postOrder(user, buildOrderBody(deal), 'key')));

  expect(new Set(orders.map((order) => order.id)).size).toBe(1);
});

it('refuses an Idempotency-Key with another body', async () => {
  const [user, deal] = [await createUser(), await createDeal()];
  await postOrder(user, buildOrderBody(deal), 'key');

  expect(await readErrorCode(postOrder(user, buildOrderBody(deal, 2), 'key'))).toBe('idempotency_key_reused');
});

it('reports the real total when expectedTotal differs', async () => {
  const deal = await createDeal({ price: 16800 });

  const { body } = await postOrder(await createUser(), { ...buildOrderBody(deal), expectedTotal: 1 });

  expect(body.error).toMatchObject({ code: 'price_changed', details: { total: 16800 } });
});

it('allows a user 5 unpaid orders', async () => {
  const [user, deal] = [await createUser(), await createDeal()];

  expect(countSuccesses(await runConcurrently(8, () => postDealOrder(user, deal)))).toBe(5);
});

it.each([0, 11])('rejects quantity %i', async (quantity) => {
  expect(await readErrorCode(postDealOrder(await createUser(), await createDeal(), quantity))).toBe('invalid_input');
});

it("hides another user's order", async () => {
  const order = await createDealOrder(await createUser(), await createDeal());
  const otherUser = await createUser();

  expect(await readErrorCode(otherUser.get(`/orders/${order.id}`))).toBe('not_found');
});

it('gives each of many concurrent buyers their own order', async () => {
  const deal = await createDeal();
  const buyers = await runConcurrently(30, () => createUser());

  const orders = await Promise.all(buyers.map((buyer) => createDealOrder(buyer, deal)));

  expect(orders.map((order) => order.userId)).toEqual(buyers.map((buyer) => buyer.id));
});
