import type { Personalization } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRow } from '../../infrastructure/database';

export function selectPersonalization(database: Database, userId: string): Promise<Personalization> {
  return queryRow(
    database,
    sql`
    SELECT NOT EXISTS (SELECT FROM personalization_opt_outs WHERE user_id = ${userId}) AS is_enabled,
      (SELECT count(*) FROM recommendation_dismissals WHERE user_id = ${userId}) AS dismissal_count`,
  );
}

export async function updatePersonalization(database: Database, userId: string, isEnabled: boolean): Promise<void> {
  await executeStatement(
    database,
    isEnabled
      ? sql`DELETE FROM personalization_opt_outs WHERE user_id = ${userId}`
      : sql`INSERT INTO personalization_opt_outs (user_id) VALUES (${userId}) ON CONFLICT DO NOTHING`,
  );
}

export async function insertDismissal(database: Database, userId: string, merchantId: string): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO recommendation_dismissals (user_id, merchant_id) VALUES (${userId}, ${merchantId})
    ON CONFLICT DO NOTHING`,
  );
}

export async function deleteDismissals(database: Database, userId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM recommendation_dismissals WHERE user_id = ${userId}`);
}
