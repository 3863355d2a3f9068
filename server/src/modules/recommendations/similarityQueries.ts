import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { executeStatement, runInTransaction } from '../../infrastructure/database';
import { buildEligibilityCondition, MAX_SIGNALS_PER_USER, SIGNAL_SELECTION } from './signals';

/** Discounts the evidence of a user who has many merchants. */
const USER_EXPONENT = -0.5;
/** Keeps a popular merchant from dominating the feed of everyone who has been there. */
const SOURCE_EXPONENT = -0.7;
/** Keeps a popular merchant from being the neighbor of every other. */
const NEIGHBOR_EXPONENT = -0.3;
const NEIGHBOR_COUNT = 200;

const CREATE_INTERACTIONS = sql`
  CREATE TEMPORARY TABLE interactions ON COMMIT DROP AS
  SELECT user_id, merchant_id, count(*) OVER (PARTITION BY merchant_id) AS user_count
  FROM (
    SELECT user_id, merchant_id,
      row_number() OVER (PARTITION BY user_id ORDER BY max(signals.created_at) DESC, merchant_id) AS recency_rank
    FROM (${SIGNAL_SELECTION}) signals JOIN merchants ON merchants.id = merchant_id
    WHERE ${buildEligibilityCondition(sql`signals.user_id`)}
      AND NOT EXISTS (SELECT FROM personalization_opt_outs WHERE user_id = signals.user_id)
    GROUP BY user_id, merchant_id) pairs
  WHERE recency_rank <= ${MAX_SIGNALS_PER_USER}`;

const CREATE_HISTORIES = sql`
  CREATE TEMPORARY TABLE histories ON COMMIT DROP AS
  SELECT user_id, power(count(*), ${USER_EXPONENT}::float) AS user_weight, array_agg(merchant_id) AS merchant_ids,
    array_agg(power(user_count, ${NEIGHBOR_EXPONENT}::float)::real) AS merchant_weights
  FROM interactions GROUP BY user_id`;

/**
 * Aggregating for one merchant at a time keeps the set of all pairs out of memory and off the disk. Popular merchants
 * come last, because the aggregate's hash table never shrinks and is cleared again for each merchant.
 */
const INSERT_SIMILARITIES = sql`
  INSERT INTO merchant_similarities (merchant_id, neighbor_ids, similarities)
  SELECT merchant_id, neighbor_ids, similarities
  FROM (
    SELECT merchant_id, array_agg(user_id) AS user_ids, power(count(*), ${SOURCE_EXPONENT}::float) AS source_weight
    FROM interactions GROUP BY merchant_id ORDER BY count(*)) sources,
  LATERAL (
    SELECT array_agg(neighbor_id) AS neighbor_ids, array_agg(total_weight * source_weight) AS similarities
    FROM (
      SELECT neighbor_id, sum(user_weight * neighbor_weight) AS total_weight
      FROM (
        SELECT user_weight, unnest(merchant_ids) AS neighbor_id, unnest(merchant_weights) AS neighbor_weight
        FROM histories WHERE user_id = ANY (sources.user_ids)) co_visits
      WHERE neighbor_id <> sources.merchant_id
      GROUP BY neighbor_id ORDER BY total_weight DESC, neighbor_id LIMIT ${NEIGHBOR_COUNT}) nearest) neighbors
  WHERE neighbor_ids IS NOT NULL`;

/** Readers see the previous similarities until the transaction commits. docs/discovery.md gives the formula. */
export function rebuildSimilarities(pool: Pool): Promise<void> {
  return runInTransaction(pool, async (client) => {
    // This mode serializes rebuilds and admits readers.
    await executeStatement(client, sql`LOCK TABLE merchant_similarities IN EXCLUSIVE MODE`);
    await executeStatement(client, CREATE_INTERACTIONS);
    await executeStatement(client, CREATE_HISTORIES);
    await executeStatement(client, sql`CREATE UNIQUE INDEX ON histories (user_id)`);
    await executeStatement(client, sql`DELETE FROM merchant_similarities`);
    await executeStatement(client, INSERT_SIMILARITIES);
  });
}
