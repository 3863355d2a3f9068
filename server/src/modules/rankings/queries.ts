import type {
  MerchantSummary,
  Page,
  PageQuery,
  RankedPerson,
  Ranking,
  RankingInput,
  RankingKey,
  RankingSummary,
} from '@tandian/contracts';
import sql from 'sql-template-tag';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonb,
} from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildSummaryColumns } from '../merchants/queries';

const RANKING_SELECTION = sql`
  SELECT rankings.*, cities.name AS city_name, cities.name_zh AS city_name_zh
  FROM rankings JOIN cities ON cities.id = city_id`;

export function selectRanking(database: Database, { cityId, kind }: RankingKey): Promise<RankingSummary | undefined> {
  return queryOptionalRow(database, sql`${RANKING_SELECTION} WHERE city_id = ${cityId} AND kind = ${kind}`);
}

export function selectRankings(database: Database, page: PageQuery): Promise<Page<RankingSummary>> {
  return queryPage(database, RANKING_SELECTION, page);
}

/** Leaves out the people of closed merchants. The others keep their ranks. */
export async function selectRankingEntries(
  database: Database,
  { id, kind }: RankingSummary,
  now: Date,
): Promise<Ranking['entries']> {
  const rows = await queryRows<MerchantSummary & { person: Omit<RankedPerson, 'kind'> }>(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, null)},
      json_build_object('id', ranking_entries.id, 'merchantId', merchant_id, 'rank', rank, 'personLabel', person_label,
        'specialty', specialty, 'score', score, 'stars', stars) AS person
    FROM ranking_entries JOIN merchants ON merchants.id = merchant_id JOIN cities ON cities.id = city_id
    WHERE ranking_id = ${id} AND merchants.status = 'active' ORDER BY rank, person_label`,
  );
  return rows.map(({ person, ...merchant }) => ({ ...person, kind, merchant }));
}

export function selectRankedPeople(database: Database, merchantId: string): Promise<RankedPerson[]> {
  return queryRows(
    database,
    sql`
    SELECT ranking_entries.*, kind FROM ranking_entries JOIN rankings ON rankings.id = ranking_id
    WHERE merchant_id = ${merchantId} ORDER BY rank, person_label`,
  );
}

export function upsertRanking(
  database: Database,
  { cityId, kind, title, criteria, rankedOn }: RankingKey & RankingInput,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    sql`
    INSERT INTO rankings (city_id, kind, title, criteria, ranked_on, created_at)
    VALUES (${cityId}, ${kind}, ${title}, ${criteria}, ${rankedOn}, ${now})
    ON CONFLICT (city_id, kind) DO UPDATE
    SET title = excluded.title, criteria = excluded.criteria, ranked_on = excluded.ranked_on RETURNING id`,
  );
}

export async function replaceRankingEntries(
  database: Database,
  rankingId: string,
  entries: RankingInput['entries'],
): Promise<void> {
  await executeStatement(database, sql`DELETE FROM ranking_entries WHERE ranking_id = ${rankingId}`);
  await executeStatement(
    database,
    sql`
    INSERT INTO ranking_entries (ranking_id, rank, merchant_id, person_label, specialty, score, stars)
    SELECT ${rankingId}, rank() OVER (ORDER BY score DESC), entries.*
    FROM jsonb_to_recordset(${toJsonb(entries)})
      AS entries ("merchantId" uuid, "personLabel" text, specialty text, score numeric(4, 1), stars integer)`,
  );
}

export function deleteRankingRow(
  database: Database,
  { cityId, kind }: RankingKey,
): Promise<{ id: string; title: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`DELETE FROM rankings WHERE city_id = ${cityId} AND kind = ${kind} RETURNING id, title`,
  );
}
