import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';

export async function markMerchantClosed(database: Database, merchantId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE merchants SET status = 'closed', services = '{}', closed_at = ${now} WHERE id = ${merchantId}`,
  );
}

/** The unpaid and unfulfilled orders of merchants that closed after `closedAfter`. */
export function selectUnsettledOrders(database: Database, closedAfter: Date): Promise<{ orderId: string }[]> {
  return queryRows(
    database,
    sql`
    WITH closed AS (SELECT id FROM merchants WHERE closed_at > ${closedAfter})
    SELECT id AS order_id FROM orders WHERE status = 'created' AND merchant_id IN (TABLE closed)
    UNION
    SELECT order_id FROM order_units WHERE status = 'open' AND merchant_id IN (TABLE closed)`,
  );
}
