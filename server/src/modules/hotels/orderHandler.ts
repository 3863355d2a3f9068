import { getCancellationDeadline, type HotelGuest, type Stay, sumAmounts, toInstant } from '@tandian/contracts';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import { getMerchantWithService } from '../merchants/service';
import type { OrderTypeHandler } from '../orders/orderTypeHandler';
import type { VoucherContent } from '../vouchers/queries';
import { issueVouchers, revokeVouchers } from '../vouchers/service';
import { quoteStay } from './quoteStay';
import { lockRoomType, selectRoomType } from './roomQueries';
import { deleteStay, insertStay } from './stayQueries';

const CHECK_OUT_TIME = '12:00';

interface HotelOrderDetails {
  roomTypeId: string;
  stay: Stay;
  voucher: VoucherContent;
  /** Removed by `eraseHotelPersonalData`. */
  guest?: HotelGuest;
}

export const hotelOrderHandler: OrderTypeHandler<'hotel', HotelOrderDetails> = {
  async buildQuote(database, _buyer, { roomTypeId, stay, guest }, now) {
    const roomType = requireFound(await selectRoomType(database, roomTypeId), `roomTypeId ${roomTypeId}`);
    const { merchantId, name, description } = roomType;
    const { timeZone, currency } = await getMerchantWithService(database, merchantId, 'hotel');
    const { period, periodLabel, items } = await quoteStay(database, roomType, stay, timeZone, now);
    const subtotal = sumAmounts(items.map((item) => item.unitPrice));
    const voucher = {
      dealId: null,
      title: name,
      subtitle: periodLabel,
      terms: description,
      validFrom: period.checkIn,
      validTo: period.checkOut,
      expiresAt: toInstant(period.checkOut, period.departureTime ?? CHECK_OUT_TIME, timeZone).toISOString(),
      refundDeadline: getCancellationDeadline(stay, timeZone).toISOString(),
    };
    return {
      merchantId,
      title: name,
      items,
      currency,
      subtotal,
      deliveryFee: 0,
      merchantDiscount: 0,
      unitPrices: [subtotal],
      details: { roomTypeId, stay, voucher, guest },
    };
  },

  async reserveInventory({ client, now }, order) {
    const { roomTypeId, stay, guest } = order.details;
    if (!guest) {
      throw new ApiError('invalid_input', 'guest is required for an order of type hotel');
    }
    // One lock covers every date, so overlapping stays cannot deadlock. Availability is counted again under it.
    const roomType = await lockRoomType(client, roomTypeId);
    const { period } = await quoteStay(client, roomType, stay, order.merchant.timeZone, now);
    await insertStay(client, order, roomTypeId, period);
  },

  fulfillOrder(transaction, order) {
    return issueVouchers(transaction, order, [order.details.voucher]);
  },

  revokeFulfillment: revokeVouchers,

  releaseInventory({ client }, order) {
    return deleteStay(client, order.id);
  },
};
