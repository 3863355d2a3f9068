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
import { merchantReferenceSchema } from './merchants';

export const REVIEW_TEXT_LENGTH = { min: 15, max: 2000 };

const starsSchema = z.int().min(1).max(5);
const subScoresSchema = z.object({ taste: starsSchema, env: starsSchema, service: starsSchema }).partial();

export const rejectionReasonSchema = z.enum(['advertising', 'abuse', 'off_topic', 'personal_data', 'not_genuine']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const reviewInputSchema = z.object({
  stars: starsSchema,
  text: createTextSchema(REVIEW_TEXT_LENGTH.min, REVIEW_TEXT_LENGTH.max),
  subScores: subScoresSchema.default({}),
  spend: positiveAmountSchema.nullable().default(null),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  userId: idSchema,
  nickname: z.string(),
  stars: starsSchema,
  subScores: subScoresSchema,
  text: z.string(),
  spend: z.int().nullable(),
  currency: z.string(),
  status: z.enum(['pending', 'published', 'rejected']),
  rejectionReason: rejectionReasonSchema.nullable(),
  /** Increases with every edit. */
  revision: z.int(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** The review data of the merchant page. */
export const reviewOverviewSchema = z.object({
  reviews: z.array(reviewSchema),
  /** The caller's latest review, in any status. */
  ownReview: reviewSchema.nullable(),
  /** Null when the caller can post now. */
  nextReviewAt: instantSchema.nullable(),
  isStaff: z.boolean(),
});
export type ReviewOverview = z.infer<typeof reviewOverviewSchema>;

export const reviewEndpoints = {
  listReviews: {
    method: 'get',
    path: '/merchants/:merchantId/reviews',
    access: 'public',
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
} as const satisfies Record<string, Endpoint>;
