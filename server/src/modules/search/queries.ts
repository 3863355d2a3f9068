import type { MapCluster, MerchantSummary } from '@tandian/contracts';
import sql, { join } from 'sql-template-tag';
import { type Database, prepareQuery, queryRows } from '../../infrastructure/database';
import { buildSummaryColumns } from '../merchants/queries';
import type { CellSize } from './clusterGrid';
import {
  buildFilterCondition,
  buildIndexedRadiusCondition,
  buildProjectedDistance,
  buildRadiusFilter,
  buildTokenCondition,
  type SearchCriteria,
} from './conditions';
import { chooseScanStrategy } from './scanStrategy';
import type { SortTier } from './sortTiers';

/** With a smaller limit, the planner scans in sort order even for filters that few merchants pass. */
const MIN_FETCHED_ROWS = 21;

export interface SortPosition {
  sortKey: number;
  id: string;
}

export async function selectTierPositions(
  database: Database,
  criteria: SearchCriteria,
  tier: SortTier,
  { after, rowCount }: { after?: SortPosition; rowCount: number },
): Promise<SortPosition[]> {
  const { origin } = criteria;
  const { key, keyType, direction, comparison } = {
    distance: { key: buildProjectedDistance(origin), keyType: sql`float8`, direction: sql`ASC`, comparison: sql`>` },
    rating: { key: sql`rating_score`, keyType: sql`float8`, direction: sql`DESC`, comparison: sql`<` },
    spend: { key: sql`avg_spend`, keyType: sql`integer`, direction: sql`ASC`, comparison: sql`>` },
  }[tier.order];
  const isNearestFirst = tier.order === 'distance';

  const conditions = [buildFilterCondition(criteria)];
  if (tier.condition) {
    conditions.push(tier.condition);
  }
  if (after) {
    conditions.push(sql`(${key}, id) ${comparison} (${after.sortKey}::float8::${keyType}, ${after.id})`);
  }
  // Nearest first, the radius only ends the list, so the outer query applies it.
  if (!isNearestFirst) {
    conditions.push(buildRadiusFilter(criteria));
  }
  const tokenCondition = buildTokenCondition(criteria, tier.scope);
  const strategy = await chooseScanStrategy(database, criteria, tokenCondition, join(conditions, ' AND '));
  // PostgreSQL has no plan hints. coalesce() excludes the token indexes, and + 0 excludes a scan in sort order.
  const { scanCondition, sortKey } = {
    radius: { scanCondition: sql`${tokenCondition} AND ${buildIndexedRadiusCondition(criteria)}`, sortKey: key },
    tokens: { scanCondition: tokenCondition, sortKey: sql`${key} + 0` },
    sortOrder: { scanCondition: sql`coalesce(${tokenCondition}, false)`, sortKey: key },
  }[strategy];
  // The GiST index orders by distance alone, so ties are fetched whole and sorted by id outside.
  return queryRows(
    database,
    sql`
    SELECT id, sort_key FROM (
      SELECT id, location, ${sortKey} AS sort_key FROM merchants WHERE ${join([...conditions, scanCondition], ' AND ')}
      ORDER BY ${isNearestFirst ? sql`sort_key` : sql`sort_key ${direction}, id ${direction}`}
      FETCH FIRST (${Math.max(rowCount, MIN_FETCHED_ROWS)}) ROWS WITH TIES
    ) matches
    WHERE ${buildRadiusFilter(criteria)}
    ORDER BY sort_key ${direction}, id ${direction} LIMIT ${rowCount}`,
  );
}

/** In the order of `merchantIds`. A separate statement, so that each connection plans it only once. */
export function selectMerchantSummaries(
  database: Database,
  { now, origin }: SearchCriteria,
  merchantIds: string[],
): Promise<MerchantSummary[]> {
  return queryRows(
    database,
    prepareQuery(
      'select_merchant_summaries',
      sql`
      SELECT ${buildSummaryColumns(now, origin)}
      FROM unnest(${merchantIds}::uuid[]) WITH ORDINALITY AS requested (id, item_number)
        JOIN merchants USING (id) JOIN cities ON cities.id = city_id
      ORDER BY item_number`,
    ),
  );
}

/** One cluster for each grid cell that has a match, largest first. */
export function selectCellClusters(
  database: Database,
  criteria: SearchCriteria,
  cellSize: CellSize,
): Promise<MapCluster[]> {
  const condition = sql`
    ${buildFilterCondition(criteria)} AND ${buildTokenCondition(criteria)} AND ${buildRadiusFilter(criteria)}`;
  return queryRows(
    database,
    sql`
    SELECT count, json_build_object('south', south, 'west', west, 'north', north, 'east', east) AS bounds,
      CASE WHEN count = 1 THEN (
        SELECT json_build_object('id', id, 'name', name, 'nameEn', name_en, 'categoryIds', category_ids,
          'rating', rating)
        FROM merchants WHERE ${condition} AND lat = south AND lng = west
      ) END AS merchant
    FROM (
      SELECT count(*), min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
      FROM merchants WHERE ${condition}
      GROUP BY floor(lat / ${cellSize.latDegrees})::integer, floor(lng / ${cellSize.lngDegrees})::integer
    ) cells
    ORDER BY count DESC, south, west`,
  );
}
