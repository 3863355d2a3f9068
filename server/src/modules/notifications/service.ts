import type { PoolClient } from 'pg';
import { insertNotification, type NewNotification } from './queries';

/** Call it in the transaction that causes the notification, so that a rollback leaves none. */
export async function createNotification(client: PoolClient, notification: NewNotification, now: Date): Promise<void> {
  await insertNotification(client, notification, now);
}
