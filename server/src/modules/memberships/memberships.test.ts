import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { buyDeal, createDeal } from '../../../testing/deals';
import { readBody, readErrorCode } from '../../../testing/http';
import { settlePayment } from '../../../testing/orders';
import { createScanPayMerchant, payBill } from '../../../testing/scanPay';

const LEVELS = [
  { name: 'Green', minPoints: 0, benefits: '' },
  { name: 'Silver', minPoints: 88, benefits: 'Free tea' },
  { name: 'Gold', minPoints: 500, benefits: 'Free dessert' },
];

async function createMember() {
  const [user, merchant] = [await createUser(), await createScanPayMerchant(null)];
  await readBody(merchant.owner.put(`/merchants/${merchant.id}/membership-levels`, { levels: LEVELS }));
  const { card } = await readBody(user.post(`/merchants/${merchant.id}/membership-cards`));
  return {
    user,
    merchant,
    code: card.code,
    lookUpCard: () => readBody(merchant.owner.post(`/merchants/${merchant.id}/member-lookups`, { code: card.code })),
  };
}

it('gives one point for each whole yuan, and the level that they reach', async () => {
  const { user, merchant, lookUpCard } = await createMember();

  await payBill(user, merchant, 8899);

  expect(await lookUpCard()).toMatchObject({ points: 88, level: 'Silver', nextLevel: { name: 'Gold' } });
});

it('awards points once for a duplicate payment notification', async () => {
  const { user, merchant, lookUpCard } = await createMember();

  await settlePayment((await payBill(user, merchant, 1000)).id);

  expect(await lookUpCard()).toMatchObject({ points: 10 });
});

it('awards no points before the order is completed', async () => {
  const { user, merchant, lookUpCard } = await createMember();

  await buyDeal(user, await createDeal({ merchant }));

  expect(await lookUpCard()).toMatchObject({ points: 0 });
});

it('reverses points on refund', async () => {
  const { user, merchant, lookUpCard } = await createMember();
  const order = await payBill(user, merchant);

  await merchant.owner.post(`/merchants/${merchant.id}/receipts/${order.id}/refund`);

  expect(await lookUpCard()).toMatchObject({ points: 0, level: 'Green' });
});

it("reads another merchant's member code as not found", async () => {
  const { code } = await createMember();
  const { id, owner } = await createScanPayMerchant();

  expect(await readErrorCode(owner.post(`/merchants/${id}/member-lookups`, { code }))).toBe('member_not_found');
});

it('refuses levels whose thresholds do not rise', async () => {
  const { id, owner } = await createScanPayMerchant();

  expect(
    await readErrorCode(owner.put(`/merchants/${id}/membership-levels`, { levels: [LEVELS[0], LEVELS[2], LEVELS[1]] })),
  ).toBe('invalid_input');
});
