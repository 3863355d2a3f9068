import type { BlockedUser, Page, PageQuery } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, executeStatement } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

/** A condition that is true when the viewer has blocked the user in `authorColumn`. `viewerId` is null for a guest. */
export function buildBlockCondition(viewerId: string | null, authorColumn: Sql): Sql {
  return viewerId === null
    ? sql`false`
    : sql`(${authorColumn} IN (SELECT blocked_user_id FROM user_blocks WHERE user_blocks.user_id = ${viewerId}))`;
}

/** Returns false when `blockedUserId` is not the id of another user. */
export async function upsertBlock(
  database: Database,
  userId: string,
  blockedUserId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
    INSERT INTO user_blocks (user_id, blocked_user_id, created_at)
    SELECT ${userId}, id, ${now} FROM users WHERE id = ${blockedUserId} AND id <> ${userId}
    ON CONFLICT (user_id, blocked_user_id) DO UPDATE SET created_at = excluded.created_at`,
  );
  return rowCount === 1;
}

export async function deleteBlock(database: Database, userId: string, blockedUserId: string): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM user_blocks WHERE user_id = ${userId} AND blocked_user_id = ${blockedUserId}`,
  );
}

export function selectBlockedUsers(database: Database, userId: string, page: PageQuery): Promise<Page<BlockedUser>> {
  return queryPage(
    database,
    sql`
    SELECT users.id, nickname, user_blocks.created_at FROM user_blocks JOIN users ON users.id = blocked_user_id
    WHERE user_id = ${userId}`,
    page,
  );
}
