import type { Page, PageQuery, Report, ReportInput } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';

/** `displayedId` is the subject's id, or for a reply the id of its review. */
type ReportRow = Omit<Report, 'review' | 'video'> & { displayedId: string };

/** A user has one open report for each subject. Reporting again replaces its reason and note. */
export async function upsertReport(
  database: Database,
  report: ReportInput & { userId: string; merchantId: string | null; reportedText: string },
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO reports (user_id, merchant_id, subject_type, subject_id, reported_text, reason, note, created_at)
    VALUES (${report.userId}, ${report.merchantId}, ${report.subjectType}, ${report.subjectId}, ${report.reportedText},
      ${report.reason}, ${report.note}, ${now})
    ON CONFLICT (subject_id, user_id) WHERE closed_at IS NULL
    DO UPDATE SET reason = excluded.reason, note = excluded.note`,
  );
}

export function selectOpenReports(database: Database, page: PageQuery): Promise<Page<ReportRow>> {
  return queryPage(
    database,
    sql`
    SELECT reports.*, ${buildMerchantReference(sql`reports.merchant_id`)} AS merchant,
      coalesce((SELECT review_id FROM review_replies WHERE id = subject_id), subject_id) AS displayed_id
    FROM reports WHERE closed_at IS NULL`,
    page,
    'oldest',
  );
}

/** Returns undefined when no such report is open. */
export function markReportClosed(
  database: Database,
  reportId: string,
  now: Date,
): Promise<Omit<ReportInput, 'note'> | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE reports SET closed_at = ${now} WHERE id = ${reportId} AND closed_at IS NULL
    RETURNING subject_type, subject_id, reason`,
  );
}

export async function closeReportsOfSubject(database: Database, subjectId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE reports SET closed_at = ${now} WHERE subject_id = ${subjectId} AND closed_at IS NULL`,
  );
}
