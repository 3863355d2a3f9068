import type { PayMethod } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import type { OrderRow } from './orderTypeHandler';

export interface PaymentAttemptRow {
  tradeNumber: string;
  orderId: string;
  method: PayMethod;
  amount: number;
  currency: string;
  status: 'open' | 'paid' | 'closed';
  expiresAt: string;
}

/** Returns the order's open attempt for `method`, which is created if absent. */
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
    ON CONFLICT (order_id, method) WHERE status = 'open' DO UPDATE SET method = excluded.method
    RETURNING *`,
  );
}

export function selectAttempt(database: Database, tradeNumber: string): Promise<PaymentAttemptRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM payment_attempts WHERE trade_number = ${tradeNumber}`);
}

export function selectOpenAttempts(database: Database): Promise<PaymentAttemptRow[]> {
  return queryRows(database, sql`SELECT * FROM payment_attempts WHERE status = 'open'`);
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
