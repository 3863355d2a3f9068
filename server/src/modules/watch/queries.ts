import type { MerchantSummary, WatchMerchant, WatchVoucher } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, queryRows } from '../../infrastructure/database';
import { buildMerchantReference } from '../merchants/queries';

const MAX_VOUCHER_COUNT = 50;
const MAX_DISH_COUNT = 5;
const MAX_DEAL_COUNT = 3;

/** In the order of `matches`. */
export async function selectWatchMerchants(
  database: Database,
  matches: Pick<MerchantSummary, 'id' | 'distanceMeters' | 'topDish'>[],
  now: Date,
): Promise<WatchMerchant[]> {
  const merchantIds = matches.map((match) => match.id);
  const distances = matches.map((match) => match.distanceMeters);
  const merchants = await queryRows<WatchMerchant>(
    database,
    sql`
    SELECT merchants.id, merchants.name, name_en, address, currency, avg_spend, rating, distance_meters,
      array(SELECT dish ->> 'name' FROM jsonb_array_elements(dishes) dish) AS dish_names,
      array(
        SELECT json_build_object('id', deals.id, 'title', title, 'price', price) FROM deals
        WHERE merchant_id = merchants.id AND stock > 0 AND is_deal_on_sale(deals, services, ${now})
        ORDER BY price, deals.id LIMIT ${MAX_DEAL_COUNT}) AS deals
    FROM unnest(${merchantIds}::uuid[], ${distances}::integer[]) WITH ORDINALITY matches (id, distance_meters, ordinal)
      JOIN merchants USING (id) JOIN cities ON cities.id = city_id
    ORDER BY ordinal`,
  );
  return merchants.map((merchant, index) => {
    const topDish = matches[index]?.topDish;
    const dishNames = topDish ? [...new Set([topDish, ...merchant.dishNames])] : [];
    return { ...merchant, dishNames: dishNames.slice(0, MAX_DISH_COUNT) };
  });
}

/** Soonest expiry first. */
export function selectUnusedVouchers(database: Database, userId: string, now: Date): Promise<WatchVoucher[]> {
  return queryRows(
    database,
    sql`
    SELECT vouchers.id, code, vouchers.title, subtitle, valid_to, vouchers.expires_at, unit_index,
      cardinality(unit_prices) AS unit_count, ${buildMerchantReference(sql`vouchers.merchant_id`)} AS merchant
    FROM vouchers JOIN orders ON orders.id = order_id
    WHERE vouchers.user_id = ${userId} AND vouchers.status = 'unused' AND vouchers.expires_at > ${now}
    ORDER BY vouchers.expires_at, order_id, unit_index LIMIT ${MAX_VOUCHER_COUNT}`,
  );
}
