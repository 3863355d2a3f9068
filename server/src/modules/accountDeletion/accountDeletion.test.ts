import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createCampaign, postDraw, postVote } from '../../../testing/campaigns';
import { buyDeal, createDeal, postDealOrder } from '../../../testing/deals';
import { readBody, readErrorCode } from '../../../testing/http';
import { uploadPhoto } from '../../../testing/media';
import { createClaimedMerchant, createMerchant, fetchMerchant } from '../../../testing/merchants';
import { postRedemption } from '../../../testing/orders';
import { createPublishedReview, postReview } from '../../../testing/reviews';
import { queryDatabase } from '../../../testing/testServer';
import { createPairedWatch } from '../../../testing/watch';
import { ERASED_TABLES, RETAINED_TABLES } from './userTables';

function deleteAccount(user) {
  return readBody(user.delete('/me'));
}

async function buyAndRedeem(user, deal) {
  const [{ code }] = await buyDeal(user, deal);
  await postRedemption(deal.merchant, code);
}

it('decides for every table with a user_id whether it is erased or retained', async () => {
  const rows = await queryDatabase(`
    SELECT tablename FROM pg_tables JOIN information_schema.columns ON table_name = tablename
    WHERE schemaname = 'public' AND column_name = 'user_id'`);

  expect(new Set([...ERASED_TABLES, ...RETAINED_TABLES])).toEqual(new Set(rows.map((row) => row.tablename)));
});

it("exports the user's rows and no other user's", async () => {
  const merchant = await createMerchant();
  const [{ id, author }] = [await createPublishedReview(merchant), await createPublishedReview(merchant)];

  const { data } = await readBody(author.get('/me/export'));

  expect(data).toMatchObject({ users: [{ phone: author.phone }], reviews: [{ id }] });
});

it('refuses deletion with a list while a voucher is unused', async () => {
  const user = await createUser();
  const [{ orderId }] = await buyDeal(user, await createDeal());

  expect((await user.delete('/me')).body.error).toMatchObject({
    code: 'account_deletion_blocked',
    details: { blockers: [{ kind: 'order', id: orderId }] },
  });
});

it('refuses an owner whose customers hold unused vouchers', async () => {
  const deal = await createDeal();
  await buyDeal(await createUser(), deal);

  expect(await readErrorCode(deal.merchant.owner.delete('/me'))).toBe('account_deletion_blocked');
});

it("leaves an owner's merchant unclaimed", async () => {
  const merchant = await createClaimedMerchant();

  await deleteAccount(merchant.owner);

  expect(await fetchMerchant(merchant.id)).toMatchObject({ ownerUserId: null, services: [] });
});

it('removes reviews from the rating', async () => {
  const merchant = await createMerchant();

  await deleteAccount((await createPublishedReview(merchant)).author);

  expect(await fetchMerchant(merchant.id)).toMatchObject({ rating: null, reviews: [] });
});

it('stops serving the avatar', async () => {
  const user = await createUser();
  const { avatarUrl } = await readBody(user.patch('/me', { avatarMediaId: (await uploadPhoto(user)).id }));
  const statusBefore = (await fetch(avatarUrl)).status;

  await deleteAccount(user);

  expect([statusBefore, (await fetch(avatarUrl)).status]).toEqual([200, 404]);
});

it('keeps a completed order without the phone number', async () => {
  const user = await createUser();
  await buyAndRedeem(user, await createDeal());

  await deleteAccount(user);

  expect(await queryDatabase('SELECT status, phone FROM orders JOIN users ON users.id = user_id')).toEqual([
    { status: 'completed', phone: null },
  ]);
});

it('revokes the phone and its watch', async () => {
  const user = await createUser();
  const watch = await createPairedWatch(user);

  await deleteAccount(user);

  expect([await user.get('/me'), await watch.get('/watch/snapshot')]).toMatchObject([{ status: 401 }, { status: 401 }]);
});

it('resets no vote, draw, purchase limit or cooldown when the number signs up again', async () => {
  const [user, campaign, deal] = [await createUser(), await createCampaign(), await createDeal({ perUserLimit: 1 })];
  await postVote(user, campaign);
  await postDraw(user, campaign);
  await postReview(user, deal.merchant);
  await buyAndRedeem(user, deal);
  await deleteAccount(user);
  const newUser = await createUser({ phone: user.phone });

  const requests = [
    postVote(newUser, campaign),
    postDraw(newUser, campaign),
    postDealOrder(newUser, deal),
    postReview(newUser, deal.merchant),
  ];

  expect(await Promise.all(requests.map(readErrorCode))).toEqual([
    'already_voted',
    'already_drawn',
    'purchase_limit_exceeded',
    'review_cooldown',
  ]);
});
