import sql, { type Sql } from 'sql-template-tag';

/** Only a user's most recent merchants count, because the rebuild's cost for a user is the square of this number. */
export const MAX_SIGNALS_PER_USER = 200;

/** Every action that shows interest in a merchant. A booking with a patient is a hospital appointment. */
export const SIGNAL_SELECTION = sql`
  SELECT user_id, merchant_id, 'ordered' AS kind, created_at FROM orders WHERE status IN ('paid', 'completed')
  UNION ALL
  SELECT user_id, merchant_id, 'booked', created_at FROM bookings
  WHERE status IN ('pending', 'confirmed') AND patient IS NULL
  UNION ALL
  SELECT user_id, merchant_id, 'saved', created_at FROM merchant_saves
  UNION ALL
  SELECT user_id, merchant_id, 'reviewed', created_at FROM reviews WHERE stars >= 4 AND status <> 'rejected'`;

/** Whether a row of `merchants` can be a signal or a recommendation for the user. */
export function buildEligibilityCondition(userId: Sql | string | null): Sql {
  return sql`
    'hospital' <> ALL (merchants.category_ids)
    AND NOT EXISTS (SELECT FROM reviews WHERE user_id = ${userId} AND merchant_id = merchants.id AND stars <= 2)
    AND NOT EXISTS (SELECT FROM recommendation_dismissals WHERE user_id = ${userId} AND merchant_id = merchants.id)`;
}
