import sql from 'sql-template-tag';
import { type Database, executeStatement, prepareQuery, queryRow } from '../../infrastructure/database';

// A deferred trigger applies each change of deal_purchases to deals.stock during COMMIT.

/** Returns the quantity that the user now holds. */
export async function addPurchasedQuantity(
  database: Database,
  dealId: string,
  userId: string,
  quantity: number,
): Promise<number> {
  const row = await queryRow<{ quantity: number }>(
    database,
    prepareQuery('addPurchasedQuantity', sql`
    INSERT INTO deal_purchases (deal_id, auth_subject, quantity)
    SELECT ${dealId}, auth_subject, ${quantity} FROM users WHERE id = ${userId}
    ON CONFLICT (deal_id, auth_subject) DO UPDATE SET quantity = deal_purchases.quantity + excluded.quantity
    RETURNING quantity`),
  );
  return row.quantity;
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
