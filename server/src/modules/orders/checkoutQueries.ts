import type { OrderAmounts } from '@tandian/contracts';
import sql from 'sql-template-tag';
import {
  type Database,
  executeStatement,
  prepareQuery,
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonb,
} from '../../infrastructure/database';
import type { OrderDraft, OrderRow } from './orderTypeHandler';
import { ORDER_COLUMNS } from './queries';

type NewOrder = OrderDraft & OrderAmounts & Pick<OrderRow, 'type' | 'requestHash'> & { expiresAt: Date };

/** Serializes each buyer's retries, red packets and unpaid-order count. The order of locking prevents deadlock. */
export async function lockBuyers(database: Database, userIds: string[]): Promise<void> {
  await executeStatement(database, sql`SELECT FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Inserts a copy of `order` for each buyer, and returns the copies in the order of `buyers`. */
export function insertOrders(
  database: Database,
  order: NewOrder,
  buyers: { userId: string; idempotencyKey: string }[],
  now: Date,
): Promise<OrderRow[]> {
  const userIds = buyers.map((buyer) => buyer.userId);
  const idempotencyKeys = buyers.map((buyer) => buyer.idempotencyKey);
  const statement = sql`
    WITH buyers AS (
      SELECT * FROM unnest(${userIds}::uuid[], ${idempotencyKeys}::text[])
        WITH ORDINALITY AS buyers (user_id, idempotency_key, position)
    ), inserted AS (
      INSERT INTO orders (user_id, idempotency_key, merchant_id, type, title, items, details, unit_prices, currency,
        subtotal, delivery_fee, discount, red_packet_id, red_packet_amount, total, request_hash, created_at, expires_at)
      SELECT user_id, idempotency_key, ${order.merchantId}, ${order.type}, ${order.title}, ${toJsonb(order.items)},
        ${toJsonb(order.details)}, ${order.unitPrices}, ${order.currency}, ${order.subtotal}, ${order.deliveryFee},
        ${order.discount}, ${order.redPacketId}, ${order.redPacketAmount}, ${order.total}, ${order.requestHash},
        ${now}, ${order.expiresAt}
      FROM buyers RETURNING *)
    SELECT ${ORDER_COLUMNS} FROM inserted orders JOIN buyers USING (user_id, idempotency_key) ORDER BY position`;
  return queryRows(database, prepareQuery('insertOrders', statement));
}

/** The largest count, for any one of these users, of unpaid orders created after `since`. */
export async function selectMaxUnpaidCount(database: Database, userIds: string[], since: Date): Promise<number> {
  const { maxCount } = await queryRow<{ maxCount: number }>(
    database,
    sql`
    SELECT max((SELECT count(*) FILTER (WHERE status = 'created') FROM orders
      WHERE user_id = buyer_id AND created_at > ${since})) AS max_count
    FROM unnest(${userIds}::uuid[]) AS buyer_id`,
  );
  return maxCount;
}

export function selectOrderByIdempotencyKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<OrderRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = ${userId} AND idempotency_key = ${idempotencyKey}`,
  );
}
