import { beforeEach, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createBookableMerchant, createBooking } from '../../../testing/bookings';
import { buyDeal, createDeal, createDealOrder } from '../../../testing/deals';
import { createUserWithSaves, fetchRecommendations } from '../../../testing/discovery';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import { CITY_IDS, createClaimedMerchant, createMerchant } from '../../../testing/merchants';
import { createReview } from '../../../testing/reviews';
import { runDueWork } from '../../../testing/testServer';

let restaurant;
let cafe;
let regularCustomer;

// The categories differ, so only the co-visit connects the two merchants.
beforeEach(async () => {
  restaurant = await createClaimedMerchant({ services: ['deals', 'booking'] });
  cafe = await createMerchant({ categoryIds: ['cafe'] });
  regularCustomer = await createUserWithSaves(restaurant, cafe);
  await runDueWork();
});

it.each([
  ['saved', (user) => user.put(`/me/saved-merchants/${restaurant.id}`)],
  ['reviewed', (user) => createReview(user, restaurant, { stars: 4 })],
  ['booked', (user) => createBooking(user, restaurant)],
  ['ordered', async (user) => buyDeal(user, await createDeal({ merchant: restaurant }))],
])('recommends a co-visited merchant with the reason %s', async (kind, createSignal) => {
  const user = await createUser();

  await createSignal(user);

  expect(await fetchRecommendations(user)).toMatchObject([
    { id: cafe.id, reason: { kind, merchant: { id: restaurant.id } } },
  ]);
});

it("recommends from a guest's viewed merchants", async () => {
  expect(await fetchRecommendations(guest, { viewedIds: restaurant.id })).toMatchObject([
    { id: cafe.id, reason: { kind: 'viewed' } },
  ]);
});

it('is empty for a guest without history', async () => {
  expect(await fetchRecommendations(guest)).toEqual([]);
});

it('ignores an unpaid order', async () => {
  const user = await createUser();
  await createDealOrder(user, await createDeal({ merchant: restaurant }));

  expect(await fetchRecommendations(user)).toEqual([]);
});

it('ignores the save and the view of a merchant that the user reviewed poorly', async () => {
  const user = await createUserWithSaves(restaurant);
  await createReview(user, restaurant, { stars: 2 });

  expect(await fetchRecommendations(user, { viewedIds: restaurant.id })).toEqual([]);
});

it('leaves a poorly reviewed visit out of the similarities', async () => {
  await createReview(regularCustomer, cafe, { stars: 1 });
  await runDueWork();

  expect(await fetchRecommendations(guest, { viewedIds: restaurant.id })).toEqual([]);
});

it('ignores the booking and the view of a hospital', async () => {
  const hospital = await createBookableMerchant({ categoryIds: ['hospital'] });
  const user = await createUser();
  const patient = { name: 'Lin Xia', phone: '13800138000' };
  await createBooking(regularCustomer, hospital, { partySize: 1, patient });
  await createBooking(user, hospital, { partySize: 1, patient });
  await runDueWork();

  expect(await fetchRecommendations(user, { viewedIds: hospital.id })).toEqual([]);
});

it('hides a dismissed merchant', async () => {
  const user = await createUserWithSaves(restaurant);

  await readBody(user.put(`/me/dismissed-merchants/${cafe.id}`));

  expect(await fetchRecommendations(user)).toEqual([]);
});

it('shows a merchant again after the dismissals are cleared', async () => {
  const user = await createUserWithSaves(restaurant);
  await readBody(user.put(`/me/dismissed-merchants/${cafe.id}`));

  await readBody(user.delete('/me/dismissed-merchants'));

  expect(await fetchRecommendations(user)).toHaveLength(1);
});

it("hides a guest's dismissed merchant", async () => {
  expect(await fetchRecommendations(guest, { viewedIds: restaurant.id, dismissedIds: cafe.id })).toEqual([]);
});

it('is empty while personalization is off', async () => {
  const user = await createUserWithSaves(restaurant);

  await readBody(user.put('/me/personalization', { isEnabled: false }));

  expect(await fetchRecommendations(user)).toEqual([]);
});

it('leaves a user who switched personalization off out of the similarities', async () => {
  await readBody(regularCustomer.put('/me/personalization', { isEnabled: false }));
  await runDueWork();

  expect(await fetchRecommendations(guest, { viewedIds: restaurant.id })).toEqual([]);
});

it('rejects a malformed id in viewedIds', async () => {
  const query = { cityId: CITY_IDS.shanghai, viewedIds: `${cafe.id},7` };

  expect(await readErrorCode(guest.get('/recommendations', query))).toBe('invalid_input');
});
