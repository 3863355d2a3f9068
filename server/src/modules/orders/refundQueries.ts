import type { AdminRefund, Page, PageQuery, PayMethod, RefundReason } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { CLOSED_REFUND_CODE, type RefundRequest } from '../../gateways/payment/paymentGateway';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

export type RefundRow = AdminRefund & RefundRequest & { method: PayMethod; attemptCount: number };

export interface NewRefund {
  orderId: string;
  tradeNumber: string;
  unitIndexes: number[];
  amount: number;
  reason: RefundReason;
}

const REFUND_COLUMNS = sql`refunds.*, method, currency, payment_attempts.amount AS paid_amount`;
const REFUND_SELECTION = sql`SELECT ${REFUND_COLUMNS} FROM refunds JOIN payment_attempts USING (trade_number)`;

/** The first attempt is at least `intervalSeconds` after that of the trade's previous refund. */
export function insertRefund(
  database: Database,
  refund: NewRefund,
  intervalSeconds: number,
  now: Date,
): Promise<{ id: string }> {
  const { orderId, tradeNumber, unitIndexes, amount, reason } = refund;
  return queryRow(
    database,
    sql`
    INSERT INTO refunds
      (order_id, trade_number, unit_indexes, amount, reason, created_at, first_attempt_at, next_attempt_at)
    SELECT ${orderId}, ${tradeNumber}, ${unitIndexes}, ${amount}, ${reason}, ${now}, due_at, due_at
    FROM (
      SELECT greatest(${now}, max(first_attempt_at) + make_interval(secs => ${intervalSeconds})) AS due_at
      FROM refunds WHERE order_id = ${orderId} AND trade_number = ${tradeNumber}) schedule
    RETURNING id`,
  );
}

export function selectOrderRefunds(database: Database, orderId: string): Promise<RefundRow[]> {
  return queryRows(database, sql`${REFUND_SELECTION} WHERE refunds.order_id = ${orderId} ORDER BY refunds.created_at`);
}

export function selectFailedRefunds(database: Database, page: PageQuery): Promise<Page<RefundRow>> {
  return queryPage(database, sql`${REFUND_SELECTION} WHERE refunds.status = 'failed'`, page, 'oldest');
}

export function selectDueRefunds(database: Database, now: Date): Promise<{ refundId: string }[]> {
  return queryRows(
    database,
    sql`SELECT id AS refund_id FROM refunds WHERE status = 'pending' AND next_attempt_at <= ${now}`,
  );
}

/** Takes a due refund and schedules its next attempt: each minute at first, then at growing intervals up to an hour. */
export function claimDueRefund(database: Database, refundId: string, now: Date): Promise<RefundRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE refunds SET attempt_count = attempt_count + 1,
      next_attempt_at = ${now}::timestamptz + make_interval(mins => least(60, greatest(1, 5 * (attempt_count - 4))))
    FROM payment_attempts
    WHERE id = ${refundId} AND refunds.status = 'pending' AND next_attempt_at <= ${now}
      AND payment_attempts.trade_number = refunds.trade_number
    RETURNING ${REFUND_COLUMNS}`,
  );
}

/** Returns false when the success was already recorded. */
export async function markRefundSucceeded(database: Database, refundId: string, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
    UPDATE refunds SET status = 'succeeded', succeeded_at = ${now}, failure_code = NULL
    WHERE id = ${refundId} AND status <> 'succeeded'`,
  );
  return rowCount === 1;
}

export async function markRefundFailed(database: Database, refundId: string, failureCode: string): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE refunds SET status = 'failed', failure_code = ${failureCode}
    WHERE id = ${refundId} AND status = 'pending'`,
  );
}

/** Keeps the refund number, unless the provider has closed it. Returns false when the refund has not failed. */
export async function reopenFailedRefund(database: Database, refundId: string, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
    UPDATE refunds SET status = 'pending', failure_code = NULL, next_attempt_at = ${now}, attempt_count = 1,
      refund_number = CASE WHEN failure_code = ${CLOSED_REFUND_CODE}
        THEN replace(gen_random_uuid()::text, '-', '') ELSE refund_number END
    WHERE id = ${refundId} AND status = 'failed'`,
  );
  return rowCount === 1;
}
