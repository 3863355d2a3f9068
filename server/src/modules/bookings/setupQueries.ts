import type { BookingResource, BookingResourceInput, BookingSettings } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRow, queryRows, toJsonb } from '../../infrastructure/database';

const DEFAULT_SETTINGS: BookingSettings = { slotMinutes: 30, capacity: 5, horizonDays: 30, isAutoConfirmed: false };

export async function selectBookingSettings(database: Database, merchantId: string): Promise<BookingSettings> {
  const settings = await queryOptionalRow<BookingSettings>(
    database,
    sql`SELECT * FROM booking_settings WHERE merchant_id = ${merchantId}`,
  );
  return settings ?? DEFAULT_SETTINGS;
}

export function upsertBookingSettings(
  database: Database,
  merchantId: string,
  { slotMinutes, capacity, horizonDays, isAutoConfirmed }: BookingSettings,
): Promise<BookingSettings> {
  return queryRow(
    database,
    sql`
    INSERT INTO booking_settings (merchant_id, slot_minutes, capacity, horizon_days, is_auto_confirmed)
    VALUES (${merchantId}, ${slotMinutes}, ${capacity}, ${horizonDays}, ${isAutoConfirmed})
    ON CONFLICT (merchant_id) DO UPDATE SET slot_minutes = excluded.slot_minutes, capacity = excluded.capacity,
      horizon_days = excluded.horizon_days, is_auto_confirmed = excluded.is_auto_confirmed
    RETURNING *`,
  );
}

export function selectResources(database: Database, merchantId: string): Promise<BookingResource[]> {
  return queryRows(
    database,
    sql`SELECT * FROM booking_resources WHERE merchant_id = ${merchantId} ORDER BY sort_order`,
  );
}

export function selectListedResource(
  database: Database,
  merchantId: string,
  resourceId: string,
): Promise<BookingResource | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT * FROM booking_resources WHERE merchant_id = ${merchantId} AND id = ${resourceId} AND is_listed`,
  );
}

export function insertResource(
  database: Database,
  merchantId: string,
  input: BookingResourceInput,
): Promise<BookingResource> {
  return queryRow(
    database,
    sql`
    INSERT INTO booking_resources (merchant_id, name, title, department, hours, capacity, is_listed)
    VALUES (${merchantId}, ${input.name}, ${input.title}, ${input.department}, ${toJsonb(input.hours)},
      ${input.capacity}, ${input.isListed})
    RETURNING *`,
  );
}

export function updateResource(
  database: Database,
  merchantId: string,
  resourceId: string,
  input: BookingResourceInput,
): Promise<BookingResource | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE booking_resources SET name = ${input.name}, title = ${input.title}, department = ${input.department},
      hours = ${toJsonb(input.hours)}, capacity = ${input.capacity}, is_listed = ${input.isListed}
    WHERE merchant_id = ${merchantId} AND id = ${resourceId} RETURNING *`,
  );
}
