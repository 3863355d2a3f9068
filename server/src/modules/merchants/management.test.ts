import { describe, expect, it } from 'vitest';
import { createUser, generatePhone } from '../../../testing/accounts';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import { uploadPhoto } from '../../../testing/media';
import { createClaimedMerchant, createStaff } from '../../../testing/merchants';

function patchProfile({ id, owner }, update) {
  return owner.patch(`/merchants/${id}/profile`, update);
}

async function inviteNewUser({ id, owner }) {
  const phone = generatePhone();
  await readBody(owner.post(`/merchants/${id}/invitations`, { phone }));
  const user = await createUser({ phone });
  const { items } = await readBody(user.get('/me/invitations'));
  return { user, answerPath: `/me/invitations/${items[0].id}/answer` };
}

async function hasStaffAccess(user, merchant) {
  return (await user.get(`/merchants/${merchant.id}/activity`)).ok;
}

describe('profile', () => {
  it('makes a new dish searchable', async () => {
    const merchant = await createClaimedMerchant();

    await patchProfile(merchant, { dishes: [{ name: '夫妻肺片', mediaId: null }] });

    expect((await readBody(guest.get('/merchants', { cityId: merchant.cityId, query: '肺片' }))).items).toMatchObject([
      { id: merchant.id },
    ]);
  });

  it('keeps the fields that an update omits', async () => {
    const merchant = await createClaimedMerchant();

    expect(await readBody(patchProfile(merchant, { hours: null }))).toMatchObject({
      hours: null,
      nameEn: merchant.nameEn,
      phone: merchant.phone,
    });
  });

  it("refuses another user's photo", async () => {
    const photoMediaIds = [(await uploadPhoto(await createUser())).id];

    expect(await readErrorCode(patchProfile(await createClaimedMerchant(), { photoMediaIds }))).toBe(
      'media_unavailable',
    );
  });
});

describe('staff', () => {
  it.each([true, false])('gives access according to the answer isAccepted: %s', async (isAccepted) => {
    const merchant = await createClaimedMerchant();
    const { user, answerPath } = await inviteNewUser(merchant);

    await user.post(answerPath, { isAccepted });

    expect(await hasStaffAccess(user, merchant)).toBe(isAccepted);
  });

  it("refuses an answer to another person's invitation", async () => {
    const { answerPath } = await inviteNewUser(await createClaimedMerchant());

    expect(await readErrorCode((await createUser()).post(answerPath, { isAccepted: true }))).toBe('not_found');
  });

  it('ends access at once on removal', async () => {
    const merchant = await createClaimedMerchant();
    const staff = await createStaff(merchant);

    await merchant.owner.delete(`/merchants/${merchant.id}/staff/${staff.id}`);

    expect(await hasStaffAccess(staff, merchant)).toBe(false);
  });

  it('does not remove the owner', async () => {
    const merchant = await createClaimedMerchant();

    await merchant.owner.delete(`/merchants/${merchant.id}/staff/${merchant.owner.id}`);

    expect(await hasStaffAccess(merchant.owner, merchant)).toBe(true);
  });
});
