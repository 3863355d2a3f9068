import {
  addMinutes,
  getOpenStatus,
  hasPassed,
  NEXT_TAKEOUT_STATUSES,
  type Page,
  type PageQuery,
  type StaffTakeoutStatus,
  type TakeoutOrder,
  type TakeoutStage,
} from '@tandian/contracts';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { notifyStaff, refreshStaffScreens } from '../merchants/notifyStaff';
import { getMerchant } from '../merchants/service';
import { createNotification } from '../notifications/service';
import type { OrderContext, OrderRow, OrderTransaction } from '../orders/orderTypeHandler';
import { refundOrderUnits } from '../orders/refundService';
import { completeOrder, runForEachOrder, runWithLockedOrder } from '../orders/service';
import {
  insertTakeoutOrder,
  selectMerchantTakeoutOrders,
  selectTakeoutOrder,
  selectUnansweredOrders,
  type TakeoutOrderRow,
  updateTakeoutStatus,
} from './deliveryQueries';

const ACCEPT_TIMEOUT_MINUTES = 10;

async function getTakeoutOrder(database: Database, orderId: string): Promise<TakeoutOrderRow> {
  return requireFound(await selectTakeoutOrder(database, orderId), `orderId ${orderId}`);
}

export async function getOwnTakeoutOrder(database: Database, userId: string, orderId: string): Promise<TakeoutOrder> {
  const takeoutOrder = await selectTakeoutOrder(database, orderId);
  if (takeoutOrder?.userId !== userId) {
    throw new ApiError('not_found', `orderId ${orderId} is not a paid takeout order of this user`);
  }
  return takeoutOrder;
}

export async function listTakeoutOrders(
  database: Database,
  merchantId: string,
  { stage, ...pageQuery }: PageQuery & { stage: TakeoutStage },
): Promise<Page<TakeoutOrder>> {
  const page = await selectMerchantTakeoutOrders(database, merchantId, stage, pageQuery);
  return stage === 'finished' ? { ...page, items: page.items.map((order) => ({ ...order, recipient: null })) } : page;
}

/** Hands a paid order to the merchant's staff. */
export async function startDelivery({ client, now }: OrderTransaction, order: OrderRow, dueAt: Date): Promise<void> {
  const { id, name, nameEn, hours, timeZone } = await getMerchant(client, order.merchantId);
  const openStatus = hours && getOpenStatus(hours, timeZone, now);
  const opensAt = openStatus?.isOpen === false ? openStatus.changesAt : null;
  // Nobody can accept an advance order while the merchant is closed, so its timeout starts at the next opening.
  const acceptDeadline = addMinutes(opensAt && opensAt < dueAt ? opensAt : now, ACCEPT_TIMEOUT_MINUTES);
  await insertTakeoutOrder(client, order, { dueAt, acceptDeadline }, now);
  const params = { merchantName: name, merchantNameEn: nameEn };
  await notifyStaff(client, id, { kind: 'takeout_received', params, link: `/console/${id}/takeout-orders` }, now);
}

async function applyStatus(
  context: OrderContext,
  transaction: OrderTransaction,
  order: OrderRow,
  status: StaffTakeoutStatus,
): Promise<void> {
  const { client, now } = transaction;
  const { id, userId, merchant } = order;
  await updateTakeoutStatus(client, id, status, now);
  if (status === 'delivered') {
    await completeOrder(transaction, order);
  } else if (status === 'rejected') {
    await refundOrderUnits(context, transaction, order, 'merchant_request');
  }
  const params = { merchantName: merchant.name, merchantNameEn: merchant.nameEn };
  await createNotification(client, { userId, kind: `takeout_${status}`, params, link: `/orders/${id}` }, now);
  await refreshStaffScreens(client, merchant.id);
}

function canSetStatus({ status, acceptDeadline }: TakeoutOrder, newStatus: StaffTakeoutStatus, now: Date): boolean {
  const nextStatus = NEXT_TAKEOUT_STATUSES[status];
  if (newStatus === 'rejected') {
    return nextStatus !== undefined;
  }
  const isOverdue = status === 'pending' && hasPassed(acceptDeadline, now);
  return nextStatus === newStatus && !isOverdue;
}

export async function setTakeoutStatus(
  context: OrderContext,
  merchantId: string,
  orderId: string,
  status: StaffTakeoutStatus,
): Promise<void> {
  if ((await selectTakeoutOrder(context.pool, orderId))?.merchantId !== merchantId) {
    throw new ApiError('not_found', `orderId ${orderId} is not a paid takeout order of merchantId ${merchantId}`);
  }
  await runWithLockedOrder(context, orderId, async (transaction, order) => {
    const takeoutOrder = await getTakeoutOrder(transaction.client, orderId);
    if (!canSetStatus(takeoutOrder, status, transaction.now)) {
      throw new ApiError(
        'takeout_status_conflict',
        `status is ${takeoutOrder.status}, and cannot become ${status} now`,
      );
    }
    await applyStatus(context, transaction, order, status);
  });
}

export async function cancelTakeoutOrder(context: OrderContext, userId: string, orderId: string): Promise<void> {
  await getOwnTakeoutOrder(context.pool, userId, orderId);
  await runWithLockedOrder(context, orderId, async (transaction, order) => {
    const { status } = await getTakeoutOrder(transaction.client, orderId);
    if (status !== 'pending') {
      throw new ApiError('takeout_status_conflict', `status is ${status}; expected pending`);
    }
    await refundOrderUnits(context, transaction, order, 'user_request');
  });
}

export async function rejectUnansweredOrders(context: OrderContext): Promise<void> {
  const orders = await selectUnansweredOrders(context.pool, context.clock.now());
  await runForEachOrder(context, orders, (orderId) =>
    runWithLockedOrder(context, orderId, async (transaction, order) => {
      const { status } = await getTakeoutOrder(transaction.client, orderId);
      if (status === 'pending') {
        await applyStatus(context, transaction, order, 'rejected');
      }
    }),
  );
}
