import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';
import type { OrderRow } from './orderTypeHandler';

interface OrderUnitRow {
  unitIndex: number;
  paidAmount: number;
  status: 'open' | 'earned' | 'refunded';
}

export async function insertOrderUnits(database: Database, order: OrderRow, paidAmounts: number[]): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO order_units (order_id, merchant_id, unit_index, paid_amount)
    SELECT ${order.id}, ${order.merchantId}, position - 1, paid_amount
    FROM unnest(${paidAmounts}::integer[]) WITH ORDINALITY AS units (paid_amount, position)`,
  );
}

export function selectOrderUnits(database: Database, orderId: string): Promise<OrderUnitRow[]> {
  return queryRows(database, sql`SELECT * FROM order_units WHERE order_id = ${orderId} ORDER BY unit_index`);
}

export async function markUnitsEarned(
  database: Database,
  orderId: string,
  unitIndexes: number[],
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE order_units SET status = 'earned', settled_at = ${now}
    WHERE order_id = ${orderId} AND unit_index = ANY (${unitIndexes}) AND status = 'open'`,
  );
}
