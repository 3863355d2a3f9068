import { toLocalDate, type Voucher, VOUCHER_CODE_LENGTH } from '@tandian/contracts';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import { generateCode } from '../../infrastructure/crypto';
import type { Database } from '../../infrastructure/database';
import type { OrderContext, OrderRow, OrderTransaction } from '../orders/orderTypeHandler';
import { completeOrder, runWithLockedOrder } from '../orders/service';
import {
  insertVouchers,
  markVouchersRevoked,
  markVoucherUsed,
  selectUnitVouchers,
  selectUserVoucher,
  selectVoucherByCode,
  type VoucherContent,
} from './queries';

/** Issues one voucher for each unit of a paid order. `contents` is in unit order. */
export function issueVouchers(
  { client, now }: OrderTransaction,
  order: OrderRow,
  contents: VoucherContent[],
): Promise<void> {
  const vouchers = contents.map((content) => ({ ...content, code: generateCode(VOUCHER_CODE_LENGTH) }));
  return insertVouchers(client, order, vouchers, now);
}

function assertNotUsed({ status, usedAt }: Voucher): void {
  if (status === 'used') {
    throw new ApiError('voucher_used', `the voucher was used at ${usedAt}`, { usedAt });
  }
}

/** Blocks the vouchers of units that are about to be refunded. Throws if one is used. */
export async function revokeVouchers(
  { client, now }: OrderTransaction,
  order: OrderRow,
  unitIndexes: number[],
): Promise<void> {
  const vouchers = await selectUnitVouchers(client, order.id, unitIndexes, now);
  vouchers.forEach(assertNotUsed);
  await markVouchersRevoked(client, order.id, unitIndexes, now);
}

export async function getOwnVoucher(context: OrderContext, userId: string, voucherId: string): Promise<Voucher> {
  return requireFound(
    await selectUserVoucher(context.pool, userId, voucherId, context.clock.now()),
    `voucherId ${voucherId}`,
  );
}

async function getRedeemableVoucher(database: Database, merchantId: string, code: string, now: Date): Promise<Voucher> {
  const voucher = await selectVoucherByCode(database, merchantId, code, now);
  if (!voucher) {
    throw new ApiError('voucher_not_found', `code matches no voucher of merchantId ${merchantId}`);
  }
  assertNotUsed(voucher);
  const { status, validFrom, validTo } = voucher;
  if (status === 'refunded') {
    throw new ApiError('voucher_refunded', 'the voucher was refunded');
  }
  if (status === 'expired') {
    throw new ApiError('voucher_expired', `the voucher was valid to ${validTo}`, { validTo });
  }
  if (toLocalDate(now, voucher.merchant.timeZone) < validFrom) {
    throw new ApiError('voucher_not_yet_valid', `the voucher is valid from ${validFrom}`, { validFrom });
  }
  return voucher;
}

export async function redeemVoucher(
  context: OrderContext,
  staffUserId: string,
  merchantId: string,
  code: string,
): Promise<Voucher> {
  const { orderId } = await getRedeemableVoucher(context.pool, merchantId, code, context.clock.now());
  return runWithLockedOrder(context, orderId, async (transaction, order) => {
    const { client, now } = transaction;
    // A refund or another redemption can commit before the lock is granted.
    const voucher = await getRedeemableVoucher(client, merchantId, code, now);
    await markVoucherUsed(client, voucher.id, staffUserId, now);
    await completeOrder(transaction, order, [voucher.unitIndex]);
    return { ...voucher, status: 'used', usedAt: now.toISOString() };
  });
}
