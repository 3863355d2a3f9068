import { hasPassed, type Voucher } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { OrderContext } from '../orders/orderTypeHandler';
import { refundOrderUnits } from '../orders/refundService';
import { completeOrder, runForEachOrder, runWithLockedOrder } from '../orders/service';
import { markVouchersExpired, selectOrdersWithOverdueVouchers } from './queries';
import { getOwnVoucher } from './service';

export async function refundVoucher(context: OrderContext, userId: string, voucherId: string): Promise<Voucher> {
  const { orderId, unitIndex, refundDeadline } = await getOwnVoucher(context, userId, voucherId);
  await runWithLockedOrder(context, orderId, (transaction, order) => {
    if (refundDeadline && hasPassed(refundDeadline, transaction.now)) {
      throw new ApiError('refund_deadline_passed', `refundDeadline ${refundDeadline} has passed`);
    }
    return refundOrderUnits(context, transaction, order, 'user_request', [unitIndex]);
  });
  return getOwnVoucher(context, userId, voucherId);
}

/** An expired deal voucher is refunded. An expired seat or room was kept for the buyer, so the merchant earns it. */
export async function expireVouchers(context: OrderContext): Promise<void> {
  const orders = await selectOrdersWithOverdueVouchers(context.pool, context.clock.now());
  await runForEachOrder(context, orders, (orderId) =>
    runWithLockedOrder(context, orderId, async (transaction, order) => {
      const vouchers = await markVouchersExpired(transaction.client, orderId, transaction.now);
      const unitIndexes = vouchers.map((voucher) => voucher.unitIndex);
      if (vouchers.some((voucher) => voucher.dealId)) {
        await refundOrderUnits(context, transaction, order, 'voucher_expired', unitIndexes);
      } else {
        await completeOrder(transaction, order, unitIndexes);
      }
    }),
  );
}
