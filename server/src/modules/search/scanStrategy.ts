import sql, { type Sql } from 'sql-template-tag';
import { type Database, queryRow } from '../../infrastructure/database';
import { buildIndexedRadiusCondition, hasTokenFilter, type SearchCriteria } from './conditions';

/** The sample holds one merchant in this many, as `is_in_search_sample` defines. */
const SAMPLE_INTERVAL = 128;
/** A scan in sort order reads about this many rows, divided by the count of matches, in a city of 200,000. */
const PAGE_SIZE_TIMES_CITY_SIZE = 20 * 200_000;
/** The same product for counts in the sample. A larger count changes no choice, so counting stops here. */
const SAMPLE_SCAN_COST = Math.round(PAGE_SIZE_TIMES_CITY_SIZE / SAMPLE_INTERVAL ** 2);

/** `radius` and `tokens` read every candidate from that index and sort. `sortOrder` stops when the page is full. */
type ScanStrategy = 'radius' | 'tokens' | 'sortOrder';

function countSample(database: Database, candidateCondition: Sql, filterCondition = sql`true`) {
  return queryRow<{ candidateCount: number; matchCount: number }>(
    database,
    sql`
    SELECT count(*) AS candidate_count, count(*) FILTER (WHERE ${filterCondition}) AS match_count
    FROM (
      SELECT * FROM merchants WHERE status = 'active' AND is_in_search_sample(id) AND ${candidateCondition}
      LIMIT ${SAMPLE_SCAN_COST}
    ) merchants`,
  );
}

/**
 * PostgreSQL assumes one selectivity for every circle and for every rare token, and takes the bigrams of a word as
 * independent, so its estimates err by factors of 100 or more. A count in the sample does not.
 */
export async function chooseScanStrategy(
  database: Database,
  criteria: SearchCriteria,
  tokenCondition: Sql,
  filterCondition: Sql,
): Promise<ScanStrategy> {
  const radiusSample =
    criteria.radiusMeters === undefined
      ? undefined
      : await countSample(database, buildIndexedRadiusCondition(criteria));
  const tokenSample = hasTokenFilter(criteria)
    ? await countSample(database, tokenCondition, filterCondition)
    : undefined;
  const matchSample = tokenSample ?? radiusSample;
  const radiusCost = radiusSample?.candidateCount ?? Infinity;
  const tokensCost = tokenSample?.candidateCount ?? Infinity;
  if (!matchSample || SAMPLE_SCAN_COST / matchSample.matchCount <= Math.min(radiusCost, tokensCost)) {
    return 'sortOrder';
  }
  return radiusCost < tokensCost ? 'radius' : 'tokens';
}
