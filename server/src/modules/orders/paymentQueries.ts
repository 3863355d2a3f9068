import type { PaymentAttempt, PayMethod } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import type { OrderRow } from './orderTypeHandler';

export type PaymentAttemptRow = PaymentAttempt & { orderId: string; isAbandoned: boolean; expiresAt: string };

/** Returns the order's current attempt, which is created with `method` if there is none. */
export function upsertOpenAttempt(
  database: Database,
  order: OrderRow,
  method: PayMethod,
  now: Date,
): Promise<PaymentAttemptRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO payment_attempts (order_id, method, amount, currency, created_at, expires_at)
    VALUES (${order.id}, ${method}, ${order.total}, ${order.currency}, ${now}, ${order.expiresAt})
    ON CONFLICT (order_id) WHERE status = 'open' AND NOT is_abandoned DO UPDATE SET order_id = excluded.order_id
    RETURNING *`,
  );
}

export function selectAttempt(database: Database, tradeNumber: string): Promise<PaymentAttemptRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM payment_attempts WHERE trade_number = ${tradeNumber}`);
}

export function selectOrderAttempts(database: Database, orderId: string): Promise<PaymentAttemptRow[]> {
  return queryRows(database, sql`SELECT * FROM payment_attempts WHERE order_id = ${orderId} ORDER BY created_at`);
}

/** The attempt whose money bought a paid order. */
export function selectAcceptedAttempt(database: Database, order: OrderRow): Promise<PaymentAttemptRow> {
  return queryRow(
    database,
    sql`SELECT * FROM payment_attempts WHERE order_id = ${order.id} AND pay_ref = ${order.payRef}`,
  );
}

/** Abandons the order's current attempt unless it uses `keptMethod`. */
export function markAttemptAbandoned(
  database: Database,
  orderId: string,
  keptMethod?: PayMethod,
): Promise<PaymentAttemptRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE payment_attempts SET is_abandoned = true
    WHERE order_id = ${orderId} AND status = 'open' AND NOT is_abandoned AND method IS DISTINCT FROM ${keptMethod}
    RETURNING *`,
  );
}

/** An attempt is due on every run until its deadline. After that, the interval grows to one hour. */
export function claimDueAttempts(database: Database, now: Date): Promise<{ tradeNumber: string }[]> {
  return queryRows(
    database,
    sql`
    UPDATE payment_attempts SET next_query_at =
      ${now}::timestamptz + least((${now} - expires_at) / 4, interval '1 hour')
    WHERE status = 'open' AND next_query_at <= ${now} RETURNING trade_number`,
  );
}

/** Returns false when the payment was already recorded. */
export async function markAttemptPaid(database: Database, tradeNumber: string, payRef: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
    UPDATE payment_attempts SET status = 'paid', pay_ref = ${payRef}
    WHERE trade_number = ${tradeNumber} AND status <> 'paid'`,
  );
  return rowCount === 1;
}

export async function markAttemptClosed(database: Database, tradeNumber: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE payment_attempts SET status = 'closed' WHERE trade_number = ${tradeNumber} AND status = 'open'`,
  );
}
