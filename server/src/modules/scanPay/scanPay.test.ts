import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createRedPacket } from '../../../testing/campaigns';
import { readBody, readErrorCode } from '../../../testing/http';
import { createMerchant, createStaff } from '../../../testing/merchants';
import { fetchOrder } from '../../../testing/orders';
import { createScanPayMerchant, payBill } from '../../../testing/scanPay';
import { advanceClock } from '../../../testing/testServer';

it('completes a paid bill at its discounted total', async () => {
  expect(await payBill(await createUser(), await createScanPayMerchant(1200), 10000)).toMatchObject({
    status: 'completed',
    subtotal: 10000,
    discount: 1200,
    total: 8800,
  });
});

it('tests minSpend against the bill, and applies the percentage first', async () => {
  const user = await createUser();
  await createRedPacket(user, { amount: 1000, minSpend: 10000 });

  expect(await payBill(user, await createScanPayMerchant(1200), 10000)).toMatchObject({ discount: 2200, total: 7800 });
});

it('leaves one minor unit to pay when the packet covers the rest', async () => {
  const user = await createUser();
  await createRedPacket(user, { amount: 1000 });

  expect(await payBill(user, await createScanPayMerchant(9000), 5000)).toMatchObject({
    redPacketAmount: 499,
    total: 1,
  });
});

it('refuses an unclaimed merchant', async () => {
  const body = { type: 'scan_pay', merchantId: (await createMerchant()).id, bill: 100 };

  expect(await readErrorCode((await createUser()).post('/orders/quote', body))).toBe('service_disabled');
});

it('lets the owner refund a payment', async () => {
  const [user, merchant] = [await createUser(), await createScanPayMerchant()];
  const order = await payBill(user, merchant);

  await merchant.owner.post(`/merchants/${merchant.id}/receipts/${order.id}/refund`);

  expect(await fetchOrder(user, order.id)).toMatchObject({ status: 'refunded', refunds: [{ amount: 8800 }] });
});

it("refuses to refund another merchant's payment", async () => {
  const order = await payBill(await createUser(), await createScanPayMerchant());
  const { id, owner } = await createScanPayMerchant();

  expect(await readErrorCode(owner.post(`/merchants/${id}/receipts/${order.id}/refund`))).toBe('not_found');
});

it('shows staff only the receipts of the last two hours', async () => {
  const [user, merchant] = [await createUser(), await createScanPayMerchant()];
  await payBill(user, merchant);
  await advanceClock({ hours: 2 });
  const recentOrder = await payBill(user, merchant);

  const { items } = await readBody((await createStaff(merchant)).get(`/merchants/${merchant.id}/receipts`));

  expect(items).toMatchObject([{ id: recentOrder.id }]);
});
