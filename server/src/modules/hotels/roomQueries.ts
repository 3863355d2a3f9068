import type { NightRange, RoomNight, RoomOverride, RoomType } from '@tandian/contracts';
import sql from 'sql-template-tag';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonb,
} from '../../infrastructure/database';

export type RoomTypeRow = RoomType & { merchantId: string };

export function selectRoomTypes(database: Database, merchantId: string): Promise<RoomTypeRow[]> {
  return queryRows(database, sql`SELECT * FROM room_types WHERE merchant_id = ${merchantId} ORDER BY price, id`);
}

export function selectRoomType(database: Database, roomTypeId: string): Promise<RoomTypeRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM room_types WHERE id = ${roomTypeId}`);
}

export function lockRoomType(database: Database, roomTypeId: string): Promise<RoomTypeRow> {
  return queryRow(database, sql`SELECT * FROM room_types WHERE id = ${roomTypeId} FOR NO KEY UPDATE`);
}

export async function upsertRoomType(database: Database, merchantId: string, roomType: RoomType): Promise<void> {
  const { id, name, description, mediaId, price, roomCount, hourlyRate, isListed } = roomType;
  await executeStatement(
    database,
    sql`
    INSERT INTO room_types (id, merchant_id, name, description, media_id, price, room_count, hourly_rate, is_listed)
    VALUES (${id}, ${merchantId}, ${name}, ${description}, ${mediaId}, ${price}, ${roomCount}, ${toJsonb(hourlyRate)},
      ${isListed})
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, description = excluded.description,
      media_id = excluded.media_id, price = excluded.price, room_count = excluded.room_count,
      hourly_rate = excluded.hourly_rate, is_listed = excluded.is_listed`,
  );
}

export function selectRoomNights(
  database: Database,
  roomTypeId: string,
  { checkIn, checkOut }: NightRange,
): Promise<RoomNight[]> {
  return queryRows(
    database,
    sql`
    WITH nights AS (
      SELECT generate_series(${checkIn}::date, ${checkOut}::date - 1, interval '1 day')::date AS date)
    SELECT nights.date, coalesce(overrides.price, room_types.price) AS price,
      coalesce(overrides.room_count, room_types.room_count) AS room_count,
      num_nonnulls(overrides.price, overrides.room_count) > 0 AS is_overridden,
      (SELECT count(*) FROM room_stays
        WHERE room_type_id = room_types.id AND check_in <= nights.date AND check_out > nights.date) AS booked_count
    FROM room_types CROSS JOIN nights
    LEFT JOIN room_overrides overrides ON overrides.room_type_id = room_types.id AND overrides.date = nights.date
    WHERE room_types.id = ${roomTypeId} ORDER BY nights.date`,
  );
}

/** A value equal to the room type's own is stored as null, so that it follows later edits of the room type. */
export async function upsertRoomOverrides(
  database: Database,
  roomTypeId: string,
  { firstDate, lastDate, price, roomCount }: RoomOverride,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO room_overrides (room_type_id, date, price, room_count)
    SELECT id, generate_series(${firstDate}::date, ${lastDate}::date, interval '1 day')::date,
      nullif(${price}, price), nullif(${roomCount}, room_count)
    FROM room_types WHERE id = ${roomTypeId}
    ON CONFLICT (room_type_id, date) DO UPDATE SET price = excluded.price, room_count = excluded.room_count`,
  );
}
