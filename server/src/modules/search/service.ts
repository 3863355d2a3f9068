import {
  type Bounds,
  idSchema,
  type MapCluster,
  type MerchantSummary,
  type Page,
  type SearchFilters,
  type SearchQuery,
  type SearchSort,
  searchSortSchema,
} from '@tandian/contracts';
import { z } from 'zod';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { buildPage, decodeCursor } from '../../infrastructure/pagination';
import type { CityRow } from '../cities/queries';
import { getCity } from '../cities/service';
import { splitSearchTerms } from '../merchants/searchTokens';
import { getCellSize, mergeAdjacentClusters } from './clusterGrid';
import type { SearchCriteria } from './conditions';
import { selectCellClusters, selectMerchantSummaries, selectTierPositions, type SortPosition } from './queries';
import { listSortTiers } from './sortTiers';

/** Above every distance, score and amount, and within int4. */
const MAX_SORT_KEY = 2_000_000_000;

const cursorSchema = z
  .tuple([searchSortSchema, z.int().min(0), z.number().min(0).max(MAX_SORT_KEY), idSchema])
  .transform(([sort, tierIndex, sortKey, id]) => ({ sort, tierIndex, sortKey, id }));

/** A city row never changes, so a search saves the round trip for it. */
const cityCache = new Map<number, CityRow>();

async function getCachedCity(context: ServerContext, cityId: number): Promise<CityRow> {
  const city = cityCache.get(cityId) ?? (await getCity(context.pool, cityId));
  cityCache.set(cityId, city);
  return city;
}

function decodeSearchCursor(text: string | undefined, sort: SearchSort) {
  const cursor = decodeCursor(text, cursorSchema);
  if (cursor && cursor.sort !== sort) {
    throw new ApiError('invalid_input', `cursor belongs to sort ${cursor.sort}, received sort ${sort}`);
  }
  return cursor;
}

function buildCriteria(filters: SearchFilters, city: CityRow, now: Date, bounds?: Bounds): SearchCriteria {
  if (bounds && (bounds.south > bounds.north || bounds.west > bounds.east)) {
    throw new ApiError('invalid_input', 'south must not exceed north, and west must not exceed east');
  }
  const origin = { lat: filters.lat ?? city.lat, lng: filters.lng ?? city.lng };
  return { ...filters, terms: splitSearchTerms(filters.query ?? ''), origin, timeZone: city.timeZone, now, bounds };
}

export async function searchMerchants(
  context: ServerContext,
  search: SearchQuery,
  bounds?: Bounds,
): Promise<Page<MerchantSummary>> {
  const { sort, limit } = search;
  const cursor = decodeSearchCursor(search.cursor, sort);
  const criteria = buildCriteria(search, await getCachedCity(context, search.cityId), context.clock.now(), bounds);

  const rows: (SortPosition & { tierIndex: number })[] = [];
  for (const [tierIndex, tier] of listSortTiers(sort, criteria).entries()) {
    if (tierIndex >= (cursor?.tierIndex ?? 0) && rows.length <= limit) {
      const tierRows = await selectTierPositions(context.pool, criteria, tier, {
        after: tierIndex === cursor?.tierIndex ? cursor : undefined,
        rowCount: limit + 1 - rows.length,
      });
      rows.push(...tierRows.map((row) => ({ ...row, tierIndex })));
    }
  }
  const { items, nextCursor } = buildPage(rows, limit, (row) => [sort, row.tierIndex, row.sortKey, row.id]);
  const merchantIds = items.map((row) => row.id);
  return { items: await selectMerchantSummaries(context.pool, criteria, merchantIds), nextCursor };
}

export async function listMapClusters(
  context: ServerContext,
  filters: SearchFilters,
  bounds: Bounds,
): Promise<MapCluster[]> {
  const city = await getCachedCity(context, filters.cityId);
  const criteria = buildCriteria(filters, city, context.clock.now(), bounds);
  const cellSize = getCellSize(bounds, city.lat);
  return mergeAdjacentClusters(await selectCellClusters(context.pool, criteria, cellSize), cellSize);
}
