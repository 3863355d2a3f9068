import {
  type DeliverySettings,
  type DeliveryTerms,
  idSchema,
  type MenuItem,
  type Page,
  type TakeoutMerchant,
  type TakeoutMerchantQuery,
} from '@tandian/contracts';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonb,
} from '../../infrastructure/database';
import { buildPage, decodeCursor } from '../../infrastructure/pagination';
import { buildSummaryColumns } from '../merchants/queries';
import { buildPromotionsSelection } from '../promotions/queries';

const DEFAULT_RADIUS_METERS = 3000;
const DEFAULT_LEAD_MINUTES = 30;

const distanceKeySchema = z.tuple([z.number(), idSchema]);

/** The `DeliveryTerms` of a merchant, with the defaults for one that has saved no settings. */
function buildTerms(merchantId: Sql | string): Sql {
  return sql`(
    SELECT json_build_object('minSubtotal', coalesce(min_subtotal, 0), 'deliveryFee', coalesce(delivery_fee, 0),
      'radiusMeters', coalesce(radius_meters, ${DEFAULT_RADIUS_METERS}),
      'leadMinutes', coalesce(lead_minutes, ${DEFAULT_LEAD_MINUTES}),
      'isSecondHalfPrice', is_second_half_price, 'freeDeliveryMinSubtotal', free_delivery_min_subtotal)
    FROM (${buildPromotionsSelection(merchantId)}) promotions
    LEFT JOIN delivery_settings ON merchant_id = ${merchantId})`;
}

/** Nearest first. A merchant with an empty menu is left out. */
export async function selectTakeoutMerchants(
  database: Database,
  { cityId, lat, lng, cursor, limit }: TakeoutMerchantQuery,
  now: Date,
): Promise<Page<TakeoutMerchant>> {
  const key = decodeCursor(cursor, distanceKeySchema);
  const distance = sql`merchants.location <-> project_location(${lat}, ${lng})`;
  // The GiST index orders by distance alone, so ties are fetched whole and sorted by id outside.
  // OFFSET 0 has the menu checked for each merchant in that order, instead of joined for the whole city.
  const rows = await queryRows<TakeoutMerchant & { sortDistance: number }>(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, { lat, lng })}, ${buildTerms(sql`merchants.id`)} AS terms, sort_distance
    FROM (
      SELECT *, ${distance} AS sort_distance FROM merchants
      WHERE city_id = ${cityId} AND status = 'active' AND 'takeout' = ANY (services)
        AND EXISTS (SELECT FROM menu_items WHERE merchant_id = merchants.id OFFSET 0)
        ${key ? sql`AND (${distance}, id) > (${key[0]}, ${key[1]})` : empty}
      ORDER BY sort_distance FETCH FIRST (${limit + 1}) ROWS WITH TIES
    ) merchants JOIN cities ON cities.id = city_id
    ORDER BY sort_distance, merchants.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.sortDistance, row.id]);
}

export function selectMenuItems(database: Database, merchantId: string): Promise<MenuItem[]> {
  return queryRows(database, sql`SELECT * FROM menu_items WHERE merchant_id = ${merchantId} ORDER BY sort_index`);
}

export async function upsertMenuItem(database: Database, merchantId: string, item: MenuItem): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO menu_items (id, merchant_id, section, name, description, media_id, variants, is_sold_out)
    VALUES (${item.id}, ${merchantId}, ${item.section}, ${item.name}, ${item.description}, ${item.mediaId},
      ${toJsonb(item.variants)}, ${item.isSoldOut})
    ON CONFLICT (id) DO UPDATE SET section = excluded.section, name = excluded.name, description = excluded.description,
      media_id = excluded.media_id, variants = excluded.variants, is_sold_out = excluded.is_sold_out`,
  );
}

export function updateMenuItemSoldOut(
  database: Database,
  merchantId: string,
  itemId: string,
  isSoldOut: boolean,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE menu_items SET is_sold_out = ${isSoldOut} WHERE id = ${itemId} AND merchant_id = ${merchantId} RETURNING id`,
  );
}

export function deleteMenuItemRow(
  database: Database,
  merchantId: string,
  itemId: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`DELETE FROM menu_items WHERE id = ${itemId} AND merchant_id = ${merchantId} RETURNING id`,
  );
}

export async function selectDeliveryTerms(database: Database, merchantId: string): Promise<DeliveryTerms> {
  const { terms } = await queryRow<{ terms: DeliveryTerms }>(database, sql`SELECT ${buildTerms(merchantId)} AS terms`);
  return terms;
}

export async function upsertDeliverySettings(
  database: Database,
  merchantId: string,
  { minSubtotal, deliveryFee, radiusMeters, leadMinutes }: DeliverySettings,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO delivery_settings (merchant_id, min_subtotal, delivery_fee, radius_meters, lead_minutes)
    VALUES (${merchantId}, ${minSubtotal}, ${deliveryFee}, ${radiusMeters}, ${leadMinutes})
    ON CONFLICT (merchant_id) DO UPDATE SET min_subtotal = excluded.min_subtotal, delivery_fee = excluded.delivery_fee,
      radius_meters = excluded.radius_meters, lead_minutes = excluded.lead_minutes`,
  );
}
