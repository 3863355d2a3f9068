import type { AuditAction, AuditRecord, Page, PageQuery } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

interface NewAuditRecord {
  actorUserId: string;
  action: AuditAction;
  subjectId: string;
  details?: object;
}

export async function insertAuditRecord(database: Database, record: NewAuditRecord, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO audit_records (actor_user_id, action, subject_id, details, created_at)
    VALUES (${record.actorUserId}, ${record.action}, ${record.subjectId}, ${toJsonb(record.details ?? {})}, ${now})`,
  );
}

export function selectAuditRecords(database: Database, page: PageQuery): Promise<Page<AuditRecord>> {
  return queryPage(
    database,
    sql`SELECT *, (SELECT nickname FROM users WHERE id = actor_user_id) AS actor_nickname FROM audit_records`,
    page,
  );
}
