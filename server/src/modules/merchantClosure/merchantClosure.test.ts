import { expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import { buyDeal, createDeal, createDealOrder } from '../../../testing/deals';
import { guest, readBody } from '../../../testing/http';
import { createClaimedMerchant, createMerchant } from '../../../testing/merchants';
import { fetchOrder, fetchVouchers, postRedemption } from '../../../testing/orders';
import { createQueueMerchant, joinQueue, postQueueTicket } from '../../../testing/queues';
import { queryDatabase } from '../../../testing/testServer';

async function closeMerchant(merchant) {
  await readBody((await createAdmin()).post(`/admin/merchants/${merchant.id}/close`));
}

it('removes the merchant from search', async () => {
  const merchant = await createMerchant();

  await closeMerchant(merchant);

  expect((await readBody(guest.get('/merchants', { cityId: merchant.cityId }))).items).toEqual([]);
});

it('cancels an unpaid order', async () => {
  const [user, deal] = [await createUser(), await createDeal()];
  const order = await createDealOrder(user, deal);

  await closeMerchant(deal.merchant);

  expect(await fetchOrder(user, order.id)).toMatchObject({ status: 'cancelled' });
});

it('refunds only the unused vouchers', async () => {
  const [user, deal] = [await createUser(), await createDeal()];
  const [{ code }] = await buyDeal(user, deal, 2);
  await postRedemption(deal.merchant, code);

  await closeMerchant(deal.merchant);

  expect(await fetchVouchers(user)).toMatchObject([{ status: 'used' }, { status: 'refunded' }]);
});

it('cancels a booking', async () => {
  const [user, merchant] = [await createUser(), await createClaimedMerchant({ services: ['booking'] })];
  await readBody(
    user.post(`/merchants/${merchant.id}/bookings`, { slotStart: '2027-03-02T11:00:00Z', partySize: 2, note: '' }),
  );

  await closeMerchant(merchant);

  expect(await queryDatabase('SELECT status FROM bookings')).toEqual([{ status: 'cancelled' }]);
});

it('cancels a queue ticket', async () => {
  const merchant = await createQueueMerchant();
  await joinQueue(await createUser(), merchant);

  await closeMerchant(merchant);

  expect(await queryDatabase('SELECT status FROM queue_tickets')).toEqual([{ status: 'cancelled' }]);
});

it('leaves no live ticket from joins that race the closure', async () => {
  const merchant = await createQueueMerchant();
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser()));

  await Promise.all([closeMerchant(merchant), ...users.map((user) => postQueueTicket(user, merchant))]);

  expect(await queryDatabase(`SELECT id FROM queue_tickets WHERE status = 'waiting'`)).toEqual([]);
});

it('leaves no enabled service from switches that race the closure', async () => {
  const merchant = await createClaimedMerchant();
  const enableBooking = () =>
    merchant.owner.patch(`/merchants/${merchant.id}/services`, { service: 'booking', isEnabled: true });

  await Promise.all([closeMerchant(merchant), ...Array.from({ length: 20 }, enableBooking)]);

  expect(await queryDatabase('SELECT status, services FROM merchants')).toEqual([{ status: 'closed', services: [] }]);
});
