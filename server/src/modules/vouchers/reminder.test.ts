import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { buyDeal, createDeal } from '../../../testing/deals';
import { fetchNotificationsOfKind } from '../../../testing/notifications';
import { postRedemption } from '../../../testing/orders';
import { advanceClock, runDueWork, setClock } from '../../../testing/testServer';

it.each([
  ['2027-03-28T15:59:00Z', 0],
  ['2027-03-28T16:00:00Z', 1],
])('at %s, an order of two vouchers valid to 31 March has %i reminders', async (time, expectedCount) => {
  const user = await createUser();
  await buyDeal(user, await createDeal(), 2);

  setClock(time);
  await runDueWork();
  await runDueWork();

  expect(await fetchNotificationsOfKind(user, 'voucher_expiring')).toHaveLength(expectedCount);
});

it('sends no reminder for a used voucher', async () => {
  const user = await createUser();
  const deal = await createDeal();
  const [voucher] = await buyDeal(user, deal);
  await postRedemption(deal.merchant, voucher.code);

  await advanceClock({ days: 29 });

  expect(await fetchNotificationsOfKind(user, 'voucher_expiring')).toEqual([]);
});
