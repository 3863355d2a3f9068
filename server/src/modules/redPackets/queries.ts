import {
  addMinutes,
  MAX_PAGE_SIZE,
  MINUTES_PER_DAY,
  type Page,
  type PageQuery,
  PAYMENT_CURRENCY,
  type RedPacket,
  type RedPacketStatus,
} from '@tandian/contracts';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Actor } from '../../infrastructure/context';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

function buildStatus(now: Date): Sql {
  return sql`CASE WHEN is_used THEN 'used' WHEN expires_at <= ${now} THEN 'expired' ELSE 'unused' END`;
}

function buildColumns(now: Date): Sql {
  return sql`red_packets.*, ${buildStatus(now)} AS status,
    (SELECT topic FROM campaigns WHERE id = campaign_id) AS campaign_topic`;
}

export function selectUserRedPackets(
  database: Database,
  userId: string,
  query: PageQuery & { status?: RedPacketStatus },
  now: Date,
): Promise<Page<RedPacket>> {
  const statusCondition = query.status ? sql`AND ${buildStatus(now)} = ${query.status}` : empty;
  return queryPage(
    database,
    sql`SELECT ${buildColumns(now)} FROM red_packets WHERE user_id = ${userId} ${statusCondition}`,
    query,
  );
}

/** Largest first, then soonest expiry. It includes packets that expired in the last day, so checkout can say so. */
export function selectUnusedRedPackets(database: Database, userId: string, now: Date): Promise<RedPacket[]> {
  return queryRows(
    database,
    sql`
    SELECT ${buildColumns(now)} FROM red_packets
    WHERE user_id = ${userId} AND NOT is_used AND expires_at > ${addMinutes(now, -MINUTES_PER_DAY)}
    ORDER BY amount DESC, expires_at LIMIT ${MAX_PAGE_SIZE}`,
  );
}

export function selectDrawnRedPacket(
  database: Database,
  campaignId: string,
  authSubject: string,
  now: Date,
): Promise<RedPacket | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT ${buildColumns(now)} FROM red_packets WHERE campaign_id = ${campaignId} AND auth_subject = ${authSubject}`,
  );
}

export function insertRedPacket(
  database: Database,
  owner: Actor,
  packet: Pick<RedPacket, 'campaignId' | 'amount' | 'minSpend'> & { expiresAt: Date },
  now: Date,
): Promise<RedPacket> {
  return queryRow(
    database,
    sql`
    INSERT INTO red_packets (campaign_id, auth_subject, user_id, amount, currency, min_spend, expires_at, created_at)
    VALUES (${packet.campaignId}, ${owner.authSubject}, ${owner.id}, ${packet.amount}, ${PAYMENT_CURRENCY},
      ${packet.minSpend}, ${packet.expiresAt}, ${now})
    RETURNING ${buildColumns(now)}`,
  );
}

export async function markRedPacketUsed(database: Database, redPacketId: string): Promise<void> {
  await executeStatement(database, sql`UPDATE red_packets SET is_used = true WHERE id = ${redPacketId}`);
}

/** The packet keeps its original expiry. */
export async function releaseRedPacket(database: Database, redPacketId: string): Promise<void> {
  await executeStatement(database, sql`UPDATE red_packets SET is_used = false WHERE id = ${redPacketId}`);
}
