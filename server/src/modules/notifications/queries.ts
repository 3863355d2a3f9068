import type {
  NotificationGroup,
  NotificationKind,
  NotificationParams,
  Page,
  PageQuery,
  UserNotification,
} from '@tandian/contracts';
import sql from 'sql-template-tag';
import type { PushRecipient } from '../../gateways/push/pushGateway';
import { type Database, executeStatement, queryRow, queryRows, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  params: NotificationParams;
  /** The app route that the notification opens. */
  link: string;
}

interface NotificationSettings {
  mutedGroups: NotificationGroup[];
}

/** Each replayed notification shows a banner, and a busy merchant's staff can miss hundreds. */
const MAX_REPLAY_COUNT = 20;
const COLUMNS = sql`id, kind, params, link, is_read, created_at`;

export function insertNotification(
  database: Database,
  { userId, kind, params, link }: NewNotification,
  now: Date,
): Promise<UserNotification> {
  return queryRow(
    database,
    sql`
    INSERT INTO notifications (user_id, kind, params, link, created_at)
    VALUES (${userId}, ${kind}, ${toJsonb(params)}, ${link}, ${now}) RETURNING ${COLUMNS}`,
  );
}

export function selectNotifications(
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<UserNotification>> {
  return queryPage(database, sql`SELECT ${COLUMNS} FROM notifications WHERE user_id = ${userId}`, page);
}

/** Oldest first. A notification from before the session's sign-in appears only in the feed. */
export function selectUndeliveredNotifications(
  database: Database,
  { userId, sessionId }: PushRecipient,
  since: Date,
): Promise<UserNotification[]> {
  return queryRows(
    database,
    sql`
    SELECT ${COLUMNS} FROM (
      SELECT * FROM notifications
      WHERE user_id = ${userId} AND NOT is_read
        AND created_at >= ${since} AND created_at >= (SELECT created_at FROM sessions WHERE id = ${sessionId})
      ORDER BY created_at DESC LIMIT ${MAX_REPLAY_COUNT}) latest
    WHERE ${sessionId} <> ALL (delivered_session_ids)
    ORDER BY created_at`,
  );
}

export async function markDelivered(
  database: Database,
  { userId, sessionId }: PushRecipient,
  notificationId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE notifications SET delivered_session_ids = array_append(delivered_session_ids, ${sessionId})
    WHERE id = ${notificationId} AND user_id = ${userId} AND ${sessionId} <> ALL (delivered_session_ids)`,
  );
}

export function selectUnreadCount(database: Database, userId: string): Promise<{ unreadCount: number }> {
  return queryRow(
    database,
    sql`SELECT count(*) AS unread_count FROM notifications WHERE user_id = ${userId} AND NOT is_read`,
  );
}

export async function markRead(database: Database, userId: string, notificationId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE notifications SET is_read = true WHERE id = ${notificationId} AND user_id = ${userId}`,
  );
}

export async function markAllRead(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE notifications SET is_read = true WHERE user_id = ${userId} AND NOT is_read`,
  );
}

export function selectNotificationSettings(database: Database, userId: string): Promise<NotificationSettings> {
  return queryRow(
    database,
    sql`
    SELECT coalesce((SELECT muted_groups FROM notification_settings WHERE user_id = ${userId}), '{}') AS muted_groups`,
  );
}

export function upsertNotificationSetting(
  database: Database,
  userId: string,
  group: NotificationGroup,
  isMuted: boolean,
): Promise<NotificationSettings> {
  return queryRow(
    database,
    sql`
    INSERT INTO notification_settings AS stored (user_id, muted_groups) VALUES (${userId}, ${isMuted ? [group] : []})
    ON CONFLICT (user_id) DO UPDATE
      SET muted_groups = array_remove(stored.muted_groups, ${group}) || excluded.muted_groups
    RETURNING muted_groups`,
  );
}
