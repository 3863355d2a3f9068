import type { NotificationKind, NotificationParams } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, toJsonb } from '../../infrastructure/database';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  params: NotificationParams;
  /** The app route that the notification opens. */
  link: string;
}

export async function insertNotification(
  database: Database,
  { userId, kind, params, link }: NewNotification,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO notifications (user_id, kind, params, link, created_at)
    VALUES (${userId}, ${kind}, ${toJsonb(params)}, ${link}, ${now})`,
  );
}
