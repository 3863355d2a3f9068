import type { Coordinates, Merchant, MerchantService } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow } from '../../infrastructure/database';
import type { MerchantProfile } from './merchantProfile';

export type MerchantRow = Omit<Merchant, 'phoneMasked'> & MerchantProfile;

const BASE_COLUMNS = sql`
  merchants.id, merchants.name, merchants.name_en, merchants.category_ids, merchants.city_id, merchants.address,
  merchants.district, merchants.lat, merchants.lng, merchants.hours, merchants.avg_spend, merchants.rating,
  merchants.review_count, merchants.services, cities.time_zone, cities.currency`;

/** The columns of `MerchantSummary`, for a query on `merchants JOIN cities`. */
export function buildSummaryColumns(now: Date, origin: Coordinates | null): Sql {
  const distanceMeters = origin
    ? sql`round((merchants.location <-> project_location(${origin.lat}, ${origin.lng}))
        * cos(radians(${origin.lat})))::integer`
    : sql`NULL`;
  return sql`
    ${BASE_COLUMNS}, ${distanceMeters} AS distance_meters,
    merchants.photo_media_ids[1] AS cover_media_id,
    coalesce(
      (SELECT ranked_dishes -> 0 ->> 'name' FROM review_statistics WHERE merchant_id = merchants.id),
      merchants.dishes -> 0 ->> 'name') AS top_dish,
    (SELECT value FROM promotions WHERE merchant_id = merchants.id AND kind = 'scan_discount_pct'
      AND 'scan_pay' = ANY (merchants.services)) AS scan_discount_basis_points,
    (SELECT json_build_object('title', title, 'price', price) FROM deals
      WHERE deals.merchant_id = merchants.id AND stock > 0 AND is_deal_on_sale(deals, merchants.services, ${now})
      ORDER BY price LIMIT 1) AS top_deal`;
}

/** A `MerchantReference` for the merchant id in `idColumn`. */
export function buildMerchantReference(idColumn: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', referenced.id, 'name', referenced.name, 'nameEn', referenced.name_en,
      'address', referenced.address, 'timeZone', time_zone, 'coverMediaId', referenced.photo_media_ids[1])
    FROM merchants referenced JOIN cities ON cities.id = referenced.city_id WHERE referenced.id = ${idColumn})`;
}

export function selectMerchant(database: Database, merchantId: string): Promise<MerchantRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT ${BASE_COLUMNS}, external_id, tags, phone, listed_spend, sub_scores, photo_media_ids, dishes,
      owner_user_id, status
    FROM merchants JOIN cities ON cities.id = city_id WHERE merchants.id = ${merchantId}`,
  );
}

export async function lockMerchant(database: Database, merchantId: string): Promise<void> {
  await executeStatement(database, sql`SELECT FROM merchants WHERE id = ${merchantId} FOR NO KEY UPDATE`);
}

export function updateMerchantService(
  database: Database,
  merchantId: string,
  service: MerchantService,
  isEnabled: boolean,
): Promise<{ services: MerchantService[] }> {
  return queryRow(
    database,
    sql`
    UPDATE merchants SET services = array_remove(services, ${service}) || ${isEnabled ? [service] : []}::text[]
    WHERE id = ${merchantId} RETURNING services`,
  );
}
