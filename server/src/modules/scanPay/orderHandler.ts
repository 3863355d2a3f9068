import { computeScanDiscount } from '@tandian/contracts';
import { notifyStaff } from '../merchants/notifyStaff';
import { getMerchantWithService } from '../merchants/service';
import type { OrderTypeHandler } from '../orders/orderTypeHandler';
import { completeOrder } from '../orders/service';
import { selectPromotions } from '../promotions/queries';

/** A bill has no inventory and no voucher. */
const skipStep = () => Promise.resolve();

export const scanPayOrderHandler: OrderTypeHandler<'scan_pay'> = {
  async buildQuote(database, _buyer, { merchantId, bill }) {
    const { name, currency } = await getMerchantWithService(database, merchantId, 'scan_pay');
    const { scanDiscountBasisPoints } = await selectPromotions(database, merchantId);
    return {
      merchantId,
      title: name,
      items: [],
      currency,
      subtotal: bill,
      deliveryFee: 0,
      merchantDiscount: computeScanDiscount(bill, scanDiscountBasisPoints ?? 0),
      unitPrices: [bill],
      details: { scanDiscountBasisPoints },
    };
  },

  async fulfillOrder(transaction, order) {
    await completeOrder(transaction, order);
    const params = {
      merchantName: order.merchant.name,
      merchantNameEn: order.merchant.nameEn,
      amount: order.total,
      currency: order.currency,
    };
    const link = `/console/${order.merchantId}/receipts`;
    await notifyStaff(
      transaction.client,
      order.merchantId,
      { kind: 'scan_payment_received', params, link },
      transaction.now,
    );
  },

  reserveInventory: skipStep,
  revokeFulfillment: skipStep,
  releaseInventory: skipStep,
};
