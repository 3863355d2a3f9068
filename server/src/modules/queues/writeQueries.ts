import { addMinutes, CALLED_TICKET_MINUTES, getTableType, type TableType } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';
import { executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';

/** A ticket left over at closing time must not count as a party ahead on the next day. */
const WAITING_TICKET_MINUTES = 8 * 60;

export interface NewTicket {
  merchantId: string;
  /** Null for a walk-in. */
  userId: string | null;
  partySize: number;
}

/** Every other function in this file requires this lock. */
export async function lockQueue(client: PoolClient, merchantId: string): Promise<void> {
  await executeStatement(client, sql`SELECT FROM queues WHERE merchant_id = ${merchantId} FOR NO KEY UPDATE`);
}

/** Opening a closed queue starts a new session, unless live tickets still hold numbers of the current one. */
export async function upsertQueue(client: PoolClient, merchantId: string, isOpen: boolean): Promise<void> {
  await executeStatement(
    client,
    sql`
    INSERT INTO queues (merchant_id, is_open) VALUES (${merchantId}, ${isOpen})
    ON CONFLICT (merchant_id) DO UPDATE SET is_open = excluded.is_open, session_number = CASE
      WHEN excluded.is_open AND NOT queues.is_open AND NOT EXISTS (
        SELECT FROM queue_tickets WHERE merchant_id = ${merchantId} AND status IN ('waiting', 'called'))
      THEN queues.session_number + 1 ELSE queues.session_number END`,
  );
}

export function insertTicket(
  client: PoolClient,
  { merchantId, userId, partySize }: NewTicket,
  now: Date,
): Promise<{ id: string }> {
  const tableType = getTableType(partySize);
  return queryRow(
    client,
    sql`
    INSERT INTO queue_tickets (merchant_id, session_number, table_type, sequence_number, initial_ahead_count, user_id,
      party_size, expires_at, created_at)
    SELECT merchant_id, session_number, ${tableType}, last_sequence_number + 1, waiting_count, ${userId}, ${partySize},
      ${addMinutes(now, WAITING_TICKET_MINUTES)}, ${now}
    FROM queues, LATERAL (
      SELECT coalesce(max(sequence_number), 0) AS last_sequence_number,
        count(*) FILTER (WHERE status = 'waiting') AS waiting_count
      FROM queue_tickets
      WHERE merchant_id = queues.merchant_id AND session_number = queues.session_number
        AND table_type = ${tableType}) line
    WHERE merchant_id = ${merchantId} RETURNING id`,
  );
}

export function markNextTicketCalled(
  client: PoolClient,
  merchantId: string,
  tableType: TableType,
  now: Date,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    client,
    sql`
    UPDATE queue_tickets
    SET status = 'called', called_at = ${now}, expires_at = ${addMinutes(now, CALLED_TICKET_MINUTES)}
    WHERE id = (
      SELECT id FROM queue_tickets WHERE merchant_id = ${merchantId} AND table_type = ${tableType}
        AND status = 'waiting' ORDER BY sequence_number LIMIT 1)
    RETURNING id`,
  );
}

/** Returns false when the ticket has already ended. */
export async function markTicketEnded(
  client: PoolClient,
  ticketId: string,
  status: 'seated' | 'skipped' | 'cancelled',
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    sql`
    UPDATE queue_tickets SET status = ${status}, expires_at = ${now}
    WHERE id = ${ticketId} AND status IN ('waiting', 'called')`,
  );
  return rowCount > 0;
}

export function markOverdueTicketsEnded(client: PoolClient, merchantId: string, now: Date): Promise<{ id: string }[]> {
  return queryRows(
    client,
    sql`
    UPDATE queue_tickets SET status = CASE status WHEN 'called' THEN 'skipped' ELSE 'cancelled' END
    WHERE merchant_id = ${merchantId} AND status IN ('waiting', 'called') AND expires_at <= ${now} RETURNING id`,
  );
}

/** Returns the ids that were not marked before. */
export async function markNearNotified(client: PoolClient, ticketIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    sql`
    UPDATE queue_tickets SET is_near_notified = true WHERE id = ANY (${ticketIds}) AND NOT is_near_notified
    RETURNING id`,
  );
  return rows.map((row) => row.id);
}
