import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';
import { type Database, queryRows } from '../../infrastructure/database';
import { publishPushEvents } from '../notifications/pushEvents';
import type { NewNotification } from '../notifications/queries';
import { createNotification } from '../notifications/service';

async function selectStaffUserIds(database: Database, merchantId: string): Promise<string[]> {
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

/** Makes every connected staff member's app refetch, without a notification. */
export async function refreshStaffScreens(client: PoolClient, merchantId: string): Promise<void> {
  const userIds = await selectStaffUserIds(client, merchantId);
  await publishPushEvents(
    client,
    userIds.map((userId) => ({ userId, message: { type: 'refresh' } })),
  );
}
