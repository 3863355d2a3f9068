import { guest, readBody } from './http';
import { createClaimedMerchant } from './merchants';
import { fetchVouchers, payOrder, postOrder } from './orders';

export const DEAL_INPUT = {
  title: 'Signature set for two',
  price: 16800,
  originalPrice: 24600,
  stock: 100,
  perUserLimit: 10,
  validFrom: '2027-03-01',
  validTo: '2027-03-31',
  terms: 'Dine-in only.',
  kind: 'set_meal',
};

/** The result's `merchant` has the `owner`. */
export async function createDeal({ merchant = undefined, ...overrides } = {}) {
  const seller = merchant ?? (await createClaimedMerchant());
  const deal = await readBody(seller.owner.post(`/merchants/${seller.id}/deals`, { ...DEAL_INPUT, ...overrides }));
  return { ...deal, merchant: seller };
}

export function putDeal({ merchant, ...deal }, changes) {
  return merchant.owner.put(`/merchants/${merchant.id}/deals/${deal.id}`, { ...deal, ...changes });
}

export function fetchDeal(dealId) {
  return readBody(guest.get(`/deals/${dealId}`));
}

export function postDealOrder(user, deal, quantity = 1) {
  return postOrder(user, { type: 'deal', dealId: deal.id, quantity, expectedTotal: deal.price * quantity });
}

export function createDealOrder(user, deal, quantity = 1) {
  return readBody(postDealOrder(user, deal, quantity));
}

/** Returns the vouchers of a paid order. */
export async function buyDeal(user, deal, quantity = 1) {
  const order = await payOrder(user, await createDealOrder(user, deal, quantity));
  return fetchVouchers(user, { orderId: order.id });
}
