import type { ReviewStatistics } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import sql, { join } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow } from '../../infrastructure/database';

const RANKED_DISH_COUNT = 10;

export interface StatisticsRow extends Omit<ReviewStatistics, 'recommendedDishes'> {
  rankedDishes: { name: string; reviewerCount: number }[];
}

export async function selectReviewStatistics(database: Database, merchantId: string): Promise<StatisticsRow> {
  const row = await queryOptionalRow<StatisticsRow>(
    database,
    sql`SELECT * FROM review_statistics WHERE merchant_id = ${merchantId}`,
  );
  return row ?? { starCounts: [0, 0, 0, 0, 0], verifiedRating: null, verifiedCount: 0, rankedDishes: [] };
}

/** The caller holds the merchant's row lock. */
export async function recomputeReviewStatistics(client: PoolClient, merchantId: string): Promise<void> {
  const isPublished = sql`merchant_id = ${merchantId} AND status = 'published'`;
  const starCounts = [1, 2, 3, 4, 5].map((stars) => sql`count(*) FILTER (WHERE stars = ${stars})`);
  await executeStatement(
    client,
    sql`
    WITH ranking AS (
      SELECT mode() WITHIN GROUP (ORDER BY dish) AS name, count(DISTINCT user_id) AS "reviewerCount"
      FROM reviews, unnest(dishes) AS dish WHERE ${isPublished}
      GROUP BY lower(normalize(dish, NFKC)) ORDER BY "reviewerCount" DESC, name LIMIT ${RANKED_DISH_COUNT})
    INSERT INTO review_statistics (merchant_id, star_counts, ranked_dishes)
    VALUES (
      ${merchantId},
      (SELECT ARRAY[${join(starCounts)}] FROM reviews WHERE ${isPublished}),
      (SELECT coalesce(jsonb_agg(ranking ORDER BY "reviewerCount" DESC, name), '[]') FROM ranking))
    ON CONFLICT (merchant_id) DO UPDATE
    SET star_counts = excluded.star_counts, ranked_dishes = excluded.ranked_dishes`,
  );
  await executeStatement(client, sql`SELECT recompute_verified_rating(${merchantId})`);
}
