import { expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import { createClaim, NEW_MERCHANT } from '../../../testing/claims';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import { createMerchant } from '../../../testing/merchants';
import { createReview, postReview } from '../../../testing/reviews';

const CITY_INPUT = {
  id: 1855612,
  name: 'Nara',
  nameZh: '奈良',
  countryCode: 'jp',
  lat: 34.685,
  lng: 135.805,
  currency: 'jpy',
  timeZone: 'Asia/Tokyo',
};

it('counts what is waiting in each queue', async () => {
  const user = await createUser();
  await createReview(user, await createMerchant());
  await createClaim(user);

  expect(await readBody((await createAdmin()).get('/admin/queue-counts'))).toEqual({
    moderation: 1,
    claims: 1,
    failedRefunds: 0,
  });
});

it.each([
  ['138 0013 8000', 1],
  ['lin', 1],
  ['%', 0],
])('finds by "%s" %i users', async (query, expectedCount) => {
  await createUser({ phone: '+8613800138000', nickname: 'Lin Xia' });

  expect((await readBody((await createAdmin()).get('/admin/users', { query }))).items).toHaveLength(expectedCount);
});

it('stops a suspended user from posting', async () => {
  const user = await createUser();

  await (await createAdmin()).post(`/admin/users/${user.id}/suspension`, { reason: 'abuse' });

  expect(await readErrorCode(postReview(user, await createMerchant()))).toBe('account_suspended');
});

it('shows an admin action in the audit log', async () => {
  const admin = await createAdmin();
  const { id } = await readBody(admin.post('/admin/merchants', NEW_MERCHANT));

  expect((await readBody(admin.get('/admin/audit-records'))).items).toMatchObject([
    { action: 'merchant_created', subjectId: id },
  ]);
});

it('makes an added city searchable, even after a search that preceded it', async () => {
  await guest.get('/merchants', { cityId: CITY_INPUT.id });

  await readBody((await createAdmin()).post('/admin/cities', CITY_INPUT));

  expect((await guest.get('/merchants', { cityId: CITY_INPUT.id })).status).toBe(200);
});

it.each([
  [{ id: 1796236 }, 'city_exists'],
  [{ timeZone: 'Mars/Olympus' }, 'invalid_input'],
])('refuses a city with %j', async (overrides, expectedErrorCode) => {
  expect(await readErrorCode((await createAdmin()).post('/admin/cities', { ...CITY_INPUT, ...overrides }))).toBe(
    expectedErrorCode,
  );
});
