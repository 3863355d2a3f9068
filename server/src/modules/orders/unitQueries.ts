import { allocateAmount } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';
import type { OrderRow } from './orderTypeHandler';

export interface OrderUnitRow {
  unitIndex: number;
  paidAmount: number;
  status: 'open' | 'earned' | 'refunded';
}

/** Allocates the buyer's payment and the red packet to the units, so that each sum is exact. */
export async function insertOrderUnits(database: Database, order: OrderRow): Promise<void> {
  const paidAmounts = allocateAmount(order.total, order.unitPrices);
  // The packet's remainder goes to the last units, which the payment's remainder did not reach.
  const packetAmounts = allocateAmount(order.redPacketAmount, order.unitPrices.toReversed()).reverse();
  await executeStatement(
    database,
    sql`
    INSERT INTO order_units (order_id, merchant_id, unit_index, paid_amount, packet_amount, paid_at)
    SELECT ${order.id}, ${order.merchantId}, position - 1, paid_amount, packet_amount, ${order.paidAt}
    FROM unnest(${paidAmounts}::integer[], ${packetAmounts}::integer[])
      WITH ORDINALITY AS units (paid_amount, packet_amount, position)`,
  );
}

export function selectOrderUnits(database: Database, orderId: string): Promise<OrderUnitRow[]> {
  return queryRows(database, sql`SELECT * FROM order_units WHERE order_id = ${orderId} ORDER BY unit_index`);
}

/** Returns the count of units that were open. */
export function markUnitsEarned(
  database: Database,
  orderId: string,
  unitIndexes: number[],
  now: Date,
): Promise<number> {
  return executeStatement(
    database,
    sql`
    UPDATE order_units SET status = 'earned', earned_at = ${now}
    WHERE order_id = ${orderId} AND unit_index = ANY (${unitIndexes}) AND status = 'open'`,
  );
}

/** Returns the units that were not already refunded. */
export function markUnitsRefunded(
  database: Database,
  orderId: string,
  unitIndexes: number[],
  now: Date,
): Promise<OrderUnitRow[]> {
  return queryRows(
    database,
    sql`
    UPDATE order_units SET status = 'refunded', refunded_at = ${now}
    WHERE order_id = ${orderId} AND unit_index = ANY (${unitIndexes}) AND status <> 'refunded' RETURNING *`,
  );
}
