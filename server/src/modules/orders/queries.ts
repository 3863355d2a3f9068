import type { OrderStatus, Page, PageQuery, PayMethod } from '@tandian/contracts';
import sql, { empty } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';
import type { OrderRow } from './orderTypeHandler';

export const ORDER_COLUMNS = sql`orders.*, ${buildMerchantReference(sql`orders.merchant_id`)} AS merchant`;

export function selectOrder(database: Database, orderId: string): Promise<OrderRow | undefined> {
  return queryOptionalRow(database, sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${orderId}`);
}

/** Every change to an order, its attempts, units or vouchers takes this lock first. */
export function lockOrder(database: Database, orderId: string): Promise<OrderRow> {
  return queryRow(database, sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${orderId} FOR NO KEY UPDATE`);
}

export function selectUserOrders(
  database: Database,
  userId: string,
  query: PageQuery & { status?: OrderStatus },
): Promise<Page<OrderRow>> {
  const statusCondition = query.status ? sql`AND status = ${query.status}` : empty;
  return queryPage(
    database,
    sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = ${userId} ${statusCondition}`,
    query,
  );
}

export function selectOrdersByPhone(database: Database, phone: string, page: PageQuery): Promise<Page<OrderRow>> {
  return queryPage(
    database,
    sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = (SELECT id FROM users WHERE phone = ${phone})`,
    page,
  );
}

/** Matches `orderId`, and every order with an attempt whose payRef or trade number is `reference`. */
export function selectOrdersByReference(
  database: Database,
  orderId: string | undefined,
  reference: string,
  page: PageQuery,
): Promise<Page<OrderRow>> {
  return queryPage(
    database,
    sql`
    SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ANY (${orderId}::uuid || ARRAY(
      SELECT order_id FROM payment_attempts WHERE pay_ref = ${reference} OR trade_number = ${reference}))`,
    page,
  );
}

export function selectOverdueOrders(database: Database, now: Date): Promise<{ orderId: string }[]> {
  return queryRows(database, sql`SELECT id AS order_id FROM orders WHERE status = 'created' AND expires_at <= ${now}`);
}

export function markOrderPaid(
  database: Database,
  orderId: string,
  payment: { method: PayMethod; payRef: string },
  now: Date,
): Promise<OrderRow> {
  return queryRow(
    database,
    sql`
    UPDATE orders SET status = 'paid', pay_method = ${payment.method}, pay_ref = ${payment.payRef}, paid_at = ${now}
    WHERE id = ${orderId} RETURNING ${ORDER_COLUMNS}`,
  );
}

export async function markOrderClosed(
  database: Database,
  orderId: string,
  status: 'cancelled' | 'refunded' | 'completed',
  now: Date,
): Promise<void> {
  await executeStatement(database, sql`UPDATE orders SET status = ${status}, closed_at = ${now} WHERE id = ${orderId}`);
}
