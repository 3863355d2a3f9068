import type { Page, PageQuery, RejectionReason, Suspension } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, queryOptionalRow } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

/** Returns undefined when the user is already suspended. */
export function insertSuspension(
  database: Database,
  userId: string,
  reason: RejectionReason,
  now: Date,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`
    INSERT INTO suspensions (auth_subject, user_id, reason, created_at)
    SELECT auth_subject, id, ${reason}, ${now} FROM users WHERE id = ${userId} AND auth_subject IS NOT NULL
    ON CONFLICT (auth_subject) DO NOTHING RETURNING id`,
  );
}

export function deleteSuspension(database: Database, suspensionId: string): Promise<{ id: string } | undefined> {
  return queryOptionalRow(database, sql`DELETE FROM suspensions WHERE id = ${suspensionId} RETURNING id`);
}

export function selectSuspensions(database: Database, page: PageQuery): Promise<Page<Suspension>> {
  return queryPage(
    database,
    sql`SELECT suspensions.*, nickname FROM suspensions JOIN users ON users.id = user_id`,
    page,
  );
}
