import { addMinutes, NEAR_AHEAD_COUNT, type QueueLine, type QueueTicket, tableTypeSchema } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRows } from '../../infrastructure/database';
import { buildMerchantReference } from '../merchants/queries';

export type TicketScope = 'ticket' | 'user' | 'merchant';

const SCOPE_COLUMNS: Record<TicketScope, Sql> = {
  ticket: sql`ticket.id`,
  user: sql`ticket.user_id`,
  merchant: sql`ticket.merchant_id`,
};
const RATE_CALL_COUNT = 10;
/** A longer interval between two calls is a break in service, and is left out of the rate. */
const MAX_CALL_INTERVAL = sql`interval '1 hour'`;
const ENDED_TICKET_VISIBLE_MINUTES = 60;

/** One row about today's latest calls in the line of `source`, which has `merchant_id` and `table_type`. */
function buildCallStatistics(source: Sql, now: Date): Sql {
  return sql`
    SELECT max(called_at) AS last_called_at, (array_agg(number ORDER BY called_at DESC))[1] AS last_called_number,
      avg(call_interval) FILTER (WHERE call_interval <= ${MAX_CALL_INTERVAL}) AS mean_interval
    FROM (
      SELECT number, called_at, called_at - lead(called_at) OVER (ORDER BY called_at DESC) AS call_interval
      FROM queue_tickets
      WHERE merchant_id = ${source}.merchant_id AND table_type = ${source}.table_type AND called_at >= (
        SELECT date_trunc('day', ${now}::timestamptz, time_zone)
        FROM merchants JOIN cities ON cities.id = city_id WHERE merchants.id = ${source}.merchant_id)
      ORDER BY called_at DESC LIMIT ${RATE_CALL_COUNT}) latest_calls`;
}

function buildWaitingCondition(source: Sql, now: Date): Sql {
  return sql`
    merchant_id = ${source}.merchant_id AND table_type = ${source}.table_type
    AND status = 'waiting' AND expires_at > ${now}`;
}

function buildWaitMinutes(aheadCount: Sql): Sql {
  return sql`ceil(extract(epoch FROM mean_interval) * (${aheadCount} + 1) / 60)`;
}

/** A live ticket past its deadline reads as ended, even before the minute task stores that. */
function selectTickets(database: Database, condition: Sql, now: Date): Promise<QueueTicket[]> {
  return queryRows(
    database,
    sql`
    SELECT id, merchant_id, user_id, table_type, party_size, number, initial_ahead_count, expires_at, created_at,
      ahead_count, last_called_number, ${buildMerchantReference(sql`ticket.merchant_id`)} AS merchant,
      CASE WHEN status = 'called' AND expires_at <= ${now} THEN 'skipped'
        WHEN status = 'waiting' AND expires_at <= ${now} THEN 'cancelled' ELSE status END AS status,
      CASE WHEN status = 'waiting' THEN ${buildWaitMinutes(sql`ahead_count`)} END AS estimated_wait_minutes,
      CASE WHEN ahead_count > ${NEAR_AHEAD_COUNT}
        THEN greatest(last_called_at, created_at) + mean_interval * (ahead_count - ${NEAR_AHEAD_COUNT})
      END AS estimated_near_at
    FROM queue_tickets ticket,
      LATERAL (${buildCallStatistics(sql`ticket`, now)}) calls,
      LATERAL (
        SELECT count(*) AS ahead_count FROM queue_tickets
        WHERE ${buildWaitingCondition(sql`ticket`, now)}
          AND ticket.status = 'waiting' AND sequence_number < ticket.sequence_number) ahead
    WHERE ${condition} ORDER BY created_at, sequence_number`,
  );
}

export async function selectTicket(database: Database, ticketId: string, now: Date): Promise<QueueTicket | undefined> {
  const [ticket] = await selectTickets(database, sql`id = ${ticketId}`, now);
  return ticket;
}

/** `id` identifies the entity that `scope` names. */
export function selectLiveTickets(
  database: Database,
  scope: TicketScope,
  id: string,
  now: Date,
): Promise<QueueTicket[]> {
  return selectTickets(
    database,
    sql`${SCOPE_COLUMNS[scope]} = ${id} AND status IN ('waiting', 'called') AND expires_at > ${now}`,
    now,
  );
}

/** The user's live and recently ended tickets, oldest first. */
export function selectRecentTickets(database: Database, userId: string, now: Date): Promise<QueueTicket[]> {
  return selectTickets(
    database,
    sql`user_id = ${userId} AND expires_at > ${addMinutes(now, -ENDED_TICKET_VISIBLE_MINUTES)}`,
    now,
  );
}

export function selectLines(database: Database, merchantId: string, now: Date): Promise<QueueLine[]> {
  return queryRows(
    database,
    sql`
    SELECT table_type, waiting_count, next_number, ${buildWaitMinutes(sql`waiting_count`)} AS estimated_wait_minutes
    FROM (
        SELECT ${merchantId}::uuid AS merchant_id, table_type, ordinality
        FROM unnest(${tableTypeSchema.options}::text[]) WITH ORDINALITY table_type) line,
      LATERAL (${buildCallStatistics(sql`line`, now)}) calls,
      LATERAL (
        SELECT count(*) AS waiting_count, (array_agg(number ORDER BY sequence_number))[1] AS next_number
        FROM queue_tickets WHERE ${buildWaitingCondition(sql`line`, now)}) waiting
    ORDER BY ordinality`,
  );
}

export async function selectIsQueueOpen(database: Database, merchantId: string): Promise<boolean> {
  const queue = await queryOptionalRow<{ isOpen: boolean }>(
    database,
    sql`SELECT is_open FROM queues WHERE merchant_id = ${merchantId}`,
  );
  return queue?.isOpen ?? false;
}

export function selectOverdueQueues(database: Database, now: Date): Promise<{ merchantId: string }[]> {
  return queryRows(
    database,
    sql`SELECT DISTINCT merchant_id FROM queue_tickets WHERE status IN ('waiting', 'called') AND expires_at <= ${now}`,
  );
}
