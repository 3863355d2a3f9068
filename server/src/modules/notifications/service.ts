import {
  NOTIFICATION_GROUPS,
  type NotificationGroup,
  type PushMessage,
  type UserNotification,
} from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { publishPushEvents } from './pushEvents';
import { insertNotification, type NewNotification, selectNotificationSettings } from './queries';

export function buildPushMessage(notification: UserNotification, mutedGroups: NotificationGroup[]): PushMessage {
  return { type: 'notification', notification, isMuted: mutedGroups.includes(NOTIFICATION_GROUPS[notification.kind]) };
}

/** Call it in the transaction that causes the notification, so that a rollback stores and sends nothing. */
export async function createNotification(client: PoolClient, notification: NewNotification, now: Date): Promise<void> {
  const { userId } = notification;
  const storedNotification = await insertNotification(client, notification, now);
  const { mutedGroups } = await selectNotificationSettings(client, userId);
  await publishPushEvents(client, [{ userId, message: buildPushMessage(storedNotification, mutedGroups) }]);
}
