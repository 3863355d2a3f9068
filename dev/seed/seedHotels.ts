import { addDays, getWeekdayIndex, type RoomType, toLocalDate } from '@tandian/contracts';
import type { Actor } from '@tandian/server/infrastructure/context';
import { overrideRoomNights, saveRoomType } from '@tandian/server/modules/hotels/service';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import { createFullPriceOrder } from './createFullPriceOrder';
import { getCyclicItem, getSeededMerchant, type SeedContext } from './seedContext';
import { SHOWCASE_MERCHANT_NAME } from './testAccounts';

const FRIDAY_INDEX = 4;
const WEEKEND_SURCHARGE = 8000;

const KING_ROOM = {
  name: '大床房 King room',
  description: '26 m² · 1.8 m bed · Window',
  picture: '🛏 hotel_double_room',
  price: 29800,
  roomCount: 8,
  hourlyRate: { price: 9900, roomCount: 2, durationHours: 3, windowStart: '09:00', windowEnd: '21:00' },
};
const TWIN_ROOM = {
  name: '双床房 Twin room',
  description: '30 m² · Two beds · Breakfast',
  picture: '🛎 hotel_modern_room',
  price: 35800,
  roomCount: 3,
  hourlyRate: null,
};
const SUITE = {
  name: '江景套房 River suite',
  description: '58 m² · Bathtub · Breakfast',
  picture: '🏨 hotel_suite',
  price: 98000,
  roomCount: 1,
  hourlyRate: null,
};

function getToday(seed: SeedContext): string {
  return toLocalDate(seed.server.clock.now(), 'Asia/Shanghai');
}

async function seedRoomType(
  seed: SeedContext,
  merchantName: string,
  { picture, ...room }: typeof KING_ROOM | typeof TWIN_ROOM,
): Promise<RoomType> {
  const { server } = seed;
  const { id: merchantId, owner } = getSeededMerchant(seed, merchantName);
  await setMerchantService(server, merchantId, 'hotel', true);
  const mediaId = await seed.getPhoto(picture);
  const roomType = await saveRoomType(server, owner.id, { merchantId }, { ...room, mediaId, isListed: true });
  const today = getToday(seed);
  const friday = addDays(today, (FRIDAY_INDEX + 7 - getWeekdayIndex(today)) % 7);
  await overrideRoomNights(
    server,
    { merchantId, roomTypeId: roomType.id },
    { firstDate: friday, lastDate: addDays(friday, 1), price: room.price + WEEKEND_SURCHARGE, roomCount: null },
  );
  return roomType;
}

async function seedStay(
  seed: SeedContext,
  buyer: Actor,
  roomType: RoomType,
  guestName: string,
  dayOffset: number,
): Promise<void> {
  const checkIn = addDays(getToday(seed), dayOffset);
  await createFullPriceOrder(seed, buyer, {
    type: 'hotel',
    roomTypeId: roomType.id,
    stay: { kind: 'nightly', checkIn, checkOut: addDays(checkIn, 2) },
    guest: { name: guestName, phone: '+8619900030010' },
  });
}

export async function seedHotels(seed: SeedContext): Promise<void> {
  const [guestRoom, suite] = await Promise.all([
    seedRoomType(seed, SHOWCASE_MERCHANT_NAME, { ...KING_ROOM, name: '楼上客房 Upstairs guest room', roomCount: 4 }),
    seedRoomType(seed, 'Riverside Lane Hotel', SUITE),
    seedRoomType(seed, 'Riverside Lane Hotel', { ...TWIN_ROOM, price: 68000 }),
    seedRoomType(seed, 'Stone Gate Inn', { ...KING_ROOM, price: 42000, hourlyRate: null }),
    seedRoomType(seed, 'Cloud Rest Hotel', KING_ROOM),
    seedRoomType(seed, 'Cloud Rest Hotel', TWIN_ROOM),
  ]);
  await seedStay(seed, getCyclicItem(seed.customers, 0), guestRoom, '周雨桐', 0);
  await seedStay(seed, getCyclicItem(seed.customers, 1), guestRoom, 'Daniel Moore', 0);
  await seedStay(seed, seed.consumer, suite, '林晓', 12);
}
