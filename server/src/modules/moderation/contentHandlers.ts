import type { ContentStatus, ContentType, RejectionReason, Review } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { markReplyRemoved, selectReply } from '../reviews/feedbackQueries';
import { lockReview } from '../reviews/queries';
import { setReviewStatus } from '../reviews/service';
import { lockVideo } from '../videos/queries';
import { setVideoStatus } from '../videos/service';

export interface Content {
  userId: string;
  merchant: Review['merchant'];
  product?: Review['product'];
  text: string;
  status: ContentStatus;
}

/** What reports, takedowns and suspensions need of one type of content. */
interface ContentHandler {
  lockContent(client: PoolClient, id: string): Promise<Content | undefined>;
  removeContent(client: PoolClient, id: string, reason: RejectionReason): Promise<unknown>;
  /** The app route on which the author sees the reason for a removal. */
  getAuthorLink(content: Content): string;
}

/** The row lock of a review also guards its reply, which is public only while the review is. */
async function lockReply(client: PoolClient, replyId: string): Promise<Content | undefined> {
  const reply = await selectReply(client, replyId);
  const review = reply && (await lockReview(client, reply.reviewId));
  if (!reply || !review) {
    return undefined;
  }
  const status = review.status === 'published' ? 'published' : 'pending';
  return { ...reply, merchant: review.merchant, status: reply.removalReason ? 'rejected' : status };
}

export const CONTENT_HANDLERS: Record<ContentType, ContentHandler> = {
  review: {
    lockContent: lockReview,
    removeContent: (client, id, reason) => setReviewStatus(client, id, 'rejected', reason),
    getAuthorLink: () => '/reviews',
  },
  video: {
    async lockContent(client, id) {
      const video = await lockVideo(client, id);
      return video && { ...video, text: video.caption };
    },
    removeContent: (client, id, reason) => setVideoStatus(client, id, 'rejected', reason),
    getAuthorLink: () => '/videos',
  },
  reply: {
    lockContent: lockReply,
    removeContent: markReplyRemoved,
    getAuthorLink: ({ merchant }) => `/console/${merchant?.id}/reviews`,
  },
};
