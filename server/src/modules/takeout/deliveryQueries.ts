import type { Order, Page, PageQuery, TakeoutOrder, TakeoutStage, TakeoutStatus } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

export type TakeoutOrderRow = TakeoutOrder & { merchantId: string; userId: string };

const SELECTION = sql`
  SELECT takeout_orders.*, user_id, items, details -> 'lines' AS lines, details -> 'recipient' AS recipient,
    details ->> 'deliveryAt' IS NOT NULL AS is_scheduled
  FROM takeout_orders JOIN orders USING (id)`;

export function selectTakeoutOrder(database: Database, orderId: string): Promise<TakeoutOrderRow | undefined> {
  return queryOptionalRow(database, sql`${SELECTION} WHERE id = ${orderId}`);
}

export function selectMerchantTakeoutOrders(
  database: Database,
  merchantId: string,
  stage: TakeoutStage,
  page: PageQuery,
): Promise<Page<TakeoutOrder>> {
  return queryPage(
    database,
    sql`${SELECTION} WHERE takeout_orders.merchant_id = ${merchantId} AND stage = ${stage}`,
    page,
    stage === 'finished' ? 'newest' : 'oldest',
  );
}

export function selectUnansweredOrders(database: Database, now: Date): Promise<{ orderId: string }[]> {
  return queryRows(
    database,
    sql`SELECT id AS order_id FROM takeout_orders WHERE status = 'pending' AND accept_deadline <= ${now}`,
  );
}

export async function insertTakeoutOrder(
  database: Database,
  order: Order,
  { dueAt, acceptDeadline }: { dueAt: Date; acceptDeadline: Date },
  now: Date,
): Promise<void> {
  const events = toJsonb([{ status: 'pending', time: now }]);
  await executeStatement(
    database,
    sql`
    INSERT INTO takeout_orders (id, merchant_id, events, due_at, accept_deadline, created_at)
    VALUES (${order.id}, ${order.merchantId}, ${events}, ${dueAt}, ${acceptDeadline}, ${now})`,
  );
}

/** Does nothing when the current status is final. */
export async function updateTakeoutStatus(
  database: Database,
  orderId: string,
  status: TakeoutStatus,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE takeout_orders SET status = ${status}, events = events || ${toJsonb([{ status, time: now }])}
    WHERE id = ${orderId} AND stage <> 'finished'`,
  );
}
