import type { Arrival, NightRange, Order, Page, PageQuery } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import type { HourlySlot } from './hourlySlots';

/** An hourly stay has both times, and its `checkOut` equals `checkIn`. */
export type StayPeriod = NightRange & Partial<HourlySlot>;

export function selectBookedHourlySlots(database: Database, roomTypeId: string, date: string): Promise<HourlySlot[]> {
  return queryRows(
    database,
    sql`
    SELECT to_char(arrival_time, 'HH24:MI') AS arrival_time, to_char(departure_time, 'HH24:MI') AS departure_time
    FROM room_stays WHERE room_type_id = ${roomTypeId} AND check_in = ${date} AND check_out = ${date}`,
  );
}

export async function insertStay(
  database: Database,
  order: Order,
  roomTypeId: string,
  period: StayPeriod,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO room_stays (order_id, merchant_id, room_type_id, check_in, check_out, arrival_time, departure_time)
    VALUES (${order.id}, ${order.merchantId}, ${roomTypeId}, ${period.checkIn}, ${period.checkOut},
      ${period.arrivalTime}, ${period.departureTime})`,
  );
}

export async function deleteStay(database: Database, orderId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM room_stays WHERE order_id = ${orderId}`);
}

/** The paid stays that start on `query.date`. A stay that ended before `today` has no guest. */
export function selectArrivals(
  database: Database,
  merchantId: string,
  query: PageQuery & { date: string },
  today: string,
): Promise<Page<Arrival>> {
  return queryPage(
    database,
    sql`
    SELECT orders.id, orders.created_at, orders.title AS room_name, subtitle AS period,
      CASE WHEN check_out >= ${today} THEN details -> 'guest' END AS guest,
      CASE vouchers.status WHEN 'unused' THEN 'expected' WHEN 'used' THEN 'checked_in' ELSE 'no_show' END AS status
    FROM room_stays JOIN vouchers USING (order_id) JOIN orders ON orders.id = order_id
    WHERE room_stays.merchant_id = ${merchantId} AND check_in = ${query.date}`,
    query,
    'oldest',
  );
}

/** Deletes the guest's name and phone from each of the user's orders. */
export async function eraseHotelPersonalData(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE orders SET details = details - 'guest' WHERE user_id = ${userId} AND type = 'hotel'`,
  );
}
