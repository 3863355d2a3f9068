import { addDays, getEndOfDate, type Statement, toInstant } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, queryRow, queryRows } from '../../infrastructure/database';

interface StatementMerchant {
  id: string;
  timeZone: string;
}

/** One row for each of the `dayCount` local dates up to `endDate`. */
export function selectStatementDays(
  database: Database,
  { id, timeZone }: StatementMerchant,
  endDate: string,
  dayCount: number,
): Promise<Statement['days']> {
  const startDate = addDays(endDate, 1 - dayCount);
  const [start, end] = [toInstant(startDate, '00:00', timeZone), getEndOfDate(endDate, timeZone)];
  return queryRows(
    database,
    sql`
    WITH units AS NOT MATERIALIZED (
      SELECT *, paid_amount + packet_amount AS value FROM order_units WHERE merchant_id = ${id}
    ),
    -- Each event moves a unit's value into (1) or out of (-1) the sales and the unfulfilled orders.
    events AS (
      SELECT *, 'paid' AS kind, paid_at AS time, 0 AS sales_sign, 1 AS unfulfilled_sign
      FROM units WHERE paid_at >= ${start} AND paid_at < ${end}
      UNION ALL
      SELECT *, 'earned', earned_at, 1, -1 FROM units WHERE earned_at >= ${start} AND earned_at < ${end}
      UNION ALL
      SELECT *, 'refunded', refunded_at, -(earned_at IS NOT NULL)::integer, -(earned_at IS NULL)::integer
      FROM units WHERE refunded_at >= ${start} AND refunded_at < ${end}
    )
    SELECT date,
      coalesce(sum(paid_amount) FILTER (WHERE kind = 'paid'), 0) AS payments,
      coalesce(sum(packet_amount) FILTER (WHERE kind = 'paid'), 0) AS packets_used,
      coalesce(sum(sales_sign * value), 0) AS sales_earned,
      coalesce(sum(sales_sign * packet_amount), 0) AS platform_funded,
      coalesce(sum(value) FILTER (WHERE kind = 'refunded'), 0) AS refunds,
      coalesce(sum(unfulfilled_sign * value), 0) AS unfulfilled_change
    FROM (SELECT ${startDate}::date + generate_series(0, ${dayCount - 1}) AS date) dates
    LEFT JOIN events ON (events.time AT TIME ZONE ${timeZone})::date = date
    GROUP BY date ORDER BY date`,
  );
}

export async function countRedemptions(database: Database, merchantId: string, since: Date): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM vouchers WHERE merchant_id = ${merchantId} AND used_at >= ${since}`,
  );
  return count;
}
