import { type Coordinates, idSchema, type MerchantSummary, type Page, type SearchQuery } from '@tandian/contracts';
import sql, { join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { type Database, queryRows } from '../../infrastructure/database';
import { buildPage, decodeCursor } from '../../infrastructure/pagination';
import { buildSummaryColumns } from '../merchants/queries';
import { isCjkTerm, listBigrams, splitSearchTerms, toCategoryToken, toLexeme } from '../merchants/searchTokens';

const sortKeySchema = z.tuple([z.number(), idSchema]);

function buildTermCondition(cityId: number, term: string): Sql {
  if (!isCjkTerm(term)) {
    return sql`search_tokens @@ ${`${toLexeme(cityId, term)}:*`}::tsquery`;
  }
  const bigrams = listBigrams(term);
  const lexemes = (bigrams.length > 0 ? bigrams : [term]).map((token) => toLexeme(cityId, token));
  // Bigrams can match at separate positions, so the whole term is checked again.
  return sql`search_tokens @@ ${lexemes.join(' & ')}::tsquery AND strpos(search_text, ${term}) > 0`;
}

function buildConditions({ cityId, query, categoryId }: SearchQuery): Sql[] {
  const conditions = [sql`status = 'active'`, sql`city_id = ${cityId}`];
  if (query) {
    const terms = splitSearchTerms(query);
    conditions.push(...(terms.length > 0 ? terms.map((term) => buildTermCondition(cityId, term)) : [sql`false`]));
  }
  if (categoryId) {
    conditions.push(sql`search_tokens @@ ${toLexeme(cityId, toCategoryToken(categoryId))}::tsquery`);
  }
  return conditions;
}

export async function selectMatchingMerchants(
  database: Database,
  search: SearchQuery,
  origin: Coordinates,
  now: Date,
): Promise<Page<MerchantSummary>> {
  const conditions = buildConditions(search);
  const cursorKey = decodeCursor(search.cursor, sortKeySchema);
  const isNearestFirst = search.sort === 'distance';
  const sortKey = isNearestFirst ? sql`location <-> project_location(${origin.lat}, ${origin.lng})` : sql`rating_score`;
  const direction = isNearestFirst ? sql`ASC` : sql`DESC`;
  if (cursorKey) {
    conditions.push(sql`(${sortKey}, id) ${isNearestFirst ? sql`>` : sql`<`} (${cursorKey[0]}, ${cursorKey[1]})`);
  }
  // The GiST index orders by distance alone, so ties are fetched whole and sorted by id outside.
  const rows = await queryRows<MerchantSummary & { sortKey: number }>(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, origin)}, sort_key
    FROM (
      SELECT id, ${sortKey} AS sort_key FROM merchants WHERE ${join(conditions, ' AND ')}
      ORDER BY ${isNearestFirst ? sql`sort_key` : sql`sort_key DESC, id DESC`}
      FETCH FIRST (${search.limit + 1}) ROWS WITH TIES
    ) matches JOIN merchants USING (id) JOIN cities ON cities.id = city_id
    ORDER BY sort_key ${direction}, merchants.id ${direction} LIMIT ${search.limit + 1}`,
  );
  return buildPage(rows, search.limit, (row) => [row.sortKey, row.id]);
}
