import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { buyDeal, createDeal } from '../../../testing/deals';
import { readBody } from '../../../testing/http';
import { createClaimedMerchant, fetchMerchant } from '../../../testing/merchants';
import { postRedemption } from '../../../testing/orders';
import { createPublishedReview, fetchReviews } from '../../../testing/reviews';
import { queryDatabase } from '../../../testing/testServer';

async function completeOrder(user, merchant, price = 500) {
  const [voucher] = await buyDeal(user, await createDeal({ merchant, price }));
  await readBody(postRedemption(merchant, voucher.code));
}

async function createBuyerReview(merchant, { price = 500, stars = 4 } = {}) {
  const author = await createUser();
  await completeOrder(author, merchant, price);
  return createPublishedReview(merchant, { author, stars });
}

it.each([
  [499, false],
  [500, true],
])('with a completed order of %i minor units, isVerified is %s', async (price, isVerified) => {
  expect(await createBuyerReview(await createClaimedMerchant(), { price })).toMatchObject({ isVerified });
});

it('ignores an order that is paid but not completed', async () => {
  const [author, deal] = [await createUser(), await createDeal()];
  await buyDeal(author, deal);

  expect(await createPublishedReview(deal.merchant, { author })).toMatchObject({ isVerified: false });
});

it('ignores an order at another merchant', async () => {
  const author = await createUser();
  await completeOrder(author, await createClaimedMerchant());

  expect(await createPublishedReview(await createClaimedMerchant(), { author })).toMatchObject({ isVerified: false });
});

it('reports the verified mean beside the overall mean', async () => {
  const merchant = await createClaimedMerchant();
  await createBuyerReview(merchant, { stars: 2 });
  await createPublishedReview(merchant, { stars: 5 });

  expect(await fetchMerchant(merchant.id)).toMatchObject({ rating: 3.5, verifiedRating: 2, verifiedCount: 1 });
});

it('filters the list to verified reviews', async () => {
  const merchant = await createClaimedMerchant();
  const { id } = await createBuyerReview(merchant);
  await createPublishedReview(merchant);

  expect(await fetchReviews(merchant, { filter: 'verified' })).toMatchObject([{ id }]);
});

it('verifies a review when an order completes later', async () => {
  const merchant = await createClaimedMerchant();
  const { author } = await createPublishedReview(merchant, { stars: 4 });

  await completeOrder(author, merchant);

  expect(await fetchMerchant(merchant.id)).toMatchObject({ verifiedRating: 4, reviews: [{ isVerified: true }] });
});

it.each([
  ['the order', `UPDATE orders SET status = 'refunded'`],
  ['an earned unit', `UPDATE order_units SET status = 'refunded', refunded_at = earned_at`],
])('removes verification when %s is refunded later', async (_label, statement) => {
  const merchant = await createClaimedMerchant();
  await createBuyerReview(merchant);

  await queryDatabase(statement);

  expect(await fetchMerchant(merchant.id)).toMatchObject({ verifiedRating: null, reviews: [{ isVerified: false }] });
});
