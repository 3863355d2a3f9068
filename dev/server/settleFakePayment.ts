import { getNotificationPath } from '@tandian/server/gateways/payment/paymentGateway';
import { requireFound } from '@tandian/server/infrastructure/apiError';
import { queryOptionalRow } from '@tandian/server/infrastructure/database';
import type { PaymentAttemptRow } from '@tandian/server/modules/orders/paymentQueries';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { DevContext } from './createDevContext';

export const paymentOutcomeSchema = z.enum(['paid', 'declined', 'no_notification']);

/**
 * Acts as the buyer and the provider for the order's latest attempt. A declined trade stays unpaid, as at the real
 * providers. `no_notification` pays the trade and loses its notification.
 */
export async function settleFakePayment(
  context: DevContext,
  orderId: string,
  outcome: z.infer<typeof paymentOutcomeSchema>,
): Promise<void> {
  const attempt = requireFound(
    await queryOptionalRow<PaymentAttemptRow>(
      context.pool,
      sql`SELECT * FROM payment_attempts WHERE order_id = ${orderId} ORDER BY created_at DESC LIMIT 1`,
    ),
    `a payment attempt for orderId ${orderId}`,
  );
  if (outcome !== 'declined') {
    context.gateways.payments[attempt.method].payTrade(attempt);
  }
  if (outcome === 'paid') {
    await fetch(context.config.publicUrl + getNotificationPath(attempt.method), {
      method: 'POST',
      body: attempt.tradeNumber,
    });
  }
}
