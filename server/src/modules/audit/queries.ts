import sql from 'sql-template-tag';
import { type Database, executeStatement, toJsonb } from '../../infrastructure/database';

interface NewAuditRecord {
  actorUserId: string;
  /** A noun and a past participle, such as `review_rejected`. */
  action: string;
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
