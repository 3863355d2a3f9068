import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import type { QueueTicket } from './queues';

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
  'booking_received',
  'booking_withdrawn',
  'booking_confirmed',
  'booking_declined',
  'booking_expired',
  'booking_cancelled',
  'booking_reminder',
  'queue_near',
  'queue_called',
  'queue_skipped',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** Values for the notification's text, which the app builds in the user's language. */
export const notificationParamsSchema = z
  .object({
    merchantName: z.string(),
    merchantNameEn: z.string().nullable(),
    title: z.string(),
    reason: z.string(),
    amount: z.int(),
    currency: z.string(),
    time: instantSchema,
    timeZone: z.string(),
    ticketNumber: z.string(),
    aheadCount: z.int(),
    /** The lock screen shows a generic text instead of these values. */
    isPrivate: z.boolean(),
  })
  .partial();
export type NotificationParams = z.infer<typeof notificationParamsSchema>;

export const notificationGroupSchema = z.enum([
  'queue',
  'bookings',
  'orders',
  'vouchers',
  'content',
  'business',
  'watch',
]);
export type NotificationGroup = z.infer<typeof notificationGroupSchema>;

/** The setting that mutes each kind. */
export const NOTIFICATION_GROUPS: Record<NotificationKind, NotificationGroup> = {
  review_published: 'content',
  review_rejected: 'content',
  review_replied: 'content',
  video_published: 'content',
  video_rejected: 'content',
  content_removed: 'content',
  payment_returned: 'orders',
  refund_succeeded: 'orders',
  voucher_expiring: 'vouchers',
  scan_payment_received: 'business',
  takeout_received: 'business',
  takeout_accepted: 'orders',
  takeout_preparing: 'orders',
  takeout_delivering: 'orders',
  takeout_delivered: 'orders',
  takeout_rejected: 'orders',
  showtime_cancelled: 'orders',
  claim_approved: 'business',
  claim_rejected: 'business',
  staff_invited: 'business',
  merchant_closed: 'orders',
  watch_handoff: 'watch',
  booking_received: 'business',
  booking_withdrawn: 'business',
  booking_confirmed: 'bookings',
  booking_declined: 'bookings',
  booking_expired: 'bookings',
  booking_cancelled: 'bookings',
  booking_reminder: 'bookings',
  queue_near: 'queue',
  queue_called: 'queue',
  queue_skipped: 'queue',
};

const userNotificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  params: notificationParamsSchema,
  link: z.string(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type UserNotification = z.infer<typeof userNotificationSchema>;

export type PushMessage =
  | { type: 'notification'; notification: UserNotification; isMuted: boolean }
  | { type: 'ticket'; ticket: QueueTicket }
  | { type: 'refresh' };

/** The Socket.IO events that the server emits. */
export interface ServerPushEvents {
  push(message: PushMessage): void;
}

/** The Socket.IO events that the app emits. */
export interface ClientPushEvents {
  acknowledge(notificationId: string): void;
}

const notificationSettingsSchema = z.object({ mutedGroups: z.array(notificationGroupSchema) });

export const notificationEndpoints = {
  listNotifications: {
    method: 'get',
    path: '/notifications',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(userNotificationSchema),
  },
  getUnreadCount: {
    method: 'get',
    path: '/notifications/unread-count',
    access: 'user',
    response: z.object({ unreadCount: z.int() }),
  },
  markNotificationRead: {
    method: 'post',
    path: '/notifications/:notificationId/read',
    access: 'user',
    response: emptySchema,
  },
  markAllNotificationsRead: { method: 'post', path: '/notifications/read', access: 'user', response: emptySchema },
  getNotificationSettings: {
    method: 'get',
    path: '/me/notification-settings',
    access: 'user',
    response: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'patch',
    path: '/me/notification-settings',
    access: 'user',
    body: z.object({ group: notificationGroupSchema, isMuted: z.boolean() }),
    response: notificationSettingsSchema,
  },
} as const satisfies Record<string, Endpoint>;
