import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow } from '../../infrastructure/database';

/** Returns null when no cooldown is running. */
export async function selectCooldownEnd(
  database: Database,
  authSubject: string,
  subjectId: string,
  now: Date,
): Promise<string | null> {
  const row = await queryOptionalRow<{ endsAt: string }>(
    database,
    sql`
    SELECT ends_at FROM review_cooldowns
    WHERE auth_subject = ${authSubject} AND subject_id = ${subjectId} AND ends_at > ${now}`,
  );
  return row?.endsAt ?? null;
}

export async function upsertCooldown(
  database: Database,
  authSubject: string,
  subjectId: string,
  endsAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO review_cooldowns (auth_subject, subject_id, ends_at) VALUES (${authSubject}, ${subjectId}, ${endsAt})
    ON CONFLICT (auth_subject, subject_id) DO UPDATE SET ends_at = excluded.ends_at`,
  );
}
