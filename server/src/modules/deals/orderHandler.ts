import { ApiError } from '../../infrastructure/apiError';
import type { OrderTypeHandler } from '../orders/orderTypeHandler';
import type { VoucherContent } from '../vouchers/queries';
import { issueVouchers, revokeVouchers } from '../vouchers/service';
import { addPurchasedQuantity, subtractPurchasedQuantity } from './purchaseQueries';
import { getDeal } from './service';

type DealOrderDetails = VoucherContent & { dealId: string; perUserLimit: number };

export const dealOrderHandler: OrderTypeHandler<'deal', DealOrderDetails> = {
  isBatchable: true,

  async buildQuote(database, _buyer, { dealId, quantity }, now) {
    const deal = await getDeal(database, dealId, now);
    const { title, price, stock, terms, validFrom, validTo, expiresAt, perUserLimit } = deal;
    if (!deal.isOnSale) {
      throw new ApiError('deal_not_on_sale', `dealId ${dealId} is not on sale`);
    }
    // This unlocked read rejects cheaply. The sold_out constraint decides a race.
    if (stock < quantity) {
      throw new ApiError('sold_out', `quantity ${quantity} exceeds stock ${stock}`, { stock });
    }
    return {
      merchantId: deal.merchantId,
      title,
      items: [{ title, unitPrice: price, quantity }],
      currency: deal.currency,
      subtotal: price * quantity,
      deliveryFee: 0,
      merchantDiscount: 0,
      unitPrices: Array.from({ length: quantity }, () => price),
      details: {
        subtitle: null,
        refundDeadline: null,
        dealId,
        title,
        terms,
        validFrom,
        validTo,
        expiresAt,
        perUserLimit,
      },
    };
  },

  async reserveInventory({ client }, order, ...identicalOrders) {
    const userIds = [order, ...identicalOrders].map(({ userId }) => userId);
    const { dealId, perUserLimit } = order.details;
    const heldQuantity = await addPurchasedQuantity(client, dealId, userIds, order.unitPrices.length);
    if (heldQuantity > perUserLimit) {
      throw new ApiError('purchase_limit_exceeded', `${heldQuantity} units exceed perUserLimit ${perUserLimit}`, {
        perUserLimit,
      });
    }
  },

  fulfillOrder(transaction, order) {
    return issueVouchers(
      transaction,
      order,
      order.unitPrices.map(() => order.details),
    );
  },

  revokeFulfillment: revokeVouchers,

  releaseInventory({ client }, order, unitIndexes) {
    return subtractPurchasedQuantity(client, order.details.dealId, order.userId, unitIndexes.length);
  },
};
