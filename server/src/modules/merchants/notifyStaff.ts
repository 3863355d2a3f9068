import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';
import { type Database, queryRows } from '../../infrastructure/database';
import type { NewNotification } from '../notifications/queries';
import { createNotification } from '../notifications/service';

export async function selectStaffUserIds(database: Database, merchantId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    sql`SELECT user_id FROM merchant_staff WHERE merchant_id = ${merchantId}`,
  );
  return rows.map((row) => row.userId);
}

/** Creates the notification for the owner and for every staff member. */
export async function notifyStaff(
  client: PoolClient,
  merchantId: string,
  notification: Omit<NewNotification, 'userId'>,
  now: Date,
): Promise<void> {
  for (const userId of await selectStaffUserIds(client, merchantId)) {
    await createNotification(client, { ...notification, userId }, now);
  }
}
