import {
  type DeliverySettings,
  idSchema,
  type MenuItem,
  type MerchantSummary,
  type Page,
  type TakeoutMerchantQuery,
} from '@tandian/contracts';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { type Database, executeStatement, queryOptionalRow, queryRows, toJsonb } from '../../infrastructure/database';
import { buildPage, decodeCursor } from '../../infrastructure/pagination';
import { buildSummaryColumns } from '../merchants/queries';

const distanceKeySchema = z.tuple([z.number(), idSchema]);

/** Nearest first. A merchant with an empty menu is left out. */
export async function selectTakeoutMerchants(
  database: Database,
  { cityId, lat, lng, cursor, limit }: TakeoutMerchantQuery,
  now: Date,
): Promise<Page<MerchantSummary>> {
  const key = decodeCursor(cursor, distanceKeySchema);
  const distance = sql`merchants.location <-> project_location(${lat}, ${lng})`;
  const rows = await queryRows<MerchantSummary & { sortDistance: number }>(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, { lat, lng })}, ${distance} AS sort_distance
    FROM merchants JOIN cities ON cities.id = city_id
    WHERE city_id = ${cityId} AND status = 'active' AND 'takeout' = ANY (services)
      AND EXISTS (SELECT FROM menu_items WHERE merchant_id = merchants.id)
      ${key ? sql`AND (${distance}, merchants.id) > (${key[0]}, ${key[1]})` : empty}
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

export function selectDeliverySettings(database: Database, merchantId: string): Promise<DeliverySettings | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM delivery_settings WHERE merchant_id = ${merchantId}`);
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
