import { hasPassed } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import { runInTransaction } from '../../infrastructure/database';
import { enqueueJob } from '../../infrastructure/jobs';
import { createNotification } from '../notifications/service';
import type { OrderContext } from '../orders/orderTypeHandler';
import { refundOrderUnits } from '../orders/refundService';
import { cancelUnpaidOrder, runWithLockedOrder } from '../orders/service';
import { markShowtimeCancelled, selectSeatOrders, selectShowtime } from './showtimeQueries';

/** Cancels or refunds every order that holds a seat. It is idempotent. */
export async function refundShowtimeOrders(context: OrderContext, showtimeId: string): Promise<void> {
  for (const { orderId } of await selectSeatOrders(context.pool, showtimeId)) {
    await cancelUnpaidOrder(context, orderId);
    await runWithLockedOrder(context, orderId, async (transaction, order) => {
      const { status, userId, merchant, title } = order;
      if (status !== 'paid' && status !== 'completed') {
        return;
      }
      await refundOrderUnits(context, transaction, order, 'merchant_request');
      const params = { merchantName: merchant.name, merchantNameEn: merchant.nameEn, title };
      await createNotification(
        transaction.client,
        { userId, kind: 'showtime_cancelled', params, link: `/orders/${orderId}` },
        transaction.now,
      );
    });
  }
}

export async function cancelShowtime(context: OrderContext, merchantId: string, showtimeId: string): Promise<void> {
  const showtime = await selectShowtime(context.pool, showtimeId);
  if (showtime?.merchantId !== merchantId) {
    throw new ApiError('not_found', `showtimeId ${showtimeId} does not exist for merchantId ${merchantId}`);
  }
  if (hasPassed(showtime.endsAt, context.clock.now())) {
    throw new ApiError('showtime_not_on_sale', `showtimeId ${showtimeId} ended at ${showtime.endsAt}`);
  }
  await runInTransaction(context.pool, async (client) => {
    await markShowtimeCancelled(client, showtimeId);
    // The job finishes the refunds if this process stops during them.
    await enqueueJob(client, 'refundShowtimeOrders', { showtimeId });
  });
  await refundShowtimeOrders(context, showtimeId);
}
