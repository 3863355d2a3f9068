import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';

// A deferred trigger applies each change of deal_purchases to deals.stock during COMMIT.

/** Adds `quantity` for each entry of `userIds`. Returns the largest quantity that any of them now holds. */
export async function addPurchasedQuantity(
  database: Database,
  dealId: string,
  userIds: string[],
  quantity: number,
): Promise<number> {
  const purchases = await queryRows<{ quantity: number }>(
    database,
    sql`
    INSERT INTO deal_purchases (deal_id, auth_subject, quantity)
    SELECT ${dealId}, auth_subject, count(*) * ${quantity}
    FROM unnest(${userIds}::uuid[]) AS buyers (id) JOIN users USING (id) GROUP BY auth_subject
    ON CONFLICT (deal_id, auth_subject) DO UPDATE SET quantity = deal_purchases.quantity + excluded.quantity
    RETURNING quantity`,
  );
  return Math.max(...purchases.map((purchase) => purchase.quantity));
}

export async function subtractPurchasedQuantity(
  database: Database,
  dealId: string,
  userId: string,
  quantity: number,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE deal_purchases SET quantity = quantity - ${quantity}
    WHERE deal_id = ${dealId} AND auth_subject = (SELECT auth_subject FROM users WHERE id = ${userId})`,
  );
}
