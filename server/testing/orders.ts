import { randomUUID } from 'node:crypto';
import { guest, readBody } from './http';

export function postOrder(user, body, idempotencyKey = randomUUID()) {
  return user.post('/orders', body).set('Idempotency-Key', idempotencyKey);
}

/** Creates an unpaid order of any type, at its quoted total and with the quoted red packet. */
export async function createOrder(user, selection) {
  const { total, redPacketId } = await readBody(user.post('/orders/quote', selection));
  return readBody(postOrder(user, { ...selection, redPacketId, expectedTotal: total }));
}

export function fetchOrder(user, orderId) {
  return readBody(user.get(`/orders/${orderId}`));
}

export function startPayment(user, order, method = 'wechat') {
  return readBody(user.post(`/orders/${order.id}/pay`, { method }));
}

export function settlePayment(orderId, outcome = 'paid') {
  return readBody(guest.post('/dev/payments', { orderId, outcome }));
}

export async function payOrder(user, order, method = 'wechat') {
  await startPayment(user, order, method);
  await settlePayment(order.id);
  return fetchOrder(user, order.id);
}

/** In unit order. */
export async function fetchVouchers(user, query = {}) {
  const { items } = await readBody(user.get('/vouchers', query));
  return items.sort((first, second) => first.unitIndex - second.unitIndex);
}

export function postRedemption(merchant, code, staff = merchant.owner) {
  return staff.post(`/merchants/${merchant.id}/redemptions`, { code });
}
