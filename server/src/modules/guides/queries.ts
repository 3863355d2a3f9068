import {
  type Guide,
  type GuideEntry,
  type GuideEntryQuery,
  type GuideInput,
  type GuideQuery,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@tandian/contracts';
import sql, { bulk, empty, type Sql } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildSummaryColumns } from '../merchants/queries';

type GuideRow = Omit<Guide, 'entries'>;

const GUIDE_SELECTION = sql`
  SELECT guides.*, cities.name AS city_name, cities.name_zh AS city_name_zh
  FROM guides JOIN cities ON cities.id = city_id`;

export function selectGuide(database: Database, guideId: string): Promise<GuideRow | undefined> {
  return queryOptionalRow(database, sql`${GUIDE_SELECTION} WHERE guides.id = ${guideId}`);
}

export function lockGuide(database: Database, guideId: string): Promise<GuideRow | undefined> {
  return queryOptionalRow(database, sql`${GUIDE_SELECTION} WHERE guides.id = ${guideId} FOR UPDATE OF guides`);
}

export function selectPublishedGuides(
  database: Database,
  { section, cityId, countryCode, ...page }: GuideQuery,
): Promise<Page<GuideRow>> {
  return queryPage(
    database,
    sql`
    ${GUIDE_SELECTION} WHERE is_published
    ${section ? sql`AND section = ${section}` : empty}
    ${cityId ? sql`AND city_id = ${cityId}` : empty}
    ${countryCode ? sql`AND country_code = ${countryCode}` : empty}`,
    page,
  );
}

export function selectAllGuides(database: Database, page: PageQuery): Promise<Page<GuideRow>> {
  return queryPage(database, GUIDE_SELECTION, page);
}

/** Leaves out closed merchants. `selection` returns rows of guide_entries. */
async function queryEntries(database: Database, selection: Sql, order: Sql, now: Date): Promise<GuideEntry[]> {
  const rows = await queryRows<Omit<GuideEntry, 'merchant'> & GuideEntry['merchant']>(
    database,
    sql`
    SELECT merchant_id, note, venue, activity, ${buildSummaryColumns(now, null)}
    FROM (${selection}) entries JOIN merchants ON merchants.id = merchant_id JOIN cities ON cities.id = city_id
    WHERE merchants.status = 'active' ORDER BY ${order} LIMIT ${MAX_PAGE_SIZE}`,
  );
  return rows.map(({ merchantId, note, venue, activity, ...merchant }) => ({
    merchantId,
    note,
    venue,
    activity,
    merchant,
  }));
}

export function selectGuideEntries(database: Database, guideId: string, now: Date): Promise<GuideEntry[]> {
  return queryEntries(database, sql`SELECT * FROM guide_entries WHERE guide_id = ${guideId}`, sql`sort_order`, now);
}

/** A merchant that several guides cover appears once, with its most recently updated entry. */
export function selectSectionEntries(
  database: Database,
  { section, cityId, minAge, maxAge, setting }: GuideEntryQuery,
  now: Date,
): Promise<GuideEntry[]> {
  const selection = sql`
    SELECT DISTINCT ON (merchant_id) guide_entries.* FROM guide_entries JOIN guides ON guides.id = guide_id
    WHERE is_published AND section = ${section} AND city_id = ${cityId}
      ${minAge === undefined ? empty : sql`AND (activity ->> 'maxAge')::integer >= ${minAge}`}
      ${maxAge === undefined ? empty : sql`AND (activity ->> 'minAge')::integer <= ${maxAge}`}
      ${setting ? sql`AND activity ->> 'setting' = ${setting}` : empty}
    ORDER BY merchant_id, updated_at DESC`;
  return queryEntries(database, selection, sql`rating_score DESC, merchant_id`, now);
}

export async function upsertGuide(database: Database, guideId: string, guide: GuideInput, now: Date): Promise<void> {
  const columns = sql`
    section, city_id, title, subtitle, cover_media_id, author_name, author_title, text, is_published, updated_at`;
  const values = sql`
    ${guide.section}, ${guide.cityId}, ${guide.title}, ${guide.subtitle}, ${guide.coverMediaId}, ${guide.authorName},
    ${guide.authorTitle}, ${guide.text}, ${guide.isPublished}, ${now}`;
  await executeStatement(
    database,
    sql`
    INSERT INTO guides (id, created_at, ${columns}) VALUES (${guideId}, ${now}, ${values})
    ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values})`,
  );
}

export async function replaceGuideEntries(
  database: Database,
  guideId: string,
  entries: GuideInput['entries'],
): Promise<void> {
  await executeStatement(database, sql`DELETE FROM guide_entries WHERE guide_id = ${guideId}`);
  const rows = entries.map(({ merchantId, note, venue, activity }, index) => [
    guideId,
    merchantId,
    index,
    note,
    toJsonb(venue),
    toJsonb(activity),
  ]);
  if (rows.length > 0) {
    await executeStatement(
      database,
      sql`INSERT INTO guide_entries (guide_id, merchant_id, sort_order, note, venue, activity) VALUES ${bulk(rows)}`,
    );
  }
}

export async function deleteGuideRow(database: Database, guideId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM guides WHERE id = ${guideId}`);
}
