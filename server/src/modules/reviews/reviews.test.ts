import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { countSuccesses, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createClaimedMerchant, createMerchant, fetchMerchant } from '../../../testing/merchants';
import { createPublishedReview, createReview, postDecision, postReview, REVIEW_INPUT } from '../../../testing/reviews';
import { createMerchantWithRating } from '../../../testing/search';
import { advanceClock, queryDatabase, runDueWork } from '../../../testing/testServer';

describe('posting', () => {
  it('counts length in code points', async () => {
    expect(await readErrorCode(postReview(await createUser(), await createMerchant(), { text: '👍'.repeat(8) }))).toBe(
      'invalid_input',
    );
  });

  it('changes the text only by trimming', async () => {
    const text = `<b>"好吃"</b> 100% \\n it's\r\n　ＯＫ 👍`;

    expect(await createReview(await createUser(), await createMerchant(), { text: ` ${text}\n` })).toMatchObject({
      text,
    });
  });

  it('hides a pending review from other users', async () => {
    const merchant = await createMerchant();
    await createReview(await createUser(), merchant);

    expect(await fetchMerchant(merchant.id)).toMatchObject({ reviews: [], reviewCount: 0, rating: null });
  });

  it('refuses the staff of the merchant', async () => {
    const merchant = await createClaimedMerchant();

    expect(await readErrorCode(postReview(merchant.owner, merchant))).toBe('review_own_merchant');
  });

  it.each(['get', 'put', 'delete'])("refuses %s on another user's review", async (method) => {
    const review = await createReview(await createUser(), await createMerchant());
    const otherUser = await createUser();

    expect(await readErrorCode(otherUser[method](`/reviews/${review.id}`, REVIEW_INPUT))).toBe('not_found');
  });
});

describe('cooldown', () => {
  it('creates one review from concurrent requests', async () => {
    const [user, merchant] = [await createUser(), await createMerchant()];

    expect(countSuccesses(await runConcurrently(10, () => postReview(user, merchant)))).toBe(1);
  });

  it('outlasts the deletion of the review', async () => {
    const [user, merchant] = [await createUser(), await createMerchant()];
    await user.delete(`/reviews/${(await createReview(user, merchant)).id}`);

    const { body } = await postReview(user, merchant);

    expect(body.error).toMatchObject({
      code: 'review_cooldown',
      details: { nextAllowedAt: expect.stringMatching(/^2027-03-31T04:/) },
    });
  });

  it('ends after 30 days', async () => {
    const [user, merchant] = [await createUser(), await createMerchant()];
    await createReview(user, merchant);
    await advanceClock({ days: 30 });

    expect((await postReview(user, merchant)).status).toBe(200);
  });
});

describe('rating', () => {
  it('is recomputed by a job for a merchant with more than 200 reviews', async () => {
    const merchant = await createMerchantWithRating({ rating: 2, reviewCount: 201 });
    await createPublishedReview(merchant, { stars: 5 });
    expect(await fetchMerchant(merchant.id)).toMatchObject({ rating: 2 });

    await runDueWork();

    expect(await fetchMerchant(merchant.id)).toMatchObject({ rating: 5 });
  });

  it('rounds 87 stars over 20 concurrently published reviews to 4.4', async () => {
    const merchant = await createMerchant();

    await runConcurrently(20, (index) => createPublishedReview(merchant, { stars: index < 7 ? 5 : 4 }));

    expect(await fetchMerchant(merchant.id)).toMatchObject({ rating: 4.4, reviewCount: 20 });
  });

  it('is recomputed after each deletion', async () => {
    const merchant = await createMerchant();
    const reviews = [
      await createPublishedReview(merchant, { stars: 1 }),
      await createPublishedReview(merchant, { stars: 5 }),
    ];
    const ratings = [(await fetchMerchant(merchant.id)).rating];

    for (const { id, author } of reviews) {
      await author.delete(`/reviews/${id}`);
      ratings.push((await fetchMerchant(merchant.id)).rating);
    }

    expect(ratings).toEqual([3, 5, null]);
  });

  it('excludes an edited review until it is approved again', async () => {
    const merchant = await createMerchant();
    const { id, author } = await createPublishedReview(merchant);

    await author.put(`/reviews/${id}`, REVIEW_INPUT);

    expect(await fetchMerchant(merchant.id, author)).toMatchObject({ rating: null, ownReview: { status: 'pending' } });
  });

  it('averages each sub-score over the reviews that give it', async () => {
    const merchant = await createMerchant();
    await createPublishedReview(merchant, { subScores: { taste: 5, env: 3 } });
    await createPublishedReview(merchant, { subScores: { taste: 4 } });

    expect((await fetchMerchant(merchant.id)).subScores).toEqual({ taste: 4.5, env: 3, service: null });
  });

  it.each([
    [[5000, 7000], 9600],
    [[5000, 7000, 90000], 7000],
  ])('with reviewed spends %j, the average spend is %i', async (spends, expectedSpend) => {
    const merchant = await createMerchant({ listedSpend: 9600 });

    await Promise.all(spends.map((spend) => createPublishedReview(merchant, { spend })));

    expect((await fetchMerchant(merchant.id)).avgSpend).toBe(expectedSpend);
  });
});

describe('moderation', () => {
  it('refuses the approval of a stale revision', async () => {
    const user = await createUser();
    const review = await createReview(user, await createMerchant());
    await user.put(`/reviews/${review.id}`, REVIEW_INPUT);

    expect(await readErrorCode(postDecision(review))).toBe('revision_stale');
  });

  it('shows the author the rejection reason', async () => {
    const user = await createUser();
    const review = await createReview(user, await createMerchant());

    await postDecision(review, { status: 'rejected', reason: 'advertising' });

    expect(await readBody(user.get(`/reviews/${review.id}`))).toMatchObject({
      status: 'rejected',
      rejectionReason: 'advertising',
    });
  });

  it('stores a notification of the result', async () => {
    const { author } = await createPublishedReview(await createMerchant());

    expect(await queryDatabase('SELECT user_id, kind FROM notifications')).toEqual([
      { user_id: author.id, kind: 'review_published' },
    ]);
  });
});
