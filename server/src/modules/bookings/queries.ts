import {
  type Booking,
  type BookingInput,
  type BookingPeriod,
  type BookingSlots,
  type OpenPeriod,
  type Page,
  type PageQuery,
  SLOT_MINUTE_OPTIONS,
} from '@tandian/contracts';
import sql, { empty, type Sql } from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRow, queryRows, toJsonb } from '../../infrastructure/database';
import { buildPage, decodeCursor, instantKeySchema, queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';

interface NewBooking extends Omit<BookingInput, 'slotStart'> {
  merchantId: string;
  userId: string;
  slot: OpenPeriod;
  status: Booking['status'];
  confirmBy: Date;
  remindAt: Date | null;
}

interface SlotSelection {
  merchantId: string;
  resourceId: string | null;
  starts: Date[];
  slotMinutes: number;
  capacity: number;
}

const MAX_SLOT_MINUTES = Math.max(...SLOT_MINUTE_OPTIONS);

/** A pending booking past its deadline reads as declined, even before the minute task stores that. */
function buildColumns(now: Date): Sql {
  return sql`
    id, merchant_id, user_id, slot_start, party_size, note, patient, confirm_by, cancellation_reason, created_at,
    CASE WHEN status = 'pending' AND confirm_by <= ${now} THEN 'declined' ELSE status END AS status,
    ${buildMerchantReference(sql`bookings.merchant_id`)} AS merchant,
    (SELECT nickname FROM users WHERE users.id = bookings.user_id),
    (SELECT json_build_object('name', name, 'department', department) FROM booking_resources
      WHERE booking_resources.id = bookings.resource_id) AS resource`;
}

/** Matches the bookings that reserve capacity. */
function buildActiveCondition(now: Date): Sql {
  return sql`(status = 'confirmed' OR status = 'pending' AND confirm_by > ${now})`;
}

export function insertBooking(database: Database, booking: NewBooking, now: Date): Promise<Booking> {
  return queryRow(
    database,
    sql`
    INSERT INTO bookings (merchant_id, user_id, resource_id, slot_start, slot_end, party_size, note, patient, status,
      confirm_by, remind_at, created_at)
    VALUES (${booking.merchantId}, ${booking.userId}, ${booking.resourceId}, ${booking.slot.start}, ${booking.slot.end},
      ${booking.partySize}, ${booking.note}, ${toJsonb(booking.patient)}, ${booking.status}, ${booking.confirmBy},
      ${booking.remindAt}, ${now})
    RETURNING ${buildColumns(now)}`,
  );
}

export function selectBooking(database: Database, bookingId: string, now: Date): Promise<Booking | undefined> {
  return queryOptionalRow(database, sql`SELECT ${buildColumns(now)} FROM bookings WHERE id = ${bookingId}`);
}

export function lockBooking(database: Database, bookingId: string, now: Date): Promise<Booking | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${buildColumns(now)} FROM bookings WHERE id = ${bookingId} FOR NO KEY UPDATE`,
  );
}

/** Counts overlaps instead of equal starts, because the slot length can change after a booking is made. */
export function selectSlotAvailability(
  database: Database,
  { merchantId, resourceId, starts, slotMinutes, capacity }: SlotSelection,
  now: Date,
): Promise<BookingSlots['items']> {
  return queryRows(
    database,
    sql`
    SELECT DISTINCT start, (
      SELECT count(*) < ${capacity} FROM bookings
      WHERE merchant_id = ${merchantId} AND resource_id IS NOT DISTINCT FROM ${resourceId}
        AND slot_start > start - make_interval(mins => ${MAX_SLOT_MINUTES})
        AND slot_start < start + make_interval(mins => ${slotMinutes})
        AND slot_end > start AND ${buildActiveCondition(now)}) AS is_available
    FROM unnest(${starts}::timestamptz[]) start ORDER BY start`,
  );
}

export async function countUpcomingBookings(
  database: Database,
  merchantId: string,
  userId: string,
  now: Date,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`
    SELECT count(*) FROM bookings
    WHERE user_id = ${userId} AND merchant_id = ${merchantId} AND slot_start > ${now}
      AND ${buildActiveCondition(now)}`,
  );
  return count;
}

async function queryPageBySlot(
  database: Database,
  condition: Sql,
  { cursor, limit }: PageQuery,
  order: 'earliest' | 'latest',
  now: Date,
): Promise<Page<Booking>> {
  const key = decodeCursor(cursor, instantKeySchema);
  const [comparison, direction] = order === 'earliest' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  const rows = await queryRows<Booking>(
    database,
    sql`
    SELECT ${buildColumns(now)} FROM bookings
    WHERE ${condition} ${key ? sql`AND (slot_start, id) ${comparison} (${key[0]}, ${key[1]})` : empty}
    ORDER BY slot_start ${direction}, id ${direction} LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.slotStart, row.id]);
}

export function selectUserBookings(
  database: Database,
  userId: string,
  query: PageQuery & { period: BookingPeriod },
  now: Date,
): Promise<Page<Booking>> {
  const isUpcoming = sql`(slot_end > ${now} AND ${buildActiveCondition(now)})`;
  return query.period === 'upcoming'
    ? queryPageBySlot(database, sql`user_id = ${userId} AND ${isUpcoming}`, query, 'earliest', now)
    : queryPageBySlot(database, sql`user_id = ${userId} AND NOT ${isUpcoming}`, query, 'latest', now);
}

export function selectBookingsInPeriod(
  database: Database,
  merchantId: string,
  { start, end }: OpenPeriod,
  page: PageQuery,
  now: Date,
): Promise<Page<Booking>> {
  const condition = sql`merchant_id = ${merchantId} AND slot_start >= ${start} AND slot_start < ${end}`;
  return queryPageBySlot(database, condition, page, 'earliest', now);
}

export function selectPendingBookings(
  database: Database,
  merchantId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<Booking>> {
  return queryPage(
    database,
    sql`
    SELECT ${buildColumns(now)} FROM bookings
    WHERE merchant_id = ${merchantId} AND status = 'pending' AND confirm_by > ${now}`,
    page,
    'oldest',
  );
}

export function updateBookingStatus(
  database: Database,
  bookingId: string,
  { status, reason }: { status: Booking['status']; reason?: string },
  now: Date,
): Promise<Booking> {
  return queryRow(
    database,
    sql`
    UPDATE bookings SET status = ${status}, cancellation_reason = ${reason ?? null} WHERE id = ${bookingId}
    RETURNING ${buildColumns(now)}`,
  );
}

/** Cancels the pending and confirmed bookings that have not started. `id` identifies the entity that `scope` names. */
export function cancelUpcomingBookings(
  database: Database,
  scope: 'booking' | 'user' | 'merchant',
  id: string,
  now: Date,
): Promise<Booking[]> {
  const column = { booking: sql`id`, user: sql`user_id`, merchant: sql`merchant_id` }[scope];
  return queryRows(
    database,
    sql`
    UPDATE bookings SET status = 'cancelled'
    WHERE ${column} = ${id} AND slot_start > ${now} AND ${buildActiveCondition(now)} RETURNING ${buildColumns(now)}`,
  );
}

export function declineOverdueBookings(database: Database, now: Date): Promise<Booking[]> {
  return queryRows(
    database,
    sql`
    UPDATE bookings SET status = 'declined' WHERE status = 'pending' AND confirm_by <= ${now}
    RETURNING ${buildColumns(now)}`,
  );
}

export function clearDueReminders(database: Database, now: Date): Promise<Booking[]> {
  return queryRows(
    database,
    sql`
    UPDATE bookings SET remind_at = NULL WHERE status = 'confirmed' AND remind_at <= ${now}
    RETURNING ${buildColumns(now)}`,
  );
}
