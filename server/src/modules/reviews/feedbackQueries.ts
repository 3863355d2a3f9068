import type { RejectionReason } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow } from '../../infrastructure/database';

export interface NewReply {
  reviewId: string;
  userId: string;
  text: string;
}

type ReplyRow = NewReply & { removalReason: RejectionReason | null };

/** A trigger maintains `reviews.helpful_count`. */
export async function updateVote(
  database: Database,
  reviewId: string,
  userId: string,
  isHelpful: boolean,
): Promise<void> {
  await executeStatement(
    database,
    isHelpful
      ? sql`INSERT INTO review_votes (review_id, user_id) VALUES (${reviewId}, ${userId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM review_votes WHERE review_id = ${reviewId} AND user_id = ${userId}`,
  );
}

export function selectReply(database: Database, replyId: string): Promise<ReplyRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM review_replies WHERE id = ${replyId}`);
}

export function selectReplyToReview(database: Database, reviewId: string): Promise<ReplyRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM review_replies WHERE review_id = ${reviewId}`);
}

export async function upsertReply(database: Database, { reviewId, userId, text }: NewReply, now: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO review_replies (review_id, user_id, text, created_at) VALUES (${reviewId}, ${userId}, ${text}, ${now})
    ON CONFLICT (review_id) DO UPDATE SET user_id = excluded.user_id, text = excluded.text`,
  );
}

export async function markReplyRemoved(database: Database, replyId: string, reason: RejectionReason): Promise<void> {
  await executeStatement(database, sql`UPDATE review_replies SET removal_reason = ${reason} WHERE id = ${replyId}`);
}
