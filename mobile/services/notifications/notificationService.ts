import { z } from 'zod';

export interface NotificationText {
  title: string;
  body: string;
}

export const notificationTargetSchema = z.object({
  /** The app route that a tap opens. */
  link: z.string(),
  /** The stored notification that a tap marks as read. */
  notificationId: z.string().optional(),
});
type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export type LocalNotification = NotificationText & NotificationTarget;

export interface NotificationService {
  /** Resolves whether notifications are allowed. It asks for permission only if `canPrompt`. */
  checkPermission(options: { canPrompt: boolean }): Promise<boolean>;
  showNotification(notification: LocalNotification): void;
  /** Replaces every scheduled notification. */
  scheduleNotifications(notifications: (LocalNotification & { date: Date })[]): void;
  /** Removes every displayed and scheduled notification. */
  clearNotifications(): void;
  /** Also reports the tap that launched the app. Returns a function that removes the handler. */
  onOpen(handler: (target: NotificationTarget) => void): () => void;
  /** Keeps JavaScript running in the background on Android, and does nothing on iOS. */
  startForegroundService(text: NotificationText): void;
  stopForegroundService(): void;
}
