import type { MerchantSummary, Page, PageQuery } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildSummaryColumns } from './queries';

export async function insertSave(database: Database, userId: string, merchantId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO merchant_saves (user_id, merchant_id, created_at) VALUES (${userId}, ${merchantId}, ${now})
    ON CONFLICT DO NOTHING`,
  );
}

export async function deleteSave(database: Database, userId: string, merchantId: string): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM merchant_saves WHERE user_id = ${userId} AND merchant_id = ${merchantId}`,
  );
}

export async function isMerchantSaved(database: Database, userId: string, merchantId: string): Promise<boolean> {
  const rows = await queryRows(
    database,
    sql`SELECT 1 FROM merchant_saves WHERE user_id = ${userId} AND merchant_id = ${merchantId}`,
  );
  return rows.length > 0;
}

export function selectSavedMerchants(
  database: Database,
  userId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<MerchantSummary & { createdAt: string }>> {
  return queryPage(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, null)}, merchant_saves.created_at
    FROM merchant_saves JOIN merchants ON merchants.id = merchant_id JOIN cities ON cities.id = city_id
    WHERE user_id = ${userId} AND merchants.status = 'active'`,
    page,
  );
}
