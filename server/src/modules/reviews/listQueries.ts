import {
  idSchema,
  type Page,
  type PageQuery,
  type ProductReviewQuery,
  type ReviewFilter,
  type ReviewQuery,
} from '@tandian/contracts';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { type Database, queryRows } from '../../infrastructure/database';
import { buildPage, cursorInstantSchema, decodeCursor, queryPage } from '../../infrastructure/pagination';
import { buildBlockCondition } from '../accounts/blockQueries';
import { buildReviewColumns, type ReviewRow } from './queries';

/** Each condition matches a partial index. */
const FILTER_CONDITIONS: Record<ReviewFilter, Sql> = {
  all: sql`true`,
  photos: sql`media_ids <> '{}'`,
  verified: sql`is_verified`,
  critical: sql`stars <= 2`,
};

const helpfulKeySchema = z.tuple([z.int32(), cursorInstantSchema, idSchema]);

/** A block does not hide an anonymous review, because its disappearance would identify the author. */
function buildVisibilityCondition(viewerId: string | null): Sql {
  return sql`status = 'published' AND (is_anonymous OR NOT ${buildBlockCondition(viewerId, sql`reviews.user_id`)})`;
}

function buildListCondition(merchantId: string, viewerId: string | null, filter: ReviewFilter): Sql {
  return sql`merchant_id = ${merchantId} AND ${FILTER_CONDITIONS[filter]} AND ${buildVisibilityCondition(viewerId)}`;
}

export async function selectPublishedReviews(
  database: Database,
  merchantId: string,
  viewerId: string | null,
  query: ReviewQuery,
): Promise<Page<ReviewRow>> {
  const condition = buildListCondition(merchantId, viewerId, query.filter);
  const selection = sql`SELECT ${buildReviewColumns(viewerId)} FROM reviews WHERE ${condition}`;
  if (query.sort === 'newest') {
    return queryPage(database, selection, query);
  }
  const key = decodeCursor(query.cursor, helpfulKeySchema);
  const rows = await queryRows<ReviewRow>(
    database,
    sql`
    ${selection} ${key ? sql`AND (helpful_count, created_at, id) < (${join(key)})` : empty}
    ORDER BY helpful_count DESC, created_at DESC, id DESC LIMIT ${query.limit + 1}`,
  );
  return buildPage(rows, query.limit, (row) => [row.helpfulCount, row.createdAt, row.id]);
}

export function selectProductReviews(
  database: Database,
  viewerId: string | null,
  { productId, category, ...page }: ProductReviewQuery,
): Promise<Page<ReviewRow>> {
  return queryPage(
    database,
    sql`
    SELECT ${buildReviewColumns(viewerId)} FROM reviews
    WHERE product_id IS NOT NULL AND ${buildVisibilityCondition(viewerId)}
      ${productId ? sql`AND product_id = ${productId}` : empty}
      ${category ? sql`AND product_id IN (SELECT id FROM products WHERE category = ${category})` : empty}`,
    page,
  );
}

/** `id` is the media id. */
export function selectReviewPhotos(
  database: Database,
  merchantId: string,
  viewerId: string | null,
  page: PageQuery,
): Promise<Page<{ id: string; createdAt: string }>> {
  return queryPage(
    database,
    sql`
    SELECT media_id AS id, created_at FROM reviews, unnest(media_ids) AS media_id
    WHERE ${buildListCondition(merchantId, viewerId, 'photos')}`,
    page,
  );
}

export function selectOwnReviews(database: Database, userId: string, page: PageQuery): Promise<Page<ReviewRow>> {
  return queryPage(database, sql`SELECT ${buildReviewColumns(userId)} FROM reviews WHERE user_id = ${userId}`, page);
}

export function selectPendingReviews(database: Database, page: PageQuery): Promise<Page<ReviewRow>> {
  return queryPage(
    database,
    sql`SELECT ${buildReviewColumns(null)} FROM reviews WHERE status = 'pending'`,
    page,
    'oldest',
  );
}
