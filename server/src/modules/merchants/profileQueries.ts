import { listOpenMinuteRanges, type OpeningHours } from '@tandian/contracts';
import sql, { raw, type Sql } from 'sql-template-tag';
import { type Database, executeStatement, queryRow, queryRows, toJsonb } from '../../infrastructure/database';
import type { MerchantProfile } from './merchantProfile';
import { buildSearchColumns } from './searchTokens';

const IMPORTED_COLUMNS = [
  'name',
  'name_en',
  'category_ids',
  'tags',
  'city_id',
  'address',
  'district',
  'lat',
  'lng',
  'phone',
  'hours',
  'open_minutes',
  'search_tokens',
  'search_text',
];
const PROFILE_COLUMNS = [...IMPORTED_COLUMNS, 'external_id', 'listed_spend', 'photo_media_ids', 'dishes'];

function listColumns(columns: string[], prefix = ''): Sql {
  return raw(columns.map((column) => prefix + column).join(', '));
}

function formatOpenMinutes(hours: OpeningHours): string {
  return `{${listOpenMinuteRanges(hours)
    .map(([start, end]) => `[${start},${end})`)
    .join(',')}}`;
}

/** The profile and the columns that derive from it, by column name. */
export function toMerchantRecord(profile: MerchantProfile) {
  const { searchTokens, searchText } = buildSearchColumns(profile);
  return {
    external_id: profile.externalId,
    name: profile.name,
    name_en: profile.nameEn,
    category_ids: profile.categoryIds,
    tags: profile.tags,
    city_id: profile.cityId,
    address: profile.address,
    district: profile.district,
    lat: profile.lat,
    lng: profile.lng,
    phone: profile.phone,
    hours: profile.hours,
    open_minutes: profile.hours && formatOpenMinutes(profile.hours),
    listed_spend: profile.listedSpend,
    photo_media_ids: profile.photoMediaIds,
    dishes: profile.dishes,
    search_tokens: searchTokens,
    search_text: searchText,
  };
}

function buildInsert(profiles: MerchantProfile[]): Sql {
  return sql`
    INSERT INTO merchants (${listColumns(PROFILE_COLUMNS)}) SELECT ${listColumns(PROFILE_COLUMNS)}
    FROM jsonb_populate_recordset(NULL::merchants, ${toJsonb(profiles.map(toMerchantRecord))})`;
}

export async function insertMerchant(database: Database, profile: MerchantProfile): Promise<string> {
  const { id } = await queryRow<{ id: string }>(database, sql`${buildInsert([profile])} RETURNING id`);
  return id;
}

export async function updateMerchantRow(
  database: Database,
  merchantId: string,
  profile: MerchantProfile,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE merchants SET (${listColumns(PROFILE_COLUMNS)}) = (
      SELECT ${listColumns(PROFILE_COLUMNS)}
      FROM jsonb_populate_record(NULL::merchants, ${toJsonb(toMerchantRecord(profile))}))
    WHERE id = ${merchantId}`,
  );
}

/** Returns one row for each merchant that changed. Claimed and closed merchants are left as they are. */
export function upsertImportedMerchants(
  database: Database,
  profiles: MerchantProfile[],
): Promise<{ isCreated: boolean }[]> {
  return queryRows(
    database,
    sql`
    ${buildInsert(profiles)}
    ON CONFLICT (external_id) DO UPDATE
    SET (${listColumns(IMPORTED_COLUMNS)}) = (${listColumns(IMPORTED_COLUMNS, 'excluded.')})
    WHERE merchants.owner_user_id IS NULL AND merchants.status = 'active'
      AND (${listColumns(IMPORTED_COLUMNS, 'merchants.')}) IS DISTINCT FROM (${listColumns(IMPORTED_COLUMNS, 'excluded.')})
    RETURNING xmax = 0 AS is_created`,
  );
}

export async function selectProtectedExternalIds(
  database: Database,
  externalIds: (string | null)[],
): Promise<string[]> {
  const rows = await queryRows<{ externalId: string }>(
    database,
    sql`
    SELECT external_id FROM merchants
    WHERE external_id = ANY (${externalIds}) AND (owner_user_id IS NOT NULL OR status = 'closed')`,
  );
  return rows.map((row) => row.externalId);
}

/** The stored values of the fields that an import file can omit. */
export function selectOptionalFields(
  database: Database,
  externalIds: (string | null)[],
): Promise<Partial<MerchantProfile>[]> {
  return queryRows(
    database,
    sql`
    SELECT external_id, name_en, tags, address, district, phone, hours, dishes
    FROM merchants WHERE external_id = ANY (${externalIds})`,
  );
}
