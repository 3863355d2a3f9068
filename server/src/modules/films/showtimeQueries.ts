import { GAP_CELL, getEndOfDate, type SeatMap, type Showtime, type ShowtimeInput, toInstant } from '@tandian/contracts';
import sql, { empty } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows } from '../../infrastructure/database';

export type ShowtimeRow = Showtime & Pick<SeatMap, 'layout' | 'takenSeats'> & { merchantId: string };

interface Cinema {
  id: string;
  timeZone: string;
}

const COLUMNS = sql`
  showtimes.*, films.title AS film_title, halls.name AS hall_name,
  length(replace(array_to_string(showtimes.layout, ''), ${GAP_CELL}, '')) AS seat_count,
  (SELECT count(*) FROM showtime_seats WHERE showtime_id = showtimes.id) AS taken_count`;
const TABLES = sql`showtimes JOIN films ON films.id = film_id JOIN halls ON halls.id = hall_id`;

export function selectShowtime(database: Database, showtimeId: string): Promise<ShowtimeRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    SELECT ${COLUMNS},
      ARRAY(SELECT seat FROM showtime_seats WHERE showtime_id = showtimes.id ORDER BY seat) AS taken_seats
    FROM ${TABLES} WHERE showtimes.id = ${showtimeId}`,
  );
}

/** Every showtime that starts on the local `date`. */
export function selectShowtimesOnDate(database: Database, { id, timeZone }: Cinema, date: string): Promise<Showtime[]> {
  return queryRows(
    database,
    sql`
    SELECT ${COLUMNS} FROM ${TABLES}
    WHERE showtimes.merchant_id = ${id}
      AND starts_at >= ${toInstant(date, '00:00', timeZone)} AND starts_at < ${getEndOfDate(date, timeZone)}
    ORDER BY starts_at, hall_name`,
  );
}

export async function selectDatesOnSale(
  database: Database,
  { id, timeZone }: Cinema,
  filmId: string | undefined,
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<{ date: string }>(
    database,
    sql`
    SELECT DISTINCT (starts_at AT TIME ZONE ${timeZone})::date AS date FROM showtimes
    WHERE merchant_id = ${id} AND starts_at > ${now} AND NOT is_cancelled
      ${filmId ? sql`AND film_id = ${filmId}` : empty}
    ORDER BY date`,
  );
  return rows.map((row) => row.date);
}

/** Returns undefined when the showtime would overlap another in its hall. */
export function insertShowtime(
  database: Database,
  { filmId, hallId, startsAt, price }: ShowtimeInput,
): Promise<{ id: string } | undefined> {
  const start = sql`${new Date(startsAt)}::timestamptz`;
  return queryOptionalRow(
    database,
    sql`
    INSERT INTO showtimes (merchant_id, film_id, hall_id, layout, starts_at, ends_at, price)
    SELECT merchant_id, films.id, halls.id, layout, ${start}, ${start} + make_interval(mins => duration_minutes),
      ${price}
    FROM films JOIN halls USING (merchant_id) WHERE films.id = ${filmId} AND halls.id = ${hallId}
    ON CONFLICT DO NOTHING RETURNING id`,
  );
}

export async function lockShowtime(database: Database, showtimeId: string): Promise<void> {
  await executeStatement(database, sql`SELECT FROM showtimes WHERE id = ${showtimeId} FOR NO KEY UPDATE`);
}

export async function markShowtimeCancelled(database: Database, showtimeId: string): Promise<void> {
  await executeStatement(database, sql`UPDATE showtimes SET is_cancelled = true WHERE id = ${showtimeId}`);
}

export async function insertSeats(
  database: Database,
  showtimeId: string,
  orderId: string,
  seats: string[],
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO showtime_seats (showtime_id, order_id, seat)
    SELECT ${showtimeId}, ${orderId}, unnest(${seats}::text[])`,
  );
}

export async function deleteSeats(database: Database, orderId: string, seats: string[]): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM showtime_seats WHERE order_id = ${orderId} AND seat = ANY (${seats})`,
  );
}

export function selectSeatOrders(database: Database, showtimeId: string): Promise<{ orderId: string }[]> {
  return queryRows(database, sql`SELECT DISTINCT order_id FROM showtime_seats WHERE showtime_id = ${showtimeId}`);
}
