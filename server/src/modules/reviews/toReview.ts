import type { Page, Review } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { buildMediaUrl, buildPhotoLink, getContentVisibility } from '../media/urls';
import type { ReviewRow } from './queries';

const ANONYMOUS_AUTHOR = { userId: null, nickname: null, avatarUrl: null };

/** Adds the media URLs, and removes what the viewer may not see. */
export function toReview(
  context: ServerContext,
  { avatarMediaId, mediaIds, isViewerStaff, ...row }: ReviewRow,
): Review {
  const photos = mediaIds.map((mediaId) => buildPhotoLink(context, mediaId, getContentVisibility(row.status)));
  const review = {
    ...row,
    avatarUrl: avatarMediaId && buildMediaUrl(context, avatarMediaId, 'thumbnail', 'public'),
    photos,
    photoUrls: photos.map((photo) => photo.url),
    canVote: !row.isOwn && !isViewerStaff,
    reply: row.reply?.removalReason && !isViewerStaff ? null : row.reply,
  };
  return row.isAnonymous ? { ...review, ...ANONYMOUS_AUTHOR } : review;
}

export function toReviewPage(context: ServerContext, page: Page<ReviewRow>): Page<Review> {
  return { ...page, items: page.items.map((row) => toReview(context, row)) };
}
