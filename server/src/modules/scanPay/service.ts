import { addMinutes, type Page, type PageQuery, PAY_CODE_LENGTH, type Receipt } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import { generateCode } from '../../infrastructure/crypto';
import { selectStaffRole } from '../merchants/staffQueries';
import type { OrderContext } from '../orders/orderTypeHandler';
import { selectOrder } from '../orders/queries';
import { refundOrderUnits } from '../orders/refundService';
import { runWithLockedOrder } from '../orders/service';
import { selectPayCode, selectReceipts, upsertPayCode } from './queries';

/** Staff confirm a payment at the counter. Only the owner sees the takings. */
const STAFF_RECEIPT_MINUTES = 120;

export function getPayCode(context: OrderContext, merchantId: string): Promise<{ code: string }> {
  return upsertPayCode(context.pool, merchantId, generateCode(PAY_CODE_LENGTH));
}

export async function resolvePayCode(context: OrderContext, code: string): Promise<{ merchantId: string }> {
  const payCode = await selectPayCode(context.pool, code);
  if (!payCode) {
    throw new ApiError('pay_code_not_found', `code ${code} matches no merchant`);
  }
  return payCode;
}

export async function listReceipts(
  context: OrderContext,
  userId: string,
  merchantId: string,
  page: PageQuery,
): Promise<Page<Receipt>> {
  const role = await selectStaffRole(context.pool, merchantId, userId);
  const createdAfter = role === 'owner' ? null : addMinutes(context.clock.now(), -STAFF_RECEIPT_MINUTES);
  return selectReceipts(context.pool, merchantId, createdAfter, page);
}

export async function refundReceipt(context: OrderContext, merchantId: string, orderId: string): Promise<void> {
  const receipt = await selectOrder(context.pool, orderId);
  if (receipt?.merchantId !== merchantId || receipt.type !== 'scan_pay') {
    throw new ApiError('not_found', `orderId ${orderId} is not a scan payment of merchantId ${merchantId}`);
  }
  await runWithLockedOrder(context, orderId, (transaction, order) =>
    refundOrderUnits(context, transaction, order, 'merchant_request'),
  );
}
