import type { Claim, ClaimEvidence, NewMerchant, Page, PageQuery } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRow, queryRows, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

/** What a claim is for: a listed merchant, or one that is missing. */
export type ClaimSubject = { merchantId: string; newMerchant: null } | { merchantId: null; newMerchant: NewMerchant };
export type ClaimRow = Omit<Claim, 'licence'> & ClaimSubject & { userId: string; licenceMediaId: string };

const CLAIM_COLUMNS = sql`merchant_claims.*, coalesce(
  (SELECT jsonb_build_object('name', name, 'nameEn', name_en, 'address', address, 'lat', lat, 'lng', lng)
    FROM merchants WHERE merchants.id = merchant_id),
  new_merchant) AS merchant`;

export function insertClaim(
  database: Database,
  userId: string,
  subject: ClaimSubject,
  evidence: ClaimEvidence,
  now: Date,
): Promise<ClaimRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO merchant_claims (user_id, merchant_id, new_merchant, licence_media_id, registration_number,
      contact_name, contact_phone, created_at)
    VALUES (${userId}, ${subject.merchantId}, ${toJsonb(subject.newMerchant)}, ${evidence.licenceMediaId},
      ${evidence.registrationNumber}, ${evidence.contactName}, ${evidence.contactPhone}, ${now})
    RETURNING ${CLAIM_COLUMNS}`,
  );
}

export function selectClaim(database: Database, claimId: string): Promise<ClaimRow | undefined> {
  return queryOptionalRow(database, sql`SELECT ${CLAIM_COLUMNS} FROM merchant_claims WHERE id = ${claimId}`);
}

export function selectUserClaims(database: Database, userId: string, page: PageQuery): Promise<Page<ClaimRow>> {
  return queryPage(database, sql`SELECT ${CLAIM_COLUMNS} FROM merchant_claims WHERE user_id = ${userId}`, page);
}

export function selectPendingClaims(database: Database, page: PageQuery): Promise<Page<ClaimRow>> {
  return queryPage(
    database,
    sql`SELECT ${CLAIM_COLUMNS} FROM merchant_claims WHERE status = 'pending'`,
    page,
    'oldest',
  );
}

/** Returns undefined when the claim is not pending. */
export function markClaimApproved(
  database: Database,
  claimId: string,
  merchantId: string,
): Promise<ClaimRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE merchant_claims SET status = 'approved', merchant_id = ${merchantId}
    WHERE id = ${claimId} AND status = 'pending' RETURNING ${CLAIM_COLUMNS}`,
  );
}

/** Rejects one pending claim, or all of a merchant's. */
export function markClaimsRejected(
  database: Database,
  scope: 'claim' | 'merchant',
  id: string,
  reason: string,
): Promise<ClaimRow[]> {
  return queryRows(
    database,
    sql`
    UPDATE merchant_claims SET status = 'rejected', rejection_reason = ${reason}
    WHERE ${scope === 'claim' ? sql`id` : sql`merchant_id`} = ${id} AND status = 'pending'
    RETURNING ${CLAIM_COLUMNS}`,
  );
}
