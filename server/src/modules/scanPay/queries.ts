import type { Page, PageQuery, Receipt } from '@tandian/contracts';
import sql, { empty } from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRow } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { ORDER_COLUMNS } from '../orders/queries';

/** Returns the merchant's code. `newCode` is stored only if it has none, so a printed code keeps working. */
export function upsertPayCode(database: Database, merchantId: string, newCode: string): Promise<{ code: string }> {
  return queryRow(
    database,
    sql`
    INSERT INTO pay_codes (merchant_id, code) VALUES (${merchantId}, ${newCode})
    ON CONFLICT (merchant_id) DO UPDATE SET code = pay_codes.code RETURNING code`,
  );
}

export function selectPayCode(database: Database, code: string): Promise<{ merchantId: string } | undefined> {
  return queryOptionalRow(database, sql`SELECT merchant_id FROM pay_codes WHERE code = ${code}`);
}

export function selectReceipts(
  database: Database,
  merchantId: string,
  createdAfter: Date | null,
  page: PageQuery,
): Promise<Page<Receipt>> {
  return queryPage(
    database,
    sql`
    SELECT ${ORDER_COLUMNS} FROM orders WHERE merchant_id = ${merchantId} AND type = 'scan_pay' AND paid_at IS NOT NULL
    ${createdAfter ? sql`AND created_at > ${createdAfter}` : empty}`,
    page,
  );
}
