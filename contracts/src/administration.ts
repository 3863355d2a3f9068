import { z } from 'zod';
import {
  createListSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import type { Endpoint } from './endpoint';
import { rejectionReasonSchema } from './reviews';

/** A count stops at this value, so a long queue costs no more to count. */
export const MAX_QUEUE_COUNT = 1000;

const queueCountsSchema = z.object({ moderation: z.int(), claims: z.int(), failedRefunds: z.int() });
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const managedUserSchema = z.object({
  id: idSchema,
  nickname: z.string(),
  phoneMasked: z.string(),
  isAdmin: z.boolean(),
  suspensionId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

const auditActionSchema = z.enum([
  'review_published',
  'review_rejected',
  'review_removed',
  'video_published',
  'video_rejected',
  'video_removed',
  'reply_removed',
  'report_closed',
  'user_suspended',
  'suspension_revoked',
  'order_refunded',
  'refund_retried',
  'campaign_created',
  'campaign_updated',
  'guide_saved',
  'guide_deleted',
  'ranking_saved',
  'ranking_deleted',
  'claim_approved',
  'claim_rejected',
  'merchant_created',
  'merchant_updated',
  'merchant_closed',
  'city_created',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditRecordSchema = z.object({
  id: idSchema,
  actorNickname: z.string(),
  action: auditActionSchema,
  subjectId: z.string(),
  details: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const administrationEndpoints = {
  getQueueCounts: { method: 'get', path: '/admin/queue-counts', access: 'admin', response: queueCountsSchema },
  /** `query` is a whole phone number or the start of a nickname. */
  searchUsers: {
    method: 'get',
    path: '/admin/users',
    access: 'admin',
    query: z.object({ query: createTextSchema(1, 100) }),
    response: createListSchema(managedUserSchema),
  },
  suspendUser: {
    method: 'post',
    path: '/admin/users/:userId/suspension',
    access: 'admin',
    body: z.object({ reason: rejectionReasonSchema }),
    response: emptySchema,
  },
  listAuditRecords: {
    method: 'get',
    path: '/admin/audit-records',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(auditRecordSchema),
  },
} as const satisfies Record<string, Endpoint>;
