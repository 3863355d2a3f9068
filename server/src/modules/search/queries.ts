import type { MapCluster, MerchantSummary } from '@tandian/contracts';
import sql, { join, type Sql } from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRows } from '../../infrastructure/database';
import { buildSummaryColumns } from '../merchants/queries';
import type { CellSize } from './clusterGrid';
import {
  buildMatchCondition,
  buildProjectedDistance,
  buildRadiusFilter,
  type SearchCriteria,
  toProjectedMeters,
} from './conditions';
import type { SortTier } from './sortTiers';

/** Up to this many merchants in a radius, reading them all is cheaper than scanning the city in sort order. */
const MAX_RADIUS_SCAN_ROWS = 4000;
/** With a smaller limit, the planner scans in sort order even for a keyword that nothing matches. */
const MIN_FETCHED_ROWS = 21;

export interface SortPosition {
  sortKey: number;
  id: string;
}

/** PostgreSQL assumes one selectivity for every circle, so the merchants inside it are counted from the index first. */
async function chooseRadiusCondition(database: Database, criteria: SearchCriteria, radiusMeters: number): Promise<Sql> {
  const { cityId, origin } = criteria;
  const indexedCondition = sql`
    location <@ circle(project_location(${origin.lat}, ${origin.lng}), ${toProjectedMeters(radiusMeters, origin)})`;
  const excessRow = await queryOptionalRow(
    database,
    sql`
    SELECT FROM merchants WHERE status = 'active' AND city_id = ${cityId} AND ${indexedCondition}
    OFFSET ${MAX_RADIUS_SCAN_ROWS} LIMIT 1`,
  );
  return excessRow ? buildRadiusFilter(criteria) : indexedCondition;
}

export async function selectTierMerchants(
  database: Database,
  criteria: SearchCriteria,
  tier: SortTier,
  { after, rowCount }: { after?: SortPosition; rowCount: number },
): Promise<(MerchantSummary & SortPosition)[]> {
  const { origin, radiusMeters, now } = criteria;
  const { key, keyType, direction, comparison } = {
    distance: { key: buildProjectedDistance(origin), keyType: sql`float8`, direction: sql`ASC`, comparison: sql`>` },
    rating: { key: sql`rating_score`, keyType: sql`float8`, direction: sql`DESC`, comparison: sql`<` },
    spend: { key: sql`avg_spend`, keyType: sql`integer`, direction: sql`ASC`, comparison: sql`>` },
  }[tier.order];
  const isNearestFirst = tier.order === 'distance';

  const conditions = [buildMatchCondition(criteria, tier.scope)];
  if (tier.condition) {
    conditions.push(tier.condition);
  }
  if (after) {
    conditions.push(sql`(${key}, id) ${comparison} (${after.sortKey}::float8::${keyType}, ${after.id})`);
  }
  // Nearest first, the radius only ends the list, so the outer query applies it.
  if (radiusMeters !== undefined && !isNearestFirst) {
    conditions.push(await chooseRadiusCondition(database, criteria, radiusMeters));
  }
  // The GiST index orders by distance alone, so ties are fetched whole and sorted by id outside.
  return queryRows(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, origin)}, sort_key
    FROM (
      SELECT id, ${key} AS sort_key FROM merchants WHERE ${join(conditions, ' AND ')}
      ORDER BY ${isNearestFirst ? sql`sort_key` : sql`sort_key ${direction}, id ${direction}`}
      FETCH FIRST (${Math.max(rowCount, MIN_FETCHED_ROWS)}) ROWS WITH TIES
    ) matches JOIN merchants USING (id) JOIN cities ON cities.id = city_id
    WHERE ${buildRadiusFilter(criteria)}
    ORDER BY sort_key ${direction}, merchants.id ${direction} LIMIT ${rowCount}`,
  );
}

/** One cluster for each grid cell that has a match, largest first. */
export function selectCellClusters(
  database: Database,
  criteria: SearchCriteria,
  cellSize: CellSize,
): Promise<MapCluster[]> {
  const condition = sql`${buildMatchCondition(criteria)} AND ${buildRadiusFilter(criteria)}`;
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
      GROUP BY floor(lat / ${cellSize.latDegrees}), floor(lng / ${cellSize.lngDegrees})
    ) cells
    ORDER BY count DESC, south, west`,
  );
}
