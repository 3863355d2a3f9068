import type { Dish, Page, PageQuery, PhotoLink, ReviewOverview, ReviewStatistics } from '@tandian/contracts';
import type { Actor, ServerContext } from '../../infrastructure/context';
import { buildPhotoLink } from '../media/urls';
import { selectStaffRole } from '../merchants/staffQueries';
import { selectCooldownEnd } from './cooldownQueries';
import { selectPublishedReviews, selectReviewPhotos } from './listQueries';
import { selectLatestOwnReview } from './queries';
import { selectReviewStatistics, type StatisticsRow } from './statisticsQueries';
import { toReview, toReviewPage } from './toReview';

const OVERVIEW_REVIEW_QUERY = { sort: 'helpful', filter: 'all', limit: 3 } as const;
const OVERVIEW_PHOTO_COUNT = 9;

function isSameDish(first: { name: string }, second: { name: string }): boolean {
  return first.name.normalize('NFKC').toLowerCase() === second.name.normalize('NFKC').toLowerCase();
}

/** A ranked dish takes the name and photo of the merchant's matching pick. The remaining picks follow the ranking. */
function mergeDishes(
  rankedDishes: StatisticsRow['rankedDishes'],
  picks: Dish[],
): ReviewStatistics['recommendedDishes'] {
  const unrankedPicks = picks.filter((pick) => !rankedDishes.some((dish) => isSameDish(dish, pick)));
  return [
    ...rankedDishes.map((dish) => ({ ...dish, mediaId: null, ...picks.find((pick) => isSameDish(dish, pick)) })),
    ...unrankedPicks.map((pick) => ({ ...pick, reviewerCount: 0 })),
  ];
}

export async function listReviewPhotos(
  context: ServerContext,
  merchantId: string,
  viewerId: string | null,
  query: PageQuery,
): Promise<Page<PhotoLink>> {
  const page = await selectReviewPhotos(context.pool, merchantId, viewerId, query);
  return { ...page, items: page.items.map(({ id }) => buildPhotoLink(context, id, 'public')) };
}

export async function getReviewOverview(
  context: ServerContext,
  actor: Actor | null,
  merchant: { id: string; dishes: Dish[] },
): Promise<ReviewOverview> {
  const { pool, clock } = context;
  const viewerId = actor?.id ?? null;
  const [{ rankedDishes, ...statistics }, published, photos, ownReview, nextReviewAt, staffRole] = await Promise.all([
    selectReviewStatistics(pool, merchant.id),
    selectPublishedReviews(pool, merchant.id, viewerId, OVERVIEW_REVIEW_QUERY),
    listReviewPhotos(context, merchant.id, viewerId, { limit: OVERVIEW_PHOTO_COUNT }),
    actor && selectLatestOwnReview(pool, { type: 'merchant', id: merchant.id }, actor.id),
    actor && selectCooldownEnd(pool, actor.authSubject, merchant.id, clock.now()),
    actor && selectStaffRole(pool, merchant.id, actor.id),
  ]);
  return {
    ...statistics,
    recommendedDishes: mergeDishes(rankedDishes, merchant.dishes),
    reviews: toReviewPage(context, published).items,
    reviewPhotos: photos.items,
    ownReview: ownReview ? toReview(context, ownReview) : null,
    nextReviewAt,
    isStaff: Boolean(staffRole),
  };
}
