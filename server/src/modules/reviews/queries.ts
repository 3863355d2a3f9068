import type { Page, PageQuery, RejectionReason, Review, ReviewInput } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';

const REVIEW_COLUMNS = sql`
  reviews.*, ${buildMerchantReference(sql`reviews.merchant_id`)} AS merchant,
  (SELECT nickname FROM users WHERE id = reviews.user_id),
  (SELECT currency FROM merchants JOIN cities ON cities.id = city_id WHERE merchants.id = reviews.merchant_id)`;

export function selectReview(database: Database, reviewId: string): Promise<Review | undefined> {
  return queryOptionalRow(database, sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = ${reviewId}`);
}

export function lockReview(database: Database, reviewId: string): Promise<Review | undefined> {
  return queryOptionalRow(database, sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = ${reviewId} FOR UPDATE`);
}

export function selectLatestOwnReview(
  database: Database,
  merchantId: string,
  userId: string,
): Promise<Review | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT ${REVIEW_COLUMNS} FROM reviews WHERE merchant_id = ${merchantId} AND user_id = ${userId}
    ORDER BY created_at DESC LIMIT 1`,
  );
}

export function selectPublishedReviews(database: Database, merchantId: string, page: PageQuery): Promise<Page<Review>> {
  return queryPage(
    database,
    sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE merchant_id = ${merchantId} AND status = 'published'`,
    page,
  );
}

export function selectPendingReviews(database: Database, page: PageQuery): Promise<Page<Review>> {
  return queryPage(database, sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE status = 'pending'`, page, 'oldest');
}

export function insertReview(
  database: Database,
  review: ReviewInput & { merchantId: string; userId: string },
  now: Date,
): Promise<Review> {
  return queryRow(
    database,
    sql`
    INSERT INTO reviews (merchant_id, user_id, stars, sub_scores, text, spend, created_at)
    VALUES (${review.merchantId}, ${review.userId}, ${review.stars}, ${toJsonb(review.subScores)}, ${review.text},
      ${review.spend}, ${now})
    RETURNING ${REVIEW_COLUMNS}`,
  );
}

export function updateReviewContent(database: Database, reviewId: string, input: ReviewInput): Promise<Review> {
  return queryRow(
    database,
    sql`
    UPDATE reviews SET stars = ${input.stars}, sub_scores = ${toJsonb(input.subScores)}, text = ${input.text},
      spend = ${input.spend}, status = 'pending', rejection_reason = NULL, revision = revision + 1
    WHERE id = ${reviewId} RETURNING ${REVIEW_COLUMNS}`,
  );
}

export function updateReviewStatus(
  database: Database,
  reviewId: string,
  status: Review['status'],
  reason?: RejectionReason,
): Promise<Review> {
  return queryRow(
    database,
    sql`
    UPDATE reviews SET status = ${status}, rejection_reason = ${reason}
    WHERE id = ${reviewId} RETURNING ${REVIEW_COLUMNS}`,
  );
}

export async function deleteReviewRow(database: Database, reviewId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM reviews WHERE id = ${reviewId}`);
}
