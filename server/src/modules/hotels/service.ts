import {
  addDays,
  type Arrival,
  formatTime,
  type NightRange,
  type Page,
  type PageQuery,
  type RoomNight,
  type RoomOffer,
  type RoomOffers,
  type RoomOverride,
  type RoomType,
  type RoomTypeInput,
  STAY_HORIZON_DAYS,
  sumAmounts,
  toLocalDate,
} from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database';
import { saveMerchantEntry } from '../merchants/saveMerchantEntry';
import { getMerchant, getMerchantWithService } from '../merchants/service';
import { listFreeHourlySlots } from './hourlySlots';
import { selectRoomNights, selectRoomType, selectRoomTypes, upsertRoomOverrides, upsertRoomType } from './roomQueries';
import { selectArrivals, selectBookedHourlySlots } from './stayQueries';

const MAX_ROOM_TYPE_COUNT = 50;

interface RoomTypeKey {
  merchantId: string;
  roomTypeId: string;
}

export function assertDateInHorizon(date: string, timeZone: string, now: Date): void {
  const today = toLocalDate(now, timeZone);
  const lastDate = addDays(today, STAY_HORIZON_DAYS);
  if (date < today || date > lastDate) {
    throw new ApiError('date_out_of_range', `date must be between ${today} and ${lastDate}, received ${date}`, {
      dayCount: STAY_HORIZON_DAYS,
    });
  }
}

export async function getNightlyOffer(
  database: Database,
  roomTypeId: string,
  range: NightRange,
): Promise<RoomOffer['nightly']> {
  const nights = await selectRoomNights(database, roomTypeId, range);
  // An owner can lower roomCount below bookedCount.
  const freeCounts = nights.map((night) => Math.max(0, night.roomCount - night.bookedCount));
  return { nights, total: sumAmounts(nights.map((night) => night.price)), availableCount: Math.min(...freeCounts) };
}

export async function getHourlyOffer(
  database: Database,
  { id, hourlyRate }: RoomType,
  date: string,
  timeZone: string,
  now: Date,
): Promise<RoomOffer['hourly']> {
  if (!hourlyRate) {
    return null;
  }
  const freeSlots = listFreeHourlySlots(hourlyRate, await selectBookedHourlySlots(database, id, date));
  const isFutureDate = date > toLocalDate(now, timeZone);
  const currentTime = formatTime(now, timeZone);
  return { ...hourlyRate, slots: freeSlots.filter((slot) => isFutureDate || slot.arrivalTime > currentTime) };
}

export async function getRoomOffers(
  { pool, clock }: ServerContext,
  merchantId: string,
  range: NightRange,
): Promise<RoomOffers> {
  const now = clock.now();
  const merchant = await getMerchantWithService(pool, merchantId, 'hotel');
  assertDateInHorizon(range.checkIn, merchant.timeZone, now);
  const roomTypes = (await selectRoomTypes(pool, merchantId)).filter((roomType) => roomType.isListed);
  const offers = await Promise.all(
    roomTypes.map(async (roomType) => ({
      ...roomType,
      nightly: await getNightlyOffer(pool, roomType.id, range),
      hourly: await getHourlyOffer(pool, roomType, range.checkIn, merchant.timeZone, now),
    })),
  );
  return { merchant, offers };
}

export function saveRoomType(
  context: ServerContext,
  userId: string,
  { merchantId, roomTypeId }: { merchantId: string; roomTypeId?: string },
  input: RoomTypeInput,
): Promise<RoomType> {
  const collection = { maxCount: MAX_ROOM_TYPE_COUNT, selectEntries: selectRoomTypes, upsertEntry: upsertRoomType };
  return saveMerchantEntry(context, collection, { userId, merchantId, entryId: roomTypeId, input });
}

async function assertRoomTypeExists(database: Database, { merchantId, roomTypeId }: RoomTypeKey): Promise<void> {
  if ((await selectRoomType(database, roomTypeId))?.merchantId !== merchantId) {
    throw new ApiError('not_found', `roomTypeId ${roomTypeId} does not exist for merchantId ${merchantId}`);
  }
}

export async function listRoomNights(
  { pool }: ServerContext,
  key: RoomTypeKey,
  range: NightRange,
): Promise<RoomNight[]> {
  await assertRoomTypeExists(pool, key);
  return selectRoomNights(pool, key.roomTypeId, range);
}

export async function overrideRoomNights(
  { pool, clock }: ServerContext,
  key: RoomTypeKey,
  override: RoomOverride,
): Promise<void> {
  await assertRoomTypeExists(pool, key);
  const { timeZone } = await getMerchant(pool, key.merchantId);
  assertDateInHorizon(override.firstDate, timeZone, clock.now());
  assertDateInHorizon(override.lastDate, timeZone, clock.now());
  await upsertRoomOverrides(pool, key.roomTypeId, override);
}

export async function listArrivals(
  { pool, clock }: ServerContext,
  merchantId: string,
  query: PageQuery & { date: string },
): Promise<Page<Arrival>> {
  const { timeZone } = await getMerchant(pool, merchantId);
  return selectArrivals(pool, merchantId, query, toLocalDate(clock.now(), timeZone));
}
