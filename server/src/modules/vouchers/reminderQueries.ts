import sql from 'sql-template-tag';
import { type Database, queryRows } from '../../infrastructure/database';

const REMINDER_LEAD_TIME = sql`interval '3 days'`;

interface ExpiringVoucher {
  id: string;
  userId: string;
  title: string;
  merchantName: string;
  merchantNameEn: string | null;
}

/** Returns one voucher for each order. A voucher bought inside the lead time needs no reminder. */
export function markExpiringVouchersReminded(database: Database, now: Date): Promise<ExpiringVoucher[]> {
  return queryRows(
    database,
    sql`
    WITH reminded AS (
      UPDATE vouchers SET is_reminded = true WHERE id IN (
        SELECT id FROM vouchers
        WHERE status = 'unused' AND NOT is_reminded AND created_at < expires_at - ${REMINDER_LEAD_TIME}
          AND expires_at > ${now} AND expires_at <= ${now}::timestamptz + ${REMINDER_LEAD_TIME}
        FOR NO KEY UPDATE SKIP LOCKED)
      RETURNING *)
    SELECT DISTINCT ON (order_id) reminded.id, user_id, title, merchants.name AS merchant_name,
      merchants.name_en AS merchant_name_en
    FROM reminded JOIN merchants ON merchants.id = merchant_id ORDER BY order_id, unit_index`,
  );
}
