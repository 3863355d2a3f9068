import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { buyDeal, createDeal } from '../../../testing/deals';
import { countSuccesses, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createClaimedMerchant } from '../../../testing/merchants';
import { fetchOrder, postRedemption } from '../../../testing/orders';
import { setClock } from '../../../testing/testServer';

async function createVoucher(dealOverrides = {}) {
  const deal = await createDeal(dealOverrides);
  const [{ code }] = await buyDeal(await createUser(), deal);
  return { merchant: deal.merchant, code };
}

it('ignores case, spaces and hyphens in a code', async () => {
  const { merchant, code } = await createVoucher();
  const typedCode = ` ${code.slice(0, 4)}-${code.slice(4, 8)} ${code.slice(8)}`.toLowerCase();

  expect(await readBody(postRedemption(merchant, typedCode))).toMatchObject({ code, status: 'used' });
});

it('accepts one of several concurrent redemptions', async () => {
  const { merchant, code } = await createVoucher();

  expect(countSuccesses(await runConcurrently(5, () => postRedemption(merchant, code)))).toBe(1);
});

it('reports when a voucher was used', async () => {
  const { merchant, code } = await createVoucher();
  const { usedAt } = await readBody(postRedemption(merchant, code));

  expect((await postRedemption(merchant, code)).body.error).toMatchObject({
    code: 'voucher_used',
    details: { usedAt },
  });
});

it("reads another merchant's code as not found", async () => {
  const { code } = await createVoucher();

  expect(await readErrorCode(postRedemption(await createClaimedMerchant(), code))).toBe('voucher_not_found');
});

it.each([
  ['2027-03-01T23:59+08:00', 'voucher_not_yet_valid'],
  ['2027-03-02T00:00+08:00', undefined],
  ['2027-03-03T23:59+08:00', undefined],
  ['2027-03-04T00:00+08:00', 'voucher_expired'],
])('at %s, a voucher for 2–3 March gives error %s', async (instant, expectedErrorCode) => {
  const { merchant, code } = await createVoucher({ validFrom: '2027-03-02', validTo: '2027-03-03' });
  setClock(instant);

  expect(await readErrorCode(postRedemption(merchant, code))).toBe(expectedErrorCode);
});

it('completes the order when its last voucher is used', async () => {
  const [user, deal] = [await createUser(), await createDeal()];
  const statuses = [];

  for (const { code, orderId } of await buyDeal(user, deal, 2)) {
    await postRedemption(deal.merchant, code);
    statuses.push((await fetchOrder(user, orderId)).status);
  }

  expect(statuses).toEqual(['paid', 'completed']);
});
