import { type ManagedUser, MAX_QUEUE_COUNT, type QueueCounts } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';

type UserRow = Omit<ManagedUser, 'phoneMasked'> & { phone: string };

const MAX_MATCH_COUNT = 20;

/** A deleted account has no phone number. */
const USER_SELECTION = sql`
  SELECT id, nickname, phone, is_admin, created_at,
    (SELECT id FROM suspensions WHERE suspensions.auth_subject = users.auth_subject) AS suspension_id
  FROM users WHERE phone IS NOT NULL`;

function buildCount(selection: Sql): Sql {
  return sql`(SELECT count(*) FROM (${selection} LIMIT ${MAX_QUEUE_COUNT}) waiting)`;
}

export function selectQueueCounts(database: Database): Promise<QueueCounts> {
  const moderationItems = sql`
    SELECT FROM reviews WHERE status = 'pending'
    UNION ALL SELECT FROM videos WHERE status = 'pending'
    UNION ALL SELECT FROM reports WHERE closed_at IS NULL`;
  return queryRow(
    database,
    sql`
    SELECT ${buildCount(moderationItems)} AS moderation,
      ${buildCount(sql`SELECT FROM merchant_claims WHERE status = 'pending'`)} AS claims,
      ${buildCount(sql`SELECT FROM refunds WHERE status = 'failed'`)} AS failed_refunds`,
  );
}

export function selectManagedUser(database: Database, userId: string): Promise<UserRow | undefined> {
  return queryOptionalRow(database, sql`${USER_SELECTION} AND id = ${userId}`);
}

export function selectMatchingUsers(
  database: Database,
  phone: string | null,
  nicknamePrefix: string,
): Promise<UserRow[]> {
  const nicknameKey = sql`lower(nickname) COLLATE "C"`;
  const condition = phone ? sql`phone = ${phone}` : sql`starts_with(${nicknameKey}, lower(${nicknamePrefix}))`;
  return queryRows(database, sql`${USER_SELECTION} AND ${condition} ORDER BY ${nicknameKey} LIMIT ${MAX_MATCH_COUNT}`);
}
