import type { Promotions } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, executeStatement, queryRow } from '../../infrastructure/database';

/** One row of `Promotions`. `merchantId` is a value or a column. */
export function buildPromotionsSelection(merchantId: Sql | string): Sql {
  return sql`
    SELECT
      max(value) FILTER (WHERE kind = 'scan_discount_pct') AS scan_discount_basis_points,
      count(*) FILTER (WHERE kind = 'second_half_price') > 0 AS is_second_half_price,
      max(value) FILTER (WHERE kind = 'free_delivery') AS free_delivery_min_subtotal
    FROM promotions WHERE merchant_id = ${merchantId}`;
}

export function selectPromotions(database: Database, merchantId: string): Promise<Promotions> {
  return queryRow(database, buildPromotionsSelection(merchantId));
}

export async function replacePromotions(
  database: Database,
  merchantId: string,
  promotions: Promotions,
): Promise<Promotions> {
  await executeStatement(
    database,
    sql`
    WITH requested (kind, value) AS (
      VALUES
        ('scan_discount_pct', ${promotions.scanDiscountBasisPoints}::integer),
        ('second_half_price', ${promotions.isSecondHalfPrice ? 0 : null}),
        ('free_delivery', ${promotions.freeDeliveryMinSubtotal})
    ), deleted AS (
      DELETE FROM promotions
      WHERE merchant_id = ${merchantId} AND kind IN (SELECT kind FROM requested WHERE value IS NULL))
    INSERT INTO promotions (merchant_id, kind, value)
    SELECT ${merchantId}, kind, value FROM requested WHERE value IS NOT NULL
    ON CONFLICT (merchant_id, kind) DO UPDATE SET value = excluded.value`,
  );
  return promotions;
}
