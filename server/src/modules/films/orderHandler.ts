import { addMinutes, formatTime, listSeatRows, type SeatMap, toLocalDate } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { OrderTypeHandler } from '../orders/orderTypeHandler';
import { markVouchersRevoked, type VoucherContent } from '../vouchers/queries';
import { issueVouchers, revokeVouchers } from '../vouchers/service';
import { getSeatMap, getShowtimeOnSale } from './listingService';
import { deleteSeats, insertSeats, lockShowtime, selectShowtime } from './showtimeQueries';

/** A ticket for a showtime just after midnight must be valid on the evening before. */
const ADMISSION_LEAD_MINUTES = 120;

interface FilmOrderDetails {
  showtimeId: string;
  /** In unit order, as `tickets` is. */
  seats: string[];
  tickets: VoucherContent[];
}

function assertSeatsAvailable({ layout, takenSeats }: Pick<SeatMap, 'layout' | 'takenSeats'>, seats: string[]): void {
  const hallSeats = listSeatRows(layout).flatMap((row) => row.cells);
  const unknownSeats = seats.filter((seat) => !hallSeats.includes(seat)).join(', ');
  if (unknownSeats) {
    throw new ApiError('invalid_input', `seats ${unknownSeats} do not exist in this hall`);
  }
  const conflictingSeats = seats.filter((seat) => takenSeats.includes(seat)).join(', ');
  if (conflictingSeats) {
    throw new ApiError('seats_taken', `seats ${conflictingSeats} are taken`, { seats: conflictingSeats });
  }
}

function buildTicket(seatMap: SeatMap, seat: string): VoucherContent {
  const { startsAt, endsAt, hallName } = seatMap;
  const { timeZone } = seatMap.merchant;
  return {
    dealId: null,
    title: seatMap.filmTitle,
    subtitle: `${toLocalDate(startsAt, timeZone)} ${formatTime(startsAt, timeZone)} · ${hallName} · ${seat}`,
    terms: '',
    validFrom: toLocalDate(addMinutes(startsAt, -ADMISSION_LEAD_MINUTES), timeZone),
    validTo: toLocalDate(endsAt, timeZone),
    expiresAt: endsAt,
    refundDeadline: seatMap.refundDeadline,
  };
}

export const filmOrderHandler: OrderTypeHandler<'film', FilmOrderDetails> = {
  async buildQuote(database, _buyer, { showtimeId, seats }, now) {
    const seatMap = await getSeatMap(database, showtimeId, now);
    const { merchant, filmTitle, hallName, price } = seatMap;
    assertSeatsAvailable(seatMap, seats);
    return {
      merchantId: merchant.id,
      title: filmTitle,
      items: seats.map((seat) => ({ title: `${hallName} · ${seat}`, unitPrice: price, quantity: 1 })),
      currency: merchant.currency,
      subtotal: price * seats.length,
      deliveryFee: 0,
      merchantDiscount: 0,
      unitPrices: seats.map(() => price),
      details: { showtimeId, seats, tickets: seats.map((seat) => buildTicket(seatMap, seat)) },
    };
  },

  async reserveInventory({ client, now }, { id, details: { showtimeId, seats } }) {
    // One lock covers every seat, so overlapping orders cannot deadlock. It also serializes with a cancellation.
    await lockShowtime(client, showtimeId);
    assertSeatsAvailable(await getShowtimeOnSale(client, showtimeId, now), seats);
    await insertSeats(client, showtimeId, id, seats);
  },

  fulfillOrder(transaction, order) {
    return issueVouchers(transaction, order, order.details.tickets);
  },

  async revokeFulfillment(transaction, order, unitIndexes) {
    const { client, now } = transaction;
    const showtime = await selectShowtime(client, order.details.showtimeId);
    if (showtime?.isCancelled) {
      // Buyers who were already admitted are refunded too, so a used ticket is not an error.
      await markVouchersRevoked(client, order.id, unitIndexes, now);
    } else {
      await revokeVouchers(transaction, order, unitIndexes);
    }
  },

  releaseInventory({ client }, order, unitIndexes) {
    const seats = order.details.seats.filter((_seat, index) => unitIndexes.includes(index));
    return deleteSeats(client, order.id, seats);
  },
};
