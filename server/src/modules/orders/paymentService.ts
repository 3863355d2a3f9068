import { addMinutes, hasPassed, type PaymentParameters, type PayMethod } from '@tandian/contracts';
import { getPaymentGateway, type VerifiedPayment } from '../../gateways/payment/paymentGateway';
import { ApiError } from '../../infrastructure/apiError';
import { enqueueJob } from '../../infrastructure/jobs';
import type { OrderContext } from './orderTypeHandler';
import {
  claimDueAttempts,
  markAttemptClosed,
  markAttemptPaid,
  selectAttempt,
  upsertOpenAttempt,
} from './paymentQueries';
import { markOrderPaid } from './queries';
import { returnPayment } from './refundService';
import { abandonAttempt, getOwnOrder, runWithLockedOrder } from './service';
import { insertOrderUnits } from './unitQueries';

/** WeChat Pay extends a shorter deadline, which would let a payment outlive its reservation. */
const MIN_REMAINING_MINUTES = 1;

export async function startPayment(
  context: OrderContext,
  userId: string,
  orderId: string,
  method: PayMethod,
): Promise<PaymentParameters> {
  const { title } = await getOwnOrder(context.pool, userId, orderId);
  const gateway = getPaymentGateway(context.gateways.payments, method);
  const attempt = await runWithLockedOrder(context, orderId, async ({ client, now }, order) => {
    if (order.status !== 'created' || hasPassed(addMinutes(order.expiresAt, -MIN_REMAINING_MINUTES), now)) {
      throw new ApiError('order_not_payable', `the order is ${order.status}, with payment deadline ${order.expiresAt}`);
    }
    await abandonAttempt(client, orderId, method);
    return upsertOpenAttempt(client, order, method, now);
  });
  try {
    return await gateway.createPayment({ ...attempt, title });
  } catch (error) {
    context.logger.warn({ err: error, orderId }, 'createPayment failed');
    throw new ApiError('payment_provider_unavailable', `the ${method} provider did not create the payment`);
  }
}

/** The one path by which an order becomes paid. Repeating a payment changes nothing. */
export async function recordPayment(context: OrderContext, method: PayMethod, payment: VerifiedPayment): Promise<void> {
  const { tradeNumber, payRef, amount, currency } = payment;
  const attempt = await selectAttempt(context.pool, tradeNumber);
  if (attempt?.method !== method || attempt.amount !== amount || attempt.currency !== currency) {
    throw new Error(`No ${method} attempt matches tradeNumber ${tradeNumber} with amount ${amount} ${currency}`);
  }
  await runWithLockedOrder(context, attempt.orderId, async (transaction, order) => {
    const { client, now } = transaction;
    const isNewPayment = await markAttemptPaid(client, tradeNumber, payRef);
    if (!isNewPayment) {
      return;
    }
    if (order.status !== 'created' || hasPassed(order.expiresAt, now)) {
      await returnPayment(context, transaction, order, attempt);
      return;
    }
    const paidOrder = await markOrderPaid(client, order.id, { method, payRef }, now);
    await abandonAttempt(client, order.id);
    await insertOrderUnits(client, paidOrder);
    await context.orderTypeHandlers[order.type].fulfillOrder(transaction, paidOrder);
  });
}

/** Records the attempt's payment, or closes an attempt that must no longer be paid. After a failure it stays open. */
export async function reconcileAttempt(context: OrderContext, tradeNumber: string): Promise<void> {
  const attempt = await selectAttempt(context.pool, tradeNumber);
  if (attempt?.status !== 'open') {
    return;
  }
  const isOverdue = hasPassed(attempt.expiresAt, context.clock.now());
  try {
    const gateway = getPaymentGateway(context.gateways.payments, attempt.method);
    const trade = await gateway.queryPayment(tradeNumber);
    if (trade.status === 'paid') {
      await recordPayment(context, attempt.method, trade.payment);
    } else if (trade.status === 'unpaid' && (isOverdue || attempt.isAbandoned)) {
      await gateway.closePayment(tradeNumber);
      await markAttemptClosed(context.pool, tradeNumber);
    } else if (trade.status === 'closed' || isOverdue) {
      await markAttemptClosed(context.pool, tradeNumber);
    }
  } catch (error) {
    context.logger.warn({ err: error, orderId: attempt.orderId }, 'payment reconciliation failed');
  }
}

/** Notifications can be lost, so every open attempt is also queried. */
export async function enqueueDueAttempts(context: OrderContext): Promise<void> {
  for (const payload of await claimDueAttempts(context.pool, context.clock.now())) {
    await enqueueJob(context.pool, 'reconcileAttempt', payload);
  }
}
