import { addMinutes, allocateAmount, hasPassed, type PaymentParameters, type PayMethod } from '@tandian/contracts';
import type { PaymentGateway, VerifiedPayment } from '../../gateways/payment/paymentGateway';
import { ApiError } from '../../infrastructure/apiError';
import type { OrderContext } from './orderTypeHandler';
import {
  markAttemptClosed,
  markAttemptPaid,
  type PaymentAttemptRow,
  selectAttempt,
  selectOpenAttempts,
  upsertOpenAttempt,
} from './paymentQueries';
import { markOrderPaid } from './queries';
import { getOwnOrder, runWithLockedOrder } from './service';
import { insertOrderUnits } from './unitQueries';

/** WeChat Pay extends a shorter deadline, which would let a payment outlive its reservation. */
const MIN_REMAINING_MINUTES = 1;

export function getPaymentGateway(context: OrderContext, method: PayMethod): PaymentGateway {
  const gateway = context.gateways.payments[method];
  if (!gateway) {
    throw new ApiError('payment_method_unavailable', `method ${method} is not configured`);
  }
  return gateway;
}

export async function startPayment(
  context: OrderContext,
  userId: string,
  orderId: string,
  method: PayMethod,
): Promise<PaymentParameters> {
  const { title } = await getOwnOrder(context.pool, userId, orderId);
  const gateway = getPaymentGateway(context, method);
  const attempt = await runWithLockedOrder(context, orderId, ({ client, now }, order) => {
    if (order.status !== 'created' || hasPassed(addMinutes(order.expiresAt, -MIN_REMAINING_MINUTES), now)) {
      throw new ApiError('order_not_payable', `the order is ${order.status}, with payment deadline ${order.expiresAt}`);
    }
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
    if (isNewPayment && order.status === 'created' && !hasPassed(order.expiresAt, now)) {
      const paidOrder = await markOrderPaid(client, order.id, { method, payRef }, now);
      await insertOrderUnits(client, paidOrder, allocateAmount(order.total, order.unitPrices));
      await context.orderTypeHandlers[order.type].fulfillOrder(transaction, paidOrder);
    }
  });
}

async function reconcileAttempt(context: OrderContext, attempt: PaymentAttemptRow): Promise<void> {
  const gateway = getPaymentGateway(context, attempt.method);
  const trade = await gateway.queryPayment(attempt.tradeNumber);
  if (trade.status === 'paid') {
    await recordPayment(context, attempt.method, trade.payment);
  } else if (hasPassed(attempt.expiresAt, context.clock.now())) {
    await gateway.closePayment(attempt.tradeNumber);
    await markAttemptClosed(context.pool, attempt.tradeNumber);
  }
}

/** Queries every open attempt, because notifications can be lost. A failed query is repeated on the next run. */
export async function reconcileOpenAttempts(context: OrderContext): Promise<void> {
  for (const attempt of await selectOpenAttempts(context.pool)) {
    await reconcileAttempt(context, attempt).catch((error: unknown) =>
      context.logger.warn({ err: error, orderId: attempt.orderId }, 'payment reconciliation failed'),
    );
  }
}
