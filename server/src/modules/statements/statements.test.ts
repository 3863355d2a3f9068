import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createRedPacket } from '../../../testing/campaigns';
import { createDeal } from '../../../testing/deals';
import { readBody } from '../../../testing/http';
import { createClaimedMerchant, createStaff } from '../../../testing/merchants';
import { createOrder, fetchVouchers, payOrder, postRedemption } from '../../../testing/orders';
import { createScanPayMerchant, payBill } from '../../../testing/scanPay';
import { setClock } from '../../../testing/testServer';

function fetchStatement({ id, owner }, path = 'statement') {
  return readBody(owner.get(`/merchants/${id}/${path}`, { endDate: '2027-03-02' }));
}

async function fetchLastCsvRow(merchant) {
  const { csv } = await fetchStatement(merchant, 'statement-export');
  return Papa.parse(csv, { header: true }).data.at(-1);
}

async function createSaleRefundedAfterMidnight() {
  const merchant = await createScanPayMerchant(null);
  setClock('2027-03-01T23:50+08:00');
  const order = await payBill(await createUser(), merchant, 8800);
  setClock('2027-03-02T00:10+08:00');
  await merchant.owner.post(`/merchants/${merchant.id}/receipts/${order.id}/refund`);
  return merchant;
}

it('reconciles an order with a packet and one used, one refunded and one unused voucher', async () => {
  const [user, deal] = [await createUser(), await createDeal({ price: 5000 })];
  await createRedPacket(user, { amount: 1000 });
  await payOrder(user, await createOrder(user, { type: 'deal', dealId: deal.id, quantity: 3 }));
  const vouchers = await fetchVouchers(user);
  await postRedemption(deal.merchant, vouchers[0].code);
  await user.post(`/vouchers/${vouchers[1].id}/refund`);

  const { totals } = await fetchStatement(deal.merchant);

  expect(totals).toEqual({
    payments: 14000,
    packetsUsed: 1000,
    salesEarned: 5000,
    platformFunded: 333,
    unfulfilledChange: 5000,
    refunds: 5000,
  });
});

it('deducts a refunded sale on the local day of its refund', async () => {
  const { days } = await fetchStatement(await createSaleRefundedAfterMidnight());

  expect(days.slice(-2)).toMatchObject([
    { date: '2027-03-01', salesEarned: 8800 },
    { date: '2027-03-02', salesEarned: -8800, refunds: 8800, unfulfilledChange: 0 },
  ]);
});

it('exports a negative amount as a number', async () => {
  expect(await fetchLastCsvRow(await createSaleRefundedAfterMidnight())).toMatchObject({ salesEarned: '-88.00' });
});

it.each(['=1+1', '+86', '-1+1', '@SUM(A1)'])('exports the name %s as text', async (name) => {
  expect(await fetchLastCsvRow(await createClaimedMerchant({ name }))).toMatchObject({ merchant: `'${name}` });
});

it("shows today's sales to the owner and not to staff", async () => {
  const merchant = await createScanPayMerchant(null);
  await payBill(await createUser(), merchant, 8800);
  const viewers = [merchant.owner, await createStaff(merchant)];

  const activities = await Promise.all(
    viewers.map((viewer) => readBody(viewer.get(`/merchants/${merchant.id}/activity`))),
  );

  expect(activities).toMatchObject([{ salesToday: 8800 }, { salesToday: null }]);
});
