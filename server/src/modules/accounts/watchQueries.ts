import type { PairingStatus, Watch } from '@tandian/contracts';
import sql from 'sql-template-tag';
import type { Actor } from '../../infrastructure/context';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';

interface NewPairing {
  tokenHash: string;
  codeHmac: string;
  name: string;
  expiresAt: Date;
}

export async function insertPairing(database: Database, pairing: NewPairing): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO watch_pairings (token_hash, code_hmac, name, expires_at)
    VALUES (${pairing.tokenHash}, ${pairing.codeHmac}, ${pairing.name}, ${pairing.expiresAt})`,
  );
}

export function selectPairing(database: Database, codeHmac: string, now: Date): Promise<{ name: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT name FROM watch_pairings WHERE code_hmac = ${codeHmac} AND expires_at > ${now}`,
  );
}

export function selectPairingStatus(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<{ status: PairingStatus }> {
  return queryRow(
    database,
    sql`
    SELECT CASE
      WHEN EXISTS (SELECT FROM watches WHERE token_hash = ${tokenHash}) THEN 'paired'
      WHEN EXISTS (SELECT FROM watch_pairings WHERE token_hash = ${tokenHash} AND expires_at > ${now}) THEN 'pending'
      ELSE 'expired' END AS status`,
  );
}

/** Deletes the pairing, so a code works once. The session lock serializes this with a sign-out. */
export function insertWatchFromPairing(
  database: Database,
  codeHmac: string,
  sessionId: string,
  now: Date,
): Promise<Watch | undefined> {
  return queryOptionalRow(
    database,
    sql`
    WITH pairing AS (DELETE FROM watch_pairings WHERE code_hmac = ${codeHmac} AND expires_at > ${now} RETURNING *),
      phone_session AS (SELECT id FROM sessions WHERE id = ${sessionId} FOR KEY SHARE)
    INSERT INTO watches (session_id, token_hash, name, created_at)
    SELECT phone_session.id, token_hash, name, ${now} FROM pairing, phone_session
    RETURNING id, name, created_at`,
  );
}

export async function deleteExpiredPairings(database: Database, now: Date): Promise<void> {
  await executeStatement(database, sql`DELETE FROM watch_pairings WHERE expires_at <= ${now}`);
}

export function selectWatches(database: Database, userId: string): Promise<Watch[]> {
  return queryRows(
    database,
    sql`
    SELECT watches.id, watches.name, watches.created_at FROM watches JOIN sessions ON sessions.id = session_id
    WHERE user_id = ${userId} ORDER BY watches.created_at, watches.id`,
  );
}

export function deleteWatch(database: Database, userId: string, watchId: string): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`
    DELETE FROM watches USING sessions
    WHERE watches.id = ${watchId} AND sessions.id = session_id AND user_id = ${userId} RETURNING watches.id`,
  );
}

export function selectWatchActor(database: Database, tokenHash: string): Promise<Actor | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT users.id, users.auth_subject, false AS is_admin, session_id
    FROM watches JOIN sessions ON sessions.id = session_id JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ${tokenHash}`,
  );
}
