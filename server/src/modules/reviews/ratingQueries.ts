import type { Review } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';
import { executeStatement } from '../../infrastructure/database';
import { enqueueJob } from '../../infrastructure/jobs';
import { lockMerchant } from '../merchants/queries';
import { getMerchant } from '../merchants/service';
import { recomputeProductRating } from './productQueries';
import { recomputeReviewStatistics } from './statisticsQueries';

const MIN_SPEND_SAMPLE_COUNT = 3;
/** A recomputation reads every published review, so above this count a job runs it after the commit. */
const MAX_INLINE_REVIEW_COUNT = 200;

export async function recomputeMerchantRating(client: PoolClient, merchantId: string): Promise<void> {
  // Locking first gives the aggregate a snapshot that includes every earlier recomputation's reviews.
  await lockMerchant(client, merchantId);
  await executeStatement(
    client,
    sql`
    UPDATE merchants SET (rating, review_count, sub_scores, reviewed_spend) = (
      SELECT round(avg(stars), 1), count(*),
        jsonb_build_object(
          'taste', round(avg((sub_scores ->> 'taste')::integer), 1),
          'env', round(avg((sub_scores ->> 'env')::integer), 1),
          'service', round(avg((sub_scores ->> 'service')::integer), 1)),
        CASE WHEN count(spend) >= ${MIN_SPEND_SAMPLE_COUNT}
          THEN round((percentile_cont(0.5) WITHIN GROUP (ORDER BY spend))::numeric) END
      FROM reviews WHERE merchant_id = ${merchantId} AND status = 'published')
    WHERE id = ${merchantId}`,
  );
  await recomputeReviewStatistics(client, merchantId);
}

async function refreshMerchantRating(client: PoolClient, merchantId: string): Promise<void> {
  const { reviewCount } = await getMerchant(client, merchantId);
  if (reviewCount > MAX_INLINE_REVIEW_COUNT) {
    await enqueueJob(client, 'recomputeMerchantRating', { merchantId });
  } else {
    await recomputeMerchantRating(client, merchantId);
  }
}

/** Recomputes the rating of the merchant or product that a review is about. */
export async function recomputeSubjectRating(
  client: PoolClient,
  { merchantId, productId }: Pick<Review, 'merchantId' | 'productId'>,
): Promise<void> {
  if (merchantId) {
    await refreshMerchantRating(client, merchantId);
  }
  if (productId) {
    await recomputeProductRating(client, productId);
  }
}
