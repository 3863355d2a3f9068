import { addDays, type NightRange, type OrderItem, type Stay } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import type { RoomTypeRow } from './roomQueries';
import { assertDateInHorizon, getHourlyOffer, getNightlyOffer } from './service';
import type { StayPeriod } from './stayQueries';

interface StayQuote {
  period: StayPeriod;
  /** The period as text that reads the same in every language. */
  periodLabel: string;
  items: OrderItem[];
}

async function quoteNightlyStay(
  database: Database,
  roomTypeId: string,
  { checkIn, checkOut }: NightRange,
): Promise<StayQuote> {
  const period = { checkIn, checkOut };
  const { nights, availableCount } = await getNightlyOffer(database, roomTypeId, period);
  if (availableCount === 0) {
    throw new ApiError('room_unavailable', `roomTypeId ${roomTypeId} has no free room from ${checkIn} to ${checkOut}`);
  }
  const items = nights.map(({ date, price }) => ({ title: date, unitPrice: price, quantity: 1 }));
  return { period, periodLabel: `${checkIn} → ${checkOut}`, items };
}

/** Throws unless a room is free for the whole stay. */
export async function quoteStay(
  database: Database,
  roomType: RoomTypeRow,
  stay: Stay,
  timeZone: string,
  now: Date,
): Promise<StayQuote> {
  const { checkIn } = stay;
  assertDateInHorizon(checkIn, timeZone, now);
  if (!roomType.isListed) {
    throw new ApiError('room_unavailable', `roomTypeId ${roomType.id} is not listed`);
  }
  if (stay.kind === 'nightly') {
    assertDateInHorizon(addDays(stay.checkOut, -1), timeZone, now);
    return quoteNightlyStay(database, roomType.id, stay);
  }

  const offer = await getHourlyOffer(database, roomType, checkIn, timeZone, now);
  const slot = offer?.slots.find(({ arrivalTime }) => arrivalTime === stay.arrivalTime);
  if (!offer || !slot) {
    throw new ApiError('room_unavailable', `arrivalTime ${stay.arrivalTime} is not available on ${checkIn}`);
  }
  const periodLabel = `${checkIn} ${slot.arrivalTime}–${slot.departureTime}`;
  return {
    period: { checkIn, checkOut: checkIn, ...slot },
    periodLabel,
    items: [{ title: periodLabel, unitPrice: offer.price, quantity: 1 }],
  };
}
