import { type DeletionBlocker, MAX_PAGE_SIZE } from '@tandian/contracts';
import sql, { raw } from 'sql-template-tag';
import type { Actor } from '../../infrastructure/context';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';
import { ERASED_TABLES } from './userTables';

const DELETED_NICKNAME = '已注销 Deleted';
/** Keys and hashes that mean nothing to the user, and the id of the staff member who redeemed a voucher. */
const INTERNAL_COLUMNS = [
  'auth_subject',
  'idempotency_key',
  'request_hash',
  'delivered_session_ids',
  'redeemed_by_user_id',
];

export async function selectUserRecords(database: Database, table: string, userId: string): Promise<unknown[]> {
  const rows = await queryRows<{ record: unknown }>(
    database,
    sql`
    SELECT to_jsonb(owned) - ${INTERNAL_COLUMNS}::text[] AS record FROM ${raw(table)} owned
    WHERE ${table === 'users' ? sql`id` : sql`user_id`} = ${userId}`,
  );
  return rows.map((row) => row.record);
}

export function selectDeletionBlockers(database: Database, userId: string, now: Date): Promise<DeletionBlocker[]> {
  return queryRows(
    database,
    sql`
    SELECT 'order' AS kind, id, title FROM orders WHERE user_id = ${userId} AND status IN ('created', 'paid')
    UNION ALL
    SELECT 'merchant', id, name FROM merchant_staff JOIN merchants ON merchants.id = merchant_staff.merchant_id
    WHERE user_id = ${userId} AND role = 'owner' AND (
      EXISTS (SELECT FROM order_units WHERE merchant_id = merchants.id AND status = 'open')
      OR EXISTS (SELECT FROM orders WHERE merchant_id = merchants.id AND status = 'created')
      OR EXISTS (SELECT FROM queue_tickets WHERE merchant_id = merchants.id AND status IN ('waiting', 'called'))
      OR EXISTS (SELECT FROM bookings
        WHERE merchant_id = merchants.id AND status IN ('pending', 'confirmed') AND slot_start > ${now}))
    LIMIT ${MAX_PAGE_SIZE}`,
  );
}

/** In merchant order, so that concurrent deletions lock the merchants in the same order. */
export function selectUserReviewIds(database: Database, userId: string): Promise<{ id: string }[]> {
  return queryRows(database, sql`SELECT id FROM reviews WHERE user_id = ${userId} ORDER BY merchant_id, product_id`);
}

/** Releases the media of the user's own content, and deletes the reports that quote it. */
export async function detachUserContent(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`
    WITH content AS (
      SELECT ${userId}::uuid
      UNION ALL SELECT id FROM reviews WHERE user_id = ${userId}
      UNION ALL SELECT id FROM review_replies WHERE user_id = ${userId}
      UNION ALL SELECT id FROM videos WHERE user_id = ${userId}
      UNION ALL SELECT id FROM merchant_claims WHERE user_id = ${userId}
    ), deleted_reports AS (DELETE FROM reports WHERE subject_id IN (TABLE content))
    UPDATE media SET entity_id = NULL, visibility = 'private' WHERE entity_id IN (TABLE content)`,
  );
}

/** The user's merchants keep their profiles, and can be claimed again. */
export async function unclaimMerchants(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`
    WITH owned AS (SELECT merchant_id FROM merchant_staff WHERE user_id = ${userId} AND role = 'owner'),
      deleted_staff AS (DELETE FROM merchant_staff WHERE merchant_id IN (TABLE owned)),
      deleted_invitations AS (DELETE FROM staff_invitations WHERE merchant_id IN (TABLE owned))
    UPDATE merchants SET owner_user_id = NULL, services = '{}' WHERE id IN (TABLE owned)`,
  );
}

/** `auth_subject` stays, so that signing up again resets no limit. */
export async function anonymizeUser(database: Database, { id, authSubject }: Actor): Promise<void> {
  const statements = [
    ...ERASED_TABLES.map((table) => sql`DELETE FROM ${raw(table)} WHERE user_id = ${id}`),
    sql`DELETE FROM user_blocks WHERE blocked_user_id = ${id}`,
    sql`DELETE FROM staff_invitations WHERE auth_subject = ${authSubject}`,
    sql`UPDATE bookings SET note = '', patient = NULL WHERE user_id = ${id}`,
    sql`UPDATE users SET phone = NULL, nickname = ${DELETED_NICKNAME}, avatar_media_id = NULL, city_id = NULL,
      is_admin = false WHERE id = ${id}`,
  ];
  for (const statement of statements) {
    await executeStatement(database, statement);
  }
}
