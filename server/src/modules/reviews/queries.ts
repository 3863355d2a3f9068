import type { ContentStatus, RejectionReason, Review, ReviewInput } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonb,
} from '../../infrastructure/database';
import { buildMerchantReference } from '../merchants/queries';

/** It identifies the author of an anonymous review, so it reaches a response only through `toReview`. */
export interface ReviewRow extends Omit<Review, 'avatarUrl' | 'photoUrls' | 'photos' | 'canVote'> {
  userId: string;
  avatarMediaId: string | null;
  mediaIds: string[];
  isViewerStaff: boolean;
}

export interface ReviewSubject {
  type: 'merchant' | 'product';
  id: string;
}

const SUBJECT_COLUMNS = { merchant: sql`merchant_id`, product: sql`product_id` };

function buildViewerColumns(viewerId: string | null): Sql {
  if (viewerId === null) {
    return sql`false AS is_own, false AS has_voted, false AS is_viewer_staff`;
  }
  return sql`
    reviews.user_id = ${viewerId} AS is_own,
    EXISTS (SELECT FROM review_votes WHERE review_id = reviews.id AND user_id = ${viewerId}) AS has_voted,
    EXISTS (SELECT FROM merchant_staff WHERE merchant_id = reviews.merchant_id AND user_id = ${viewerId})
      AS is_viewer_staff`;
}

/** The columns of `ReviewRow`. `viewerId` is null for a guest. */
export function buildReviewColumns(viewerId: string | null): Sql {
  return sql`
    reviews.*, ${buildMerchantReference(sql`reviews.merchant_id`)} AS merchant, ${buildViewerColumns(viewerId)},
    (SELECT json_build_object('id', id, 'brand', brand, 'name', name) FROM products WHERE id = reviews.product_id)
      AS product,
    (SELECT nickname FROM users WHERE id = reviews.user_id),
    (SELECT avatar_media_id FROM users WHERE id = reviews.user_id),
    (SELECT currency FROM merchants JOIN cities ON cities.id = city_id WHERE merchants.id = reviews.merchant_id),
    (SELECT json_build_object('id', id, 'text', text, 'removalReason', removal_reason) FROM review_replies
      WHERE review_id = reviews.id) AS reply`;
}

export function selectReviews(database: Database, reviewIds: string[], viewerId: string): Promise<ReviewRow[]> {
  return queryRows(database, sql`SELECT ${buildReviewColumns(viewerId)} FROM reviews WHERE id = ANY (${reviewIds})`);
}

export function lockReview(
  database: Database,
  reviewId: string,
  viewerId: string | null = null,
): Promise<ReviewRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${buildReviewColumns(viewerId)} FROM reviews WHERE id = ${reviewId} FOR UPDATE`,
  );
}

export function selectLatestOwnReview(
  database: Database,
  subject: ReviewSubject,
  userId: string,
): Promise<ReviewRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT ${buildReviewColumns(userId)} FROM reviews
    WHERE ${SUBJECT_COLUMNS[subject.type]} = ${subject.id} AND user_id = ${userId} ORDER BY created_at DESC LIMIT 1`,
  );
}

export function insertReview(
  database: Database,
  { subject, userId, ...input }: ReviewInput & { subject: ReviewSubject; userId: string },
  now: Date,
): Promise<ReviewRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO reviews (${SUBJECT_COLUMNS[subject.type]}, user_id, stars, sub_scores, text, spend, media_ids, dishes,
      is_anonymous, is_verified, created_at)
    VALUES (${subject.id}, ${userId}, ${input.stars}, ${toJsonb(input.subScores)}, ${input.text}, ${input.spend},
      ${input.mediaIds}, ${input.dishes}, ${input.isAnonymous}, has_verifying_order(${userId}, ${subject.id}), ${now})
    RETURNING ${buildReviewColumns(userId)}`,
  );
}

export function updateReviewContent(database: Database, review: ReviewRow, input: ReviewInput): Promise<ReviewRow> {
  return queryRow(
    database,
    sql`
    UPDATE reviews SET stars = ${input.stars}, sub_scores = ${toJsonb(input.subScores)}, text = ${input.text},
      spend = ${input.spend}, media_ids = ${input.mediaIds}, dishes = ${input.dishes},
      is_anonymous = ${input.isAnonymous}, status = 'pending', rejection_reason = NULL, revision = revision + 1
    WHERE id = ${review.id} RETURNING ${buildReviewColumns(review.userId)}`,
  );
}

/** Evaluates verification again, because an order that completed during the review's insertion did not see it. */
export function updateReviewStatus(
  database: Database,
  reviewId: string,
  status: ContentStatus,
  reason?: RejectionReason,
): Promise<ReviewRow> {
  return queryRow(
    database,
    sql`
    UPDATE reviews
    SET status = ${status}, rejection_reason = ${reason}, is_verified = has_verifying_order(user_id, merchant_id)
    WHERE id = ${reviewId} RETURNING ${buildReviewColumns(null)}`,
  );
}

export async function deleteReviewRow(database: Database, reviewId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM reviews WHERE id = ${reviewId}`);
}
