import type { ProfileUpdate, User } from '@tandian/contracts';
import sql from 'sql-template-tag';
import {
  type Database,
  executeStatement,
  prepareQuery,
  queryOptionalRow,
  queryRow,
} from '../../infrastructure/database';

type UserRow = Omit<User, 'avatarUrl' | 'phoneMasked'> & { phone: string };

export function selectUser(database: Database, userId: string): Promise<UserRow> {
  return queryRow(
    database,
    sql`
    SELECT *, CASE
      WHEN is_admin THEN 'admin'
      WHEN EXISTS (SELECT FROM merchant_staff WHERE user_id = users.id) THEN 'merchant_staff'
      ELSE 'consumer' END AS role
    FROM users WHERE id = ${userId}`,
  );
}

/** Returns the id of the user with this phone number. An existing user keeps their nickname. */
export async function upsertUser(
  database: Database,
  user: { phone: string; authSubject: string | null; nickname: string },
  now: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    sql`
    INSERT INTO users (phone, auth_subject, nickname, created_at)
    VALUES (${user.phone}, ${user.authSubject}, ${user.nickname}, ${now})
    ON CONFLICT (phone) DO UPDATE SET auth_subject = coalesce(users.auth_subject, excluded.auth_subject)
    RETURNING id`,
  );
  return id;
}

export async function markUserAdmin(database: Database, userId: string): Promise<void> {
  await executeStatement(database, sql`UPDATE users SET is_admin = true WHERE id = ${userId}`);
}

export async function updateUser(database: Database, userId: string, update: ProfileUpdate): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE users SET
      nickname = coalesce(${update.nickname}, nickname),
      avatar_media_id = ${update.avatarMediaId === undefined ? sql`avatar_media_id` : update.avatarMediaId},
      city_id = coalesce(${update.cityId}, city_id),
      locale = coalesce(${update.locale}, locale)
    WHERE id = ${userId}`,
  );
}

/** Serializes the transactions that check a limit for each user. */
export async function lockUser(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    prepareQuery('lockUser', sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`),
  );
}

export async function selectUserIdByPhone(database: Database, phone: string): Promise<string | undefined> {
  const user = await queryOptionalRow<{ id: string }>(database, sql`SELECT id FROM users WHERE phone = ${phone}`);
  return user?.id;
}
