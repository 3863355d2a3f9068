import type { Page, Voucher, VoucherQuery } from '@tandian/contracts';
import sql, { bulk, empty, type Sql } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';
import type { OrderRow } from '../orders/orderTypeHandler';

export type VoucherContent = Pick<
  Voucher,
  'dealId' | 'title' | 'subtitle' | 'refundDeadline' | 'terms' | 'validFrom' | 'validTo' | 'expiresAt'
>;

/** A voucher reads as expired from its deadline, before the periodic task stores that status. */
function buildStatus(now: Date): Sql {
  return sql`CASE WHEN vouchers.status = 'unused' AND vouchers.expires_at <= ${now}
    THEN 'expired' ELSE vouchers.status END`;
}

function buildSelection(now: Date): Sql {
  return sql`
    SELECT vouchers.id, order_id, unit_index, deal_id, code, vouchers.title, terms, valid_from, valid_to,
      vouchers.expires_at, used_at, vouchers.created_at, ${buildStatus(now)} AS status, paid_amount, currency,
      subtitle, refund_deadline,
      (SELECT status FROM refunds
        WHERE refunds.order_id = vouchers.order_id AND vouchers.unit_index = ANY (unit_indexes)) AS refund_status,
      cardinality(unit_prices) AS unit_count, ${buildMerchantReference(sql`vouchers.merchant_id`)} AS merchant
    FROM vouchers JOIN order_units USING (order_id, unit_index) JOIN orders ON orders.id = order_id`;
}

export function selectUserVouchers(
  database: Database,
  userId: string,
  query: VoucherQuery,
  now: Date,
): Promise<Page<Voucher>> {
  return queryPage(
    database,
    sql`
    ${buildSelection(now)} WHERE vouchers.user_id = ${userId}
    ${query.status ? sql`AND ${buildStatus(now)} = ${query.status}` : empty}
    ${query.orderId ? sql`AND order_id = ${query.orderId}` : empty}`,
    query,
  );
}

export function selectUserVoucher(
  database: Database,
  userId: string,
  voucherId: string,
  now: Date,
): Promise<Voucher | undefined> {
  return queryOptionalRow(
    database,
    sql`${buildSelection(now)} WHERE vouchers.id = ${voucherId} AND vouchers.user_id = ${userId}`,
  );
}

export function selectVoucherByCode(
  database: Database,
  merchantId: string,
  code: string,
  now: Date,
): Promise<Voucher | undefined> {
  return queryOptionalRow(
    database,
    sql`${buildSelection(now)} WHERE code = ${code} AND vouchers.merchant_id = ${merchantId}`,
  );
}

export function selectUnitVouchers(
  database: Database,
  orderId: string,
  unitIndexes: number[],
  now: Date,
): Promise<Voucher[]> {
  return queryRows(
    database,
    sql`${buildSelection(now)} WHERE order_id = ${orderId} AND unit_index = ANY (${unitIndexes})`,
  );
}

export async function insertVouchers(
  database: Database,
  order: OrderRow,
  vouchers: (VoucherContent & { code: string })[],
  now: Date,
): Promise<void> {
  const rows = vouchers.map((voucher, unitIndex) => [
    order.id,
    unitIndex,
    order.userId,
    order.merchantId,
    voucher.dealId,
    voucher.code,
    voucher.title,
    voucher.terms,
    voucher.validFrom,
    voucher.validTo,
    voucher.expiresAt,
    voucher.subtitle,
    voucher.refundDeadline,
    now,
  ]);
  await executeStatement(
    database,
    sql`
    INSERT INTO vouchers (order_id, unit_index, user_id, merchant_id, deal_id, code, title, terms, valid_from,
      valid_to, expires_at, subtitle, refund_deadline, created_at)
    VALUES ${bulk(rows)}`,
  );
}

export async function markVoucherUsed(
  database: Database,
  voucherId: string,
  staffUserId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE vouchers SET status = 'used', used_at = ${now}, redeemed_by_user_id = ${staffUserId}
    WHERE id = ${voucherId}`,
  );
}

/** A voucher that has expired stays under that status. */
export async function markVouchersRevoked(
  database: Database,
  orderId: string,
  unitIndexes: number[],
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE vouchers SET status = CASE WHEN expires_at <= ${now} THEN 'expired' ELSE 'refunded' END
    WHERE order_id = ${orderId} AND unit_index = ANY (${unitIndexes}) AND status = 'unused'`,
  );
}

export function selectOrdersWithOverdueVouchers(database: Database, now: Date): Promise<{ orderId: string }[]> {
  return queryRows(
    database,
    sql`SELECT DISTINCT order_id FROM vouchers WHERE status = 'unused' AND expires_at <= ${now}`,
  );
}

export function markVouchersExpired(
  database: Database,
  orderId: string,
  now: Date,
): Promise<Pick<Voucher, 'unitIndex' | 'dealId'>[]> {
  return queryRows(
    database,
    sql`
    UPDATE vouchers SET status = 'expired' WHERE order_id = ${orderId} AND status = 'unused' AND expires_at <= ${now}
    RETURNING unit_index, deal_id`,
  );
}
