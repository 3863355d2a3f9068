import { type RefundReason, sumAmounts } from '@tandian/contracts';
import { getPaymentGateway, type RefundState } from '../../gateways/payment/paymentGateway';
import { ApiError } from '../../infrastructure/apiError';
import { enqueueJob } from '../../infrastructure/jobs';
import { createNotification } from '../notifications/service';
import type { OrderContext, OrderRow, OrderTransaction } from './orderTypeHandler';
import { type PaymentAttemptRow, selectAcceptedAttempt } from './paymentQueries';
import {
  claimDueRefund,
  insertRefund,
  markRefundFailed,
  markRefundSucceeded,
  type NewRefund,
  type RefundRow,
  selectDueRefunds,
} from './refundQueries';
import { listUnitIndexes, runWithLockedOrder, settleOrder } from './service';
import { markUnitsRefunded } from './unitQueries';

async function createRefund(
  context: OrderContext,
  { client, now }: OrderTransaction,
  attempt: PaymentAttemptRow,
  refund: Pick<NewRefund, 'unitIndexes' | 'amount' | 'reason'>,
): Promise<void> {
  const { orderId, tradeNumber, method } = attempt;
  const intervalSeconds = context.gateways.payments[method]?.refundIntervalSeconds ?? 0;
  const { id } = await insertRefund(client, { ...refund, orderId, tradeNumber }, intervalSeconds, now);
  await enqueueJob(client, 'processRefund', { refundId: id });
}

function notifyBuyer(
  { client, now }: OrderTransaction,
  order: OrderRow,
  kind: 'payment_returned' | 'refund_succeeded',
  amount: number,
): Promise<void> {
  const params = {
    merchantName: order.merchant.name,
    merchantNameEn: order.merchant.nameEn,
    amount,
    currency: order.currency,
  };
  return createNotification(client, { userId: order.userId, kind, params, link: `/orders/${order.id}` }, now);
}

/** Blocks the units, returns them to sale and records their refund. The provider is called after the commit. */
export async function refundOrderUnits(
  context: OrderContext,
  transaction: OrderTransaction,
  order: OrderRow,
  reason: RefundReason,
  requestedIndexes = listUnitIndexes(order),
): Promise<void> {
  const { client, now } = transaction;
  const units = await markUnitsRefunded(client, order.id, requestedIndexes, now);
  if (units.length === 0) {
    throw new ApiError(
      'order_not_refundable',
      `orderId ${order.id} is ${order.status}, and has no such paid unit left`,
    );
  }
  const unitIndexes = units.map((unit) => unit.unitIndex);
  const amount = sumAmounts(units.map((unit) => unit.paidAmount));
  const handler = context.orderTypeHandlers[order.type];
  await handler.revokeFulfillment(transaction, order, unitIndexes);
  await createRefund(context, transaction, await selectAcceptedAttempt(client, order), { unitIndexes, amount, reason });
  await settleOrder(transaction, order);
  await handler.releaseInventory(transaction, order, unitIndexes);
}

/** Refunds in full a payment that arrived after the deadline, or for an order that was already paid. */
export async function returnPayment(
  context: OrderContext,
  transaction: OrderTransaction,
  order: OrderRow,
  attempt: PaymentAttemptRow,
): Promise<void> {
  const reason = order.paidAt ? 'duplicate_payment' : 'late_payment';
  await createRefund(context, transaction, attempt, { unitIndexes: [], amount: attempt.amount, reason });
  await notifyBuyer(transaction, order, 'payment_returned', attempt.amount);
}

/** Makes one attempt. After an unknown result the refund stays pending, and is retried under the same number. */
export async function processRefund(context: OrderContext, refundId: string): Promise<void> {
  const refund = await claimDueRefund(context.pool, refundId, context.clock.now());
  if (!refund) {
    return;
  }
  const state = await submitRefund(context, refund);
  if (state.status === 'failed') {
    await markRefundFailed(context.pool, refundId, state.failureCode);
  } else if (state.status === 'succeeded') {
    await runWithLockedOrder(context, refund.orderId, async (transaction, order) => {
      if (await markRefundSucceeded(transaction.client, refundId, transaction.now)) {
        await notifyBuyer(transaction, order, 'refund_succeeded', refund.amount);
      }
    });
  }
}

async function submitRefund(context: OrderContext, refund: RefundRow): Promise<RefundState> {
  // A red packet can cover a unit's whole share, and providers refuse a zero amount.
  if (refund.amount === 0) {
    return { status: 'succeeded' };
  }
  try {
    const gateway = getPaymentGateway(context.gateways.payments, refund.method);
    const knownState = refund.attemptCount > 1 ? await gateway.queryRefund(refund) : null;
    return knownState ?? (await gateway.requestRefund(refund));
  } catch (error) {
    context.logger.warn({ err: error, refundId: refund.id }, 'refund result is unknown');
    return { status: 'pending' };
  }
}

export async function enqueueDueRefunds(context: OrderContext): Promise<void> {
  for (const payload of await selectDueRefunds(context.pool, context.clock.now())) {
    await enqueueJob(context.pool, 'processRefund', payload);
  }
}
