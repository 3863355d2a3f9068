import type { CategoryId, Coordinates, MerchantSummary, SignalKind } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, queryRows } from '../../infrastructure/database';
import { buildSummaryColumns } from '../merchants/queries';
import { toLexeme } from '../merchants/searchTokens';
import { buildEligibilityCondition, MAX_SIGNALS_PER_USER, SIGNAL_SELECTION } from './signals';

/** Every other kind of signal has a weight of 1. */
const VIEW_WEIGHT = 0.5;
/** Bounds the cost of a feed: the more sources there are, the fewer of each one's nearest neighbors are read. */
const MAX_CONTRIBUTION_COUNT = 8000;

interface FeedCriteria {
  /** Null for a guest. */
  userId: string | null;
  cityId: number;
  viewedIds: string[];
  dismissedIds: string[];
}

/** A merchant in which the user has shown interest. */
export interface Source {
  id: string;
  name: string;
  nameEn: string | null;
  categoryId: CategoryId;
  kind: SignalKind;
  hasNeighbors: boolean;
}

export interface CandidateCriteria extends FeedCriteria {
  sources: Source[];
}

export interface Candidate {
  id: string;
  /** The source that contributed most to `score`. */
  sourceId: string;
  score: number;
}

/** Most recent first. A merchant's `kind` is `viewed` only when it has no other signal. */
export function selectSources(
  database: Database,
  { userId, viewedIds, dismissedIds }: FeedCriteria,
): Promise<Source[]> {
  // OFFSET 0 has the merchants checked in sort order, and only until the limit is reached.
  return queryRows(
    database,
    sql`
    WITH own_signals AS (
      SELECT merchant_id, kind, created_at FROM (${SIGNAL_SELECTION}) signals WHERE user_id = ${userId}
      UNION ALL
      SELECT unnest(${viewedIds}::uuid[]), 'viewed', NULL),
    latest_signals AS (
      SELECT DISTINCT ON (merchant_id) * FROM own_signals ORDER BY merchant_id, created_at DESC NULLS LAST),
    sorted_signals AS (
      SELECT *, array_position(${viewedIds}::uuid[], merchant_id) AS view_number FROM latest_signals
      WHERE merchant_id <> ALL (${dismissedIds}) ORDER BY view_number, created_at DESC, merchant_id)
    SELECT id, name, name_en, category_ids[1] AS category_id, kind,
      (SELECT count(*) > 0 FROM merchant_similarities WHERE merchant_id = merchants.id) AS has_neighbors
    FROM sorted_signals, LATERAL (
      SELECT id, name, name_en, category_ids FROM merchants
      WHERE id = sorted_signals.merchant_id AND ${buildEligibilityCondition(userId)} OFFSET 0) merchants
    ORDER BY view_number, created_at DESC, merchant_id LIMIT ${MAX_SIGNALS_PER_USER}`,
  );
}

function buildCandidateCondition({ userId, cityId, dismissedIds, sources }: CandidateCriteria): Sql {
  const excludedIds = [...dismissedIds, ...sources.map((source) => source.id)];
  return sql`
    status = 'active' AND city_id = ${cityId} AND id <> ALL (${excludedIds}) AND ${buildEligibilityCondition(userId)}`;
}

/** `score` is the weighted sum of the similarities to the sources. Highest first. */
export function selectSimilarCandidates(
  database: Database,
  criteria: CandidateCriteria,
  limit: number,
): Promise<Candidate[]> {
  const sourceIds = criteria.sources.map((source) => source.id);
  const weights = criteria.sources.map((source) => (source.kind === 'viewed' ? VIEW_WEIGHT : 1));
  const neighborCount = Math.ceil(MAX_CONTRIBUTION_COUNT / Math.max(1, sourceIds.length));
  // Arrays compare by their first element, so max() finds the source of the largest contribution.
  // OFFSET 0 has the merchants checked in order of score, and only until the limit is reached.
  return queryRows(
    database,
    sql`
    WITH contributions AS (
      SELECT source_index, weight, unnest(neighbor_ids[1:${neighborCount}]) AS neighbor_id,
        unnest(similarities[1:${neighborCount}]) AS similarity
      FROM unnest(${sourceIds}::uuid[], ${weights}::real[]) WITH ORDINALITY sources (merchant_id, weight, source_index)
      JOIN merchant_similarities USING (merchant_id)),
    scores AS (
      SELECT neighbor_id, sum(weight * similarity) AS score,
        (max(ARRAY[weight * similarity, source_index::real]))[2]::integer AS source_index
      FROM contributions GROUP BY neighbor_id ORDER BY score DESC, neighbor_id)
    SELECT id, score, (${sourceIds}::uuid[])[source_index] AS source_id
    FROM scores, LATERAL (
      SELECT id FROM merchants WHERE id = neighbor_id AND ${buildCandidateCondition(criteria)} OFFSET 0) eligible
    ORDER BY score DESC, neighbor_id LIMIT ${limit}`,
  );
}

/** The best rated merchants in the category of `source`. `score` is the count-weighted rating, and 0 when unrated. */
export function selectCategoryCandidates(
  database: Database,
  criteria: CandidateCriteria,
  source: Source,
  limit: number,
): Promise<Candidate[]> {
  return queryRows(
    database,
    sql`
    SELECT id, rating_score AS score, ${source.id}::uuid AS source_id FROM merchants
    WHERE search_tokens @@ ${toLexeme(criteria.cityId, 'category', source.categoryId)}::tsquery
      AND ${buildCandidateCondition(criteria)}
    ORDER BY rating_score DESC, id DESC LIMIT ${limit}`,
  );
}

export function selectCandidateMerchants(
  database: Database,
  merchantIds: string[],
  origin: Coordinates | null,
  now: Date,
): Promise<MerchantSummary[]> {
  return queryRows(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, origin)}
    FROM merchants JOIN cities ON cities.id = city_id WHERE merchants.id = ANY (${merchantIds}) ORDER BY merchants.id`,
  );
}
