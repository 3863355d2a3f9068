import { createUser } from '../accounts';
import { createProduct, createPublishedProductReview, PRODUCT_INPUT } from '../discovery';
import { readBody } from '../http';
import { createPublishedVideo, postVideo, uploadPhoto, uploadVideo } from '../media';
import { createPublishedReview, REVIEW_INPUT } from '../reviews';
import { queryDatabase } from '../testServer';
import { defineRequest, memoizeByFixture } from './fixture';

const DETAILED_REVIEW = {
  ...REVIEW_INPUT,
  subScores: { taste: 5, env: 4, service: 4 },
  spend: 9800,
  mediaIds: [],
  dishes: ['Mapo tofu'],
};

export const ensurePublishedReview = memoizeByFixture(async ({ merchant }) => {
  const author = await createUser();
  return createPublishedReview(merchant, { author, mediaIds: [(await uploadPhoto(author)).id] });
});

const ensureProduct = memoizeByFixture(async () => {
  const product = await createProduct();
  await createPublishedProductReview(product);
  return product;
});

const ensureVideo = memoizeByFixture(({ merchant, user }) => createPublishedVideo(merchant, { author: user }));

function deleteCooldowns() {
  return queryDatabase('DELETE FROM review_cooldowns');
}

async function buildOwnReviewRequest({ merchant, user }, body?) {
  await deleteCooldowns();
  return { params: { reviewId: (await createPublishedReview(merchant, { author: user })).id }, body };
}

async function buildFeedbackRequest(fixture, body) {
  return { params: { reviewId: (await ensurePublishedReview(fixture)).id }, body };
}

export const reviewRequests = {
  listReviews: defineRequest({}, ensurePublishedReview),
  'listReviews:critical': defineRequest({ query: { filter: 'critical' } }),
  listReviewPhotos: defineRequest({}, ensurePublishedReview),
  listOwnReviews: defineRequest({}, buildOwnReviewRequest),
  createReview: defineRequest({ body: DETAILED_REVIEW }, deleteCooldowns),
  getOwnReview: buildOwnReviewRequest,
  updateReview: (fixture) => buildOwnReviewRequest(fixture, DETAILED_REVIEW),
  deleteReview: buildOwnReviewRequest,
  setHelpfulVote: (fixture) => buildFeedbackRequest(fixture, { isHelpful: true }),
  saveReviewReply: (fixture) => buildFeedbackRequest(fixture, { text: 'Thank you for coming.' }),

  searchProducts: defineRequest({ query: { query: 'cream' } }, ensureProduct),
  createProduct: defineRequest({ body: PRODUCT_INPUT }),
  getProductPage: async (fixture) => ({ params: { productId: (await ensureProduct(fixture)).id } }),
  listProductReviews: defineRequest({}, ensureProduct),
  createProductReview: async (fixture) => ({
    caller: await createUser(),
    params: { productId: (await ensureProduct(fixture)).id },
    body: REVIEW_INPUT,
  }),

  createUpload: async () => ({ caller: await createUser(), body: { kind: 'video', size: 1000, duration: 5 } }),
  getUpload: async ({ user }) => ({ params: { mediaId: (await uploadPhoto(user)).id } }),
  listVideos: defineRequest({}, ensureVideo),
  listOwnVideos: defineRequest({}, ensureVideo),
  async createVideo() {
    const caller = await createUser();
    return { caller, body: { mediaId: (await uploadVideo(caller)).id, caption: 'The open kitchen' } };
  },
  getVideo: async (fixture) => ({ params: { videoId: (await ensureVideo(fixture)).id } }),
  async deleteVideo({ merchant }) {
    const caller = await createUser();
    return { caller, params: { videoId: (await readBody(postVideo(caller, merchant))).id } };
  },
};
