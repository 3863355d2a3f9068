import { addMinutes, MINUTES_PER_DAY } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { runInTransaction } from '../../infrastructure/database';
import { insertAuditRecord } from '../audit/queries';
import { cancelUpcomingBookings } from '../bookings/queries';
import { rejectPendingClaims } from '../merchants/claimService';
import { lockMerchant } from '../merchants/queries';
import { getActiveMerchant, getMerchant, isHospital } from '../merchants/service';
import { createNotification } from '../notifications/service';
import type { OrderContext } from '../orders/orderTypeHandler';
import { refundOrderUnits } from '../orders/refundService';
import { cancelUnpaidOrder, runForEachOrder, runWithLockedOrder } from '../orders/service';
import { selectOrderUnits } from '../orders/unitQueries';
import { cancelLiveTickets } from '../queues/service';
import { lockQueue } from '../queues/writeQueries';
import { markMerchantClosed, selectUnsettledOrders } from './queries';

/** Closed merchants are checked for this long, which covers an order that raced the closure, and an outage. */
const SETTLEMENT_MINUTES = 30 * MINUTES_PER_DAY;

async function notifyCustomer(
  client: PoolClient,
  merchantId: string,
  userId: string,
  link: string,
  now: Date,
): Promise<void> {
  const merchant = await getMerchant(client, merchantId);
  const params = { merchantName: merchant.name, merchantNameEn: merchant.nameEn, isPrivate: isHospital(merchant) };
  await createNotification(client, { userId, kind: 'merchant_closed', params, link }, now);
}

/** Cancels the unpaid orders of closed merchants, and refunds whatever they have not fulfilled. */
export async function settleClosedMerchants(context: OrderContext): Promise<void> {
  const orders = await selectUnsettledOrders(context.pool, addMinutes(context.clock.now(), -SETTLEMENT_MINUTES));
  await runForEachOrder(context, orders, async (orderId) => {
    await cancelUnpaidOrder(context, orderId);
    await runWithLockedOrder(context, orderId, async (transaction, order) => {
      const { client, now } = transaction;
      const openUnits = (await selectOrderUnits(client, orderId)).filter((unit) => unit.status === 'open');
      if (openUnits.length > 0) {
        await refundOrderUnits(
          context,
          transaction,
          order,
          'merchant_closed',
          openUnits.map((unit) => unit.unitIndex),
        );
        await notifyCustomer(client, order.merchantId, order.userId, `/orders/${orderId}`, now);
      }
    });
  });
}

export async function closeMerchant(context: OrderContext, adminId: string, merchantId: string): Promise<void> {
  const now = context.clock.now();
  await runInTransaction(context.pool, async (client) => {
    await lockMerchant(client, merchantId);
    const { name } = await getActiveMerchant(client, merchantId);
    await markMerchantClosed(client, merchantId, now);
    await rejectPendingClaims(client, merchantId, now);
    const bookings = await cancelUpcomingBookings(client, 'merchant', merchantId, now);
    // The lock waits for a ticket that is being issued, which would otherwise stay live.
    await lockQueue(client, merchantId);
    const tickets = await cancelLiveTickets(client, 'merchant', merchantId, now);
    // A walk-in's ticket has no user.
    for (const userId of new Set([...bookings, ...tickets].flatMap((reservation) => reservation.userId ?? []))) {
      await notifyCustomer(client, merchantId, userId, `/merchants/${merchantId}`, now);
    }
    await insertAuditRecord(
      client,
      { actorUserId: adminId, action: 'merchant_closed', subjectId: merchantId, details: { merchantName: name } },
      now,
    );
  });
  await settleClosedMerchants(context);
}
