import { randomUUID } from 'node:crypto';
import { buyDeal, createDeal, createDealOrder, DEAL_INPUT } from '../deals';
import { readBody } from '../http';
import { payBill } from '../scanPay';
import { queryDatabase } from '../testServer';
import { defineRequest, memoizeByFixture } from './fixture';

const TIME_LIMITED_DEAL = { ...DEAL_INPUT, saleStartsAt: '2027-03-01T00:00:00Z', saleEndsAt: '2027-03-08T00:00:00Z' };

const ensureDeal = memoizeByFixture(({ merchant }) =>
  createDeal({ merchant, stock: 1_000_000, perUserLimit: 1_000_000 }),
);

export async function cancelUnpaidOrders(user) {
  for (const { id } of (await readBody(user.get('/orders', { status: 'created' }))).items) {
    await readBody(user.post(`/orders/${id}/cancel`));
  }
}

export async function buildOrderRequest({ user }, selection) {
  await cancelUnpaidOrders(user);
  const { total, redPacketId } = await readBody(user.post('/orders/quote', selection));
  return { headers: { 'idempotency-key': randomUUID() }, body: { ...selection, redPacketId, expectedTotal: total } };
}

async function buildDealSelection(fixture) {
  return { type: 'deal', dealId: (await ensureDeal(fixture)).id, quantity: 1 };
}

function buildBillSelection({ merchant }) {
  return { type: 'scan_pay', merchantId: merchant.id, bill: 10_000 };
}

async function buildUnpaidOrderRequest(fixture, body?) {
  await cancelUnpaidOrders(fixture.user);
  return { params: { orderId: (await createDealOrder(fixture.user, await ensureDeal(fixture))).id }, body };
}

async function buyVoucher(fixture) {
  const [voucher] = await buyDeal(fixture.user, await ensureDeal(fixture));
  return voucher;
}

async function buildPurchaseRequest(fixture) {
  const { id, orderId } = await buyVoucher(fixture);
  return { params: { voucherId: id, orderId } };
}

async function createFailedRefund(fixture) {
  const { id, orderId } = await buyVoucher(fixture);
  await readBody(fixture.user.post(`/vouchers/${id}/refund`));
  const [refund] = await queryDatabase(
    `UPDATE refunds SET status = 'failed', failure_code = 'NOT_ENOUGH' WHERE order_id = $1 RETURNING id`,
    [orderId],
  );
  return refund;
}

export const orderRequests = {
  getDeal: async (fixture) => ({ params: { dealId: (await ensureDeal(fixture)).id } }),
  listManagedDeals: defineRequest({}, ensureDeal),
  createDeal: defineRequest({ body: TIME_LIMITED_DEAL }),
  updateDeal: async ({ merchant }) => ({
    params: { dealId: (await createDeal({ merchant })).id },
    body: TIME_LIMITED_DEAL,
  }),

  listPayMethods: defineRequest(),
  quoteOrder: async (fixture) => ({ body: await buildDealSelection(fixture) }),
  'quoteOrder:scanPay': (fixture) => ({ body: buildBillSelection(fixture) }),
  createOrder: async (fixture) => buildOrderRequest(fixture, await buildDealSelection(fixture)),
  'createOrder:scanPay': (fixture) => buildOrderRequest(fixture, buildBillSelection(fixture)),
  listOrders: defineRequest({}, buyVoucher),
  getOrder: buildPurchaseRequest,
  cancelOrder: buildUnpaidOrderRequest,
  payOrder: (fixture) => buildUnpaidOrderRequest(fixture, { method: 'wechat' }),

  listVouchers: defineRequest({ query: { status: 'unused' } }, buyVoucher),
  'listVouchers:ofOrder': async (fixture) => ({ query: { orderId: (await buyVoucher(fixture)).orderId } }),
  getVoucher: buildPurchaseRequest,
  refundVoucher: buildPurchaseRequest,
  redeemVoucher: async (fixture) => ({ body: { code: (await buyVoucher(fixture)).code } }),

  resolvePayCode: async ({ merchant }) => ({
    params: await readBody(merchant.owner.get(`/merchants/${merchant.id}/pay-code`)),
  }),
  getPayCode: defineRequest(),
  listReceipts: defineRequest({}, ({ user, merchant }) => payBill(user, merchant)),
  refundReceipt: async ({ user, merchant }) => ({ params: { orderId: (await payBill(user, merchant)).id } }),

  searchOrders: ({ user }) => ({ query: { query: user.phone } }),
  'searchOrders:byReference': async (fixture) => ({ query: { query: (await buyVoucher(fixture)).orderId } }),
  getAdminOrder: buildPurchaseRequest,
  refundOrder: buildPurchaseRequest,
  listFailedRefunds: defineRequest({}, createFailedRefund),
  retryRefund: async (fixture) => ({ params: { refundId: (await createFailedRefund(fixture)).id } }),
};
