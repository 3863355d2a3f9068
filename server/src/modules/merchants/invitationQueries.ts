import { MAX_PAGE_SIZE, type ReceivedInvitation, type StaffList } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows } from '../../infrastructure/database';
import { buildMerchantReference } from './queries';

/** Returns false when the invitation already exists. */
export async function insertInvitation(
  database: Database,
  merchantId: string,
  authSubject: string,
  phoneMasked: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
    INSERT INTO staff_invitations (merchant_id, auth_subject, phone_masked, created_at)
    VALUES (${merchantId}, ${authSubject}, ${phoneMasked}, ${now}) ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

export function selectSentInvitations(database: Database, merchantId: string): Promise<StaffList['invitations']> {
  return queryRows(
    database,
    sql`SELECT id, phone_masked FROM staff_invitations WHERE merchant_id = ${merchantId} ORDER BY created_at`,
  );
}

export function selectReceivedInvitations(database: Database, authSubject: string): Promise<ReceivedInvitation[]> {
  return queryRows(
    database,
    sql`
    SELECT id, ${buildMerchantReference(sql`merchant_id`)} AS merchant FROM staff_invitations
    WHERE auth_subject = ${authSubject} ORDER BY created_at DESC LIMIT ${MAX_PAGE_SIZE}`,
  );
}

export async function deleteSentInvitation(
  database: Database,
  merchantId: string,
  invitationId: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM staff_invitations WHERE id = ${invitationId} AND merchant_id = ${merchantId}`,
  );
}

export function deleteReceivedInvitation(
  database: Database,
  authSubject: string,
  invitationId: string,
): Promise<{ merchantId: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`
    DELETE FROM staff_invitations WHERE id = ${invitationId} AND auth_subject = ${authSubject} RETURNING merchant_id`,
  );
}
