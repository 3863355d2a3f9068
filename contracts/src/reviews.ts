import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { createMediaIdsSchema, photoLinkSchema } from './media';
import { dishSchema, merchantReferenceSchema } from './merchants';

export const REVIEW_TEXT_LENGTH = { min: 15, max: 2000 };
export const MAX_REVIEW_PHOTOS = 9;
export const MAX_REVIEW_DISHES = 5;

const starsSchema = z.int().min(1).max(5);
const subScoresSchema = z.object({ taste: starsSchema, env: starsSchema, service: starsSchema }).partial();

export const contentStatusSchema = z.enum(['pending', 'published', 'rejected']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

export const rejectionReasonSchema = z.enum(['advertising', 'abuse', 'off_topic', 'personal_data', 'not_genuine']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const reviewInputSchema = z.object({
  stars: starsSchema,
  text: createTextSchema(REVIEW_TEXT_LENGTH.min, REVIEW_TEXT_LENGTH.max),
  subScores: subScoresSchema.default({}),
  spend: positiveAmountSchema.nullable().default(null),
  mediaIds: createMediaIdsSchema(MAX_REVIEW_PHOTOS).default([]),
  dishes: z
    .array(dishSchema.shape.name)
    .max(MAX_REVIEW_DISHES)
    .overwrite((names) => [...new Set(names)])
    .default([]),
  isAnonymous: z.boolean().default(false),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const replyInputSchema = z.object({ text: createTextSchema(1, 1000) });

export const reviewSchema = z.object({
  id: idSchema,
  /** A review is about either a merchant or a cosmetics product. The fields of the other are null. */
  merchantId: idSchema.nullable(),
  merchant: merchantReferenceSchema.nullable(),
  productId: idSchema.nullable(),
  product: z.object({ id: idSchema, brand: z.string(), name: z.string() }).nullable(),
  /** When true, `userId`, `nickname` and `avatarUrl` are null for every caller. */
  isAnonymous: z.boolean(),
  userId: idSchema.nullable(),
  nickname: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isOwn: z.boolean(),
  isVerified: z.boolean(),
  stars: starsSchema,
  subScores: subScoresSchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
  /** The photos of `photoUrls`, with their ids and thumbnails. */
  photos: z.array(photoLinkSchema),
  dishes: z.array(z.string()),
  spend: z.int().nullable(),
  currency: z.string().nullable(),
  helpfulCount: z.int(),
  hasVoted: z.boolean(),
  /** False for the author and for the merchant's staff. */
  canVote: z.boolean(),
  /** Only the merchant's staff receive a reply that has a `removalReason`. */
  reply: z.object({ id: idSchema, text: z.string(), removalReason: rejectionReasonSchema.nullable() }).nullable(),
  status: contentStatusSchema,
  rejectionReason: rejectionReasonSchema.nullable(),
  /** Increases with every edit. */
  revision: z.int(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

const reviewStatisticsSchema = z.object({
  /** The count of published reviews with 1 to 5 stars. */
  starCounts: z.array(z.int()),
  verifiedRating: z.number().nullable(),
  verifiedCount: z.int(),
  /** The reviewers' ranking, then the merchant's own picks with a `reviewerCount` of 0. */
  recommendedDishes: z.array(dishSchema.extend({ reviewerCount: z.int() })),
});
export type ReviewStatistics = z.infer<typeof reviewStatisticsSchema>;

/** The review data of the merchant page. */
export const reviewOverviewSchema = reviewStatisticsSchema.extend({
  reviews: z.array(reviewSchema),
  reviewPhotos: z.array(photoLinkSchema),
  /** The caller's latest review, in any status. */
  ownReview: reviewSchema.nullable(),
  /** Null when the caller can post now. */
  nextReviewAt: instantSchema.nullable(),
  isStaff: z.boolean(),
});
export type ReviewOverview = z.infer<typeof reviewOverviewSchema>;

export const reviewSortSchema = z.enum(['helpful', 'newest']);
export type ReviewSort = z.infer<typeof reviewSortSchema>;
/** `critical` is one or two stars. */
export const reviewFilterSchema = z.enum(['all', 'photos', 'verified', 'critical']);
export type ReviewFilter = z.infer<typeof reviewFilterSchema>;

const reviewQuerySchema = pageQuerySchema.extend({
  sort: reviewSortSchema.default('helpful'),
  filter: reviewFilterSchema.default('all'),
});
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

export const reviewEndpoints = {
  listReviews: {
    method: 'get',
    path: '/merchants/:merchantId/reviews',
    access: 'public',
    query: reviewQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  listReviewPhotos: {
    method: 'get',
    path: '/merchants/:merchantId/review-photos',
    access: 'public',
    query: pageQuerySchema,
    response: createPageSchema(photoLinkSchema),
  },
  listOwnReviews: {
    method: 'get',
    path: '/me/reviews',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  createReview: {
    method: 'post',
    path: '/merchants/:merchantId/reviews',
    access: 'user',
    body: reviewInputSchema,
    response: reviewSchema,
  },
  getOwnReview: { method: 'get', path: '/reviews/:reviewId', access: 'user', response: reviewSchema },
  updateReview: {
    method: 'put',
    path: '/reviews/:reviewId',
    access: 'user',
    body: reviewInputSchema,
    response: reviewSchema,
  },
  deleteReview: { method: 'delete', path: '/reviews/:reviewId', access: 'user', response: emptySchema },
  setHelpfulVote: {
    method: 'put',
    path: '/reviews/:reviewId/vote',
    access: 'user',
    body: z.object({ isHelpful: z.boolean() }),
    response: emptySchema,
  },
  saveReviewReply: {
    method: 'put',
    path: '/merchants/:merchantId/reviews/:reviewId/reply',
    access: 'staff',
    body: replyInputSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
