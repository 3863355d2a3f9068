import { z } from 'zod';
import { createPageSchema, createTextSchema, emptySchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';
import { rejectionReasonSchema, reviewSchema } from './reviews';
import { videoSchema } from './videos';

const approvalSchema = z.object({ status: z.literal('published') });
const rejectionSchema = z.object({ status: z.literal('rejected'), reason: rejectionReasonSchema });
const decisionSchema = z.discriminatedUnion('status', [approvalSchema, rejectionSchema]);
export type ModerationDecision = z.infer<typeof decisionSchema>;

/** `revision` is the one that the admin read. */
const reviewDecisionSchema = z.discriminatedUnion('status', [
  approvalSchema.extend({ revision: z.int32() }),
  rejectionSchema.extend({ revision: z.int32() }),
]);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

const contentTypeSchema = z.enum(['review', 'video', 'reply']);
export type ContentType = z.infer<typeof contentTypeSchema>;

/** A takedown or suspension names the content, so that an admin needs no author id. */
const sanctionSchema = z.object({ subjectType: contentTypeSchema, subjectId: idSchema, reason: rejectionReasonSchema });
export type Sanction = z.infer<typeof sanctionSchema>;

const reportSubjectSchema = z.object({
  subjectType: z.enum([...contentTypeSchema.options, 'merchant']),
  subjectId: idSchema,
});
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

const MERCHANT_REPORT_REASONS = ['bought_reviews', 'harassment', 'wrong_information', 'closed'] as const;
const reportReasonSchema = z.enum([...rejectionReasonSchema.options, ...MERCHANT_REPORT_REASONS]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export function getReportReasons(subjectType: ReportSubject['subjectType']): readonly ReportReason[] {
  return subjectType === 'merchant' ? MERCHANT_REPORT_REASONS : rejectionReasonSchema.options;
}

const reportFieldsSchema = reportSubjectSchema.extend({
  reason: reportReasonSchema,
  note: createTextSchema(0, 500).default(''),
});

export const reportInputSchema = reportFieldsSchema.refine(
  ({ subjectType, reason }) => getReportReasons(subjectType).includes(reason),
  { path: ['reason'], message: 'reason does not apply to subjectType' },
);
export type ReportInput = z.output<typeof reportInputSchema>;

const reportSchema = reportFieldsSchema.extend({
  id: idSchema,
  /** Null for a product review. */
  merchant: merchantReferenceSchema.nullable(),
  /** The subject's text at the time of the report. */
  reportedText: z.string(),
  /** The reported review, or the review of the reported reply. Null once it is deleted. */
  review: reviewSchema.nullable(),
  video: videoSchema.nullable(),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

const suspensionSchema = z.object({
  id: idSchema,
  nickname: z.string(),
  reason: rejectionReasonSchema,
  createdAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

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
  listPendingVideos: {
    method: 'get',
    path: '/admin/videos',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(videoSchema),
  },
  moderateVideo: {
    method: 'post',
    path: '/admin/videos/:videoId/decision',
    access: 'admin',
    body: decisionSchema,
    response: videoSchema,
  },
  createReport: { method: 'post', path: '/reports', access: 'user', body: reportInputSchema, response: emptySchema },
  listOpenReports: {
    method: 'get',
    path: '/admin/reports',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
  },
  closeReport: { method: 'post', path: '/admin/reports/:reportId/close', access: 'admin', response: emptySchema },
  takeDownContent: {
    method: 'post',
    path: '/admin/takedowns',
    access: 'admin',
    body: sanctionSchema,
    response: emptySchema,
  },
  suspendAuthor: {
    method: 'post',
    path: '/admin/suspensions',
    access: 'admin',
    body: sanctionSchema,
    response: emptySchema,
  },
  listSuspensions: {
    method: 'get',
    path: '/admin/suspensions',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(suspensionSchema),
  },
  revokeSuspension: {
    method: 'delete',
    path: '/admin/suspensions/:suspensionId',
    access: 'admin',
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
