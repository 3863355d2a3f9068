import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import { createClaim, NEW_MERCHANT, postClaim, postClaimApproval } from '../../../testing/claims';
import { countSuccesses, guest, readBody, readErrorCode } from '../../../testing/http';
import { createClaimedMerchant, createMerchant, fetchMerchant } from '../../../testing/merchants';
import { queryDatabase } from '../../../testing/testServer';

it('lists no missing merchant before its claim is approved', async () => {
  await createClaim(await createUser());

  expect((await readBody(guest.get('/merchants', { cityId: NEW_MERCHANT.cityId }))).items).toEqual([]);
});

it('creates a missing merchant for its claimant on approval', async () => {
  const user = await createUser();

  const { merchantId } = await readBody(postClaimApproval(await createClaim(user)));

  expect(await fetchMerchant(merchantId)).toMatchObject({
    name: NEW_MERCHANT.name,
    nameEn: null,
    ownerUserId: user.id,
  });
});

it('creates one merchant when two admins approve one claim at once', async () => {
  const claim = await createClaim(await createUser());

  await Promise.all([postClaimApproval(claim), postClaimApproval(claim)]);

  expect(await queryDatabase('SELECT FROM merchants')).toHaveLength(1);
});

it('lets one of two concurrently approved claims win, and rejects the other', async () => {
  const merchant = await createMerchant();
  const claims = [await createClaim(await createUser(), merchant), await createClaim(await createUser(), merchant)];

  expect(countSuccesses(await Promise.all(claims.map(postClaimApproval)))).toBe(1);
  expect(await queryDatabase('SELECT status FROM merchant_claims ORDER BY status')).toEqual([
    { status: 'approved' },
    { status: 'rejected' },
  ]);
});

it('shows the claimant the rejection reason', async () => {
  const user = await createUser();
  const { id } = await createClaim(user);

  await (await createAdmin()).post(`/admin/claims/${id}/reject`, { reason: 'The photo is blurred.' });

  expect((await readBody(user.get('/claims'))).items).toMatchObject([
    { status: 'rejected', rejectionReason: 'The photo is blurred.' },
  ]);
});

it('serves the licence photo only with its signature', async () => {
  const { url } = (await createClaim(await createUser())).licence;

  expect([(await fetch(url)).status, (await fetch(url.split('?')[0])).status]).toEqual([200, 404]);
});

it('refuses a merchant that has an owner', async () => {
  expect(await readErrorCode(postClaim(await createUser(), await createClaimedMerchant()))).toBe(
    'merchant_already_claimed',
  );
});

it.each([
  [{ lat: 39.9 }, 'location_outside_city'],
  [{ licenceMediaId: randomUUID() }, 'media_unavailable'],
])('refuses invalid claim %# with a specific error', async (overrides, expectedErrorCode) => {
  expect(await readErrorCode(postClaim(await createUser(), undefined, overrides))).toBe(expectedErrorCode);
});
