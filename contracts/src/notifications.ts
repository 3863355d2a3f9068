import { z } from 'zod';

export const notificationKindSchema = z.enum(['review_published', 'review_rejected']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** Values for the notification's text, which the app builds in the user's language. */
export const notificationParamsSchema = z.object({ merchantName: z.string(), reason: z.string() }).partial();
export type NotificationParams = z.infer<typeof notificationParamsSchema>;
