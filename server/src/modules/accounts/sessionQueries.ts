import sql from 'sql-template-tag';
import type { Actor } from '../../infrastructure/context';
import {
  type Database,
  executeStatement,
  prepareQuery,
  queryOptionalRow,
  queryRow,
} from '../../infrastructure/database';

export type ActorRow = Actor & { isSuspended: boolean };

interface SessionRow {
  id: string;
  userId: string;
}

interface TokenPairRow {
  sessionId: string;
  accessHash: string;
  refreshHash: string;
  predecessorHash: string | null;
  accessExpiresAt: Date;
  refreshExpiresAt: Date;
}

export function insertSession(database: Database, userId: string, now: Date): Promise<SessionRow> {
  return queryRow(database, sql`INSERT INTO sessions (user_id, created_at) VALUES (${userId}, ${now}) RETURNING *`);
}

export async function insertTokenPair(database: Database, pair: TokenPairRow): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO session_tokens
      (session_id, access_hash, refresh_hash, predecessor_hash, access_expires_at, refresh_expires_at)
    VALUES (${pair.sessionId}, ${pair.accessHash}, ${pair.refreshHash}, ${pair.predecessorHash},
      ${pair.accessExpiresAt}, ${pair.refreshExpiresAt})`,
  );
}

export function selectActor(database: Database, accessHash: string, now: Date): Promise<ActorRow | undefined> {
  return queryOptionalRow(
    database,
    prepareQuery(
      'selectActor',
      sql`
    SELECT users.id, users.auth_subject, users.is_admin, session_id,
      EXISTS (SELECT FROM suspensions WHERE auth_subject = users.auth_subject) AS is_suspended
    FROM session_tokens JOIN sessions ON sessions.id = session_id JOIN users ON users.id = sessions.user_id
    WHERE access_hash = ${accessHash} AND access_expires_at > ${now}`,
    ),
  );
}

export function lockSession(database: Database, refreshHash: string, now: Date): Promise<SessionRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT sessions.* FROM session_tokens JOIN sessions ON sessions.id = session_id
    WHERE refresh_hash = ${refreshHash} AND refresh_expires_at > ${now} FOR NO KEY UPDATE OF sessions`,
  );
}

/** Keeps the token in use and its successors. */
export async function deleteSupersededTokens(
  database: Database,
  sessionId: string,
  refreshHash: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    DELETE FROM session_tokens WHERE session_id = ${sessionId}
      AND refresh_hash <> ${refreshHash} AND predecessor_hash IS DISTINCT FROM ${refreshHash}`,
  );
}

export async function deleteSession(database: Database, refreshHash: string): Promise<void> {
  await executeStatement(
    database,
    sql`
    DELETE FROM sessions WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_hash = ${refreshHash})`,
  );
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
    DELETE FROM sessions
    WHERE id IN (SELECT session_id FROM session_tokens WHERE refresh_expires_at <= ${now})
      AND NOT EXISTS (SELECT FROM session_tokens WHERE session_id = sessions.id AND refresh_expires_at > ${now})`,
  );
}
