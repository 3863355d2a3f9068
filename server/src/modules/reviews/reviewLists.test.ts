import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import { createPublishedVideo, uploadPhoto } from '../../../testing/media';
import { createClaimedMerchant, createMerchant, fetchMerchant } from '../../../testing/merchants';
import {
  createPublishedReview,
  fetchModerationQueue,
  fetchReviews,
  postReport,
  putHelpfulVote,
} from '../../../testing/reviews';
import { advanceClock } from '../../../testing/testServer';

async function createPhotoReview(merchant) {
  const author = await createUser();
  return createPublishedReview(merchant, { author, mediaIds: [(await uploadPhoto(author)).id] });
}

describe('lists', () => {
  it('counts published reviews for each star value', async () => {
    const merchant = await createMerchant();
    await Promise.all([1, 4, 5, 5].map((stars) => createPublishedReview(merchant, { stars })));

    expect((await fetchMerchant(merchant.id)).starCounts).toEqual([1, 0, 0, 1, 2]);
  });

  it.each([
    ['helpful', [1, 3, 2]],
    ['newest', [3, 2, 1]],
  ])('pages in %s order', async (sort, expectedStars) => {
    const merchant = await createMerchant();
    await putHelpfulVote(await createUser(), await createPublishedReview(merchant, { stars: 1 }));
    await createPublishedReview(merchant, { stars: 2 });
    await createPublishedReview(merchant, { stars: 3 });

    const { items, nextCursor } = await readBody(guest.get(`/merchants/${merchant.id}/reviews`, { sort, limit: 2 }));
    const remainingItems = await fetchReviews(merchant, { sort, cursor: nextCursor });

    expect([...items, ...remainingItems].map((review) => review.stars)).toEqual(expectedStars);
  });

  it('filters to one and two stars', async () => {
    const merchant = await createMerchant();
    await Promise.all([2, 3].map((stars) => createPublishedReview(merchant, { stars })));

    expect(await fetchReviews(merchant, { filter: 'critical' })).toMatchObject([{ stars: 2 }]);
  });

  it('filters to reviews with photos', async () => {
    const merchant = await createMerchant();
    const { id } = await createPhotoReview(merchant);
    await createPublishedReview(merchant);

    expect(await fetchReviews(merchant, { filter: 'photos' })).toMatchObject([{ id }]);
  });

  it('lists published photos in the gallery', async () => {
    const merchant = await createMerchant();
    const { photos } = await createPhotoReview(merchant);

    expect((await readBody(guest.get(`/merchants/${merchant.id}/review-photos`))).items).toEqual(photos);
  });
});

describe('dishes', () => {
  const PICKS = [{ name: 'Mapo tofu', mediaId: null }];

  it("falls back to the merchant's picks", async () => {
    const merchant = await createMerchant({ dishes: PICKS });

    expect((await fetchMerchant(merchant.id)).recommendedDishes).toMatchObject([
      { name: 'Mapo tofu', reviewerCount: 0 },
    ]);
  });

  it('ranks by reviewer count, ignoring case', async () => {
    const merchant = await createMerchant({ dishes: PICKS });
    await Promise.all(
      [['Wontons', 'mapo TOFU'], ['Wontons'], ['wontons']].map((dishes) => createPublishedReview(merchant, { dishes })),
    );

    expect((await fetchMerchant(merchant.id)).recommendedDishes).toMatchObject([
      { name: 'Wontons', reviewerCount: 3 },
      { name: 'Mapo tofu', reviewerCount: 1 },
    ]);
  });

  it('counts a returning reviewer once', async () => {
    const merchant = await createMerchant();
    const { author } = await createPublishedReview(merchant, { dishes: ['Wontons'] });
    await advanceClock({ days: 30 });
    await createPublishedReview(merchant, { author, dishes: ['Wontons'] });

    expect((await fetchMerchant(merchant.id)).recommendedDishes).toMatchObject([{ reviewerCount: 1 }]);
  });
});

describe('anonymity', () => {
  it('exposes neither the id nor the nickname of the author', async () => {
    const [author, merchant] = [await createUser({ nickname: 'Lin Xia' }), await createClaimedMerchant()];
    const { id } = await createPublishedReview(merchant, { author, isAnonymous: true });
    await postReport(merchant.owner, 'review', id);

    const responses = [
      await fetchMerchant(merchant.id),
      await fetchReviews(merchant, {}, merchant.owner),
      await fetchModerationQueue('reports'),
    ];

    for (const response of responses) {
      expect(JSON.stringify(response)).toContain(id);
      expect(JSON.stringify(response)).not.toMatch(new RegExp(`${author.id}|Lin Xia`));
    }
  });

  it('keeps an anonymous review visible after its author is blocked', async () => {
    const merchant = await createClaimedMerchant();
    const { id, author } = await createPublishedReview(merchant, { isAnonymous: true });

    await readBody(merchant.owner.put(`/me/blocked-users/${author.id}`));

    expect(await fetchReviews(merchant, {}, merchant.owner)).toMatchObject([{ id }]);
  });
});

describe('blocks', () => {
  it("hides the blocked user's reviews, photos and videos", async () => {
    const [viewer, merchant] = [await createUser(), await createMerchant()];
    const { author } = await createPhotoReview(merchant);
    await createPublishedVideo(merchant, { author });

    await viewer.put(`/me/blocked-users/${author.id}`);

    expect(await fetchMerchant(merchant.id, viewer)).toMatchObject({ reviews: [], reviewPhotos: [], videos: [] });
  });

  it('hides nothing from other users', async () => {
    const merchant = await createClaimedMerchant();
    const { author } = await createPublishedReview(merchant);

    await readBody(merchant.owner.put(`/me/blocked-users/${author.id}`));

    expect(await fetchReviews(merchant, {}, await createUser())).toHaveLength(1);
  });

  it("refuses the caller's own id", async () => {
    const user = await createUser();

    expect(await readErrorCode(user.put(`/me/blocked-users/${user.id}`))).toBe('not_found');
  });
});
