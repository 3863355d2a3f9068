import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { rejectionReasonSchema, reviewSchema } from './reviews';

/** `revision` is the one that the admin read. */
const reviewDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('published'), revision: z.int32() }),
  z.object({ status: z.literal('rejected'), revision: z.int32(), reason: rejectionReasonSchema }),
]);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const moderationEndpoints = {
  listPendingReviews: {
    method: 'get',
    path: '/admin/reviews',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  moderateReview: {
    method: 'post',
    path: '/admin/reviews/:reviewId/decision',
    access: 'admin',
    body: reviewDecisionSchema,
    response: reviewSchema,
  },
} as const satisfies Record<string, Endpoint>;
