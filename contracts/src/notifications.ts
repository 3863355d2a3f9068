import { z } from 'zod';
import { instantSchema } from './common';

export const notificationKindSchema = z.enum([
  'review_published',
  'review_rejected',
  'review_replied',
  'video_published',
  'video_rejected',
  'content_removed',
  'payment_returned',
  'refund_succeeded',
  'voucher_expiring',
  'scan_payment_received',
  'takeout_received',
  'takeout_accepted',
  'takeout_preparing',
  'takeout_delivering',
  'takeout_delivered',
  'takeout_rejected',
  'showtime_cancelled',
  'claim_approved',
  'claim_rejected',
  'staff_invited',
  'merchant_closed',
  'watch_handoff',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** Values for the notification's text, which the app builds in the user's language. */
export const notificationParamsSchema = z
  .object({
    merchantName: z.string(),
    title: z.string(),
    reason: z.string(),
    amount: z.int(),
    currency: z.string(),
    time: instantSchema,
    timeZone: z.string(),
  })
  .partial();
export type NotificationParams = z.infer<typeof notificationParamsSchema>;
