import { createUser } from './accounts';
import { readBody } from './http';
import { createClaimedMerchant } from './merchants';
import { createOrder, fetchVouchers, payOrder } from './orders';

/** One nightly room and one hourly room. */
export const ROOM_TYPE_INPUT = {
  name: 'King room',
  description: '',
  mediaId: null,
  price: 30000,
  roomCount: 1,
  isListed: true,
  hourlyRate: { price: 9000, roomCount: 1, durationHours: 3, windowStart: '10:00', windowEnd: '18:00' },
};

/** Returns `merchant` with a new `roomType`. */
export async function addRoomType(merchant, overrides = {}) {
  const input = { ...ROOM_TYPE_INPUT, ...overrides };
  return { ...merchant, roomType: await readBody(merchant.owner.post(`/merchants/${merchant.id}/room-types`, input)) };
}

export async function createHotel(roomOverrides = {}) {
  const merchant = await createClaimedMerchant({ services: ['hotel'], nameEn: 'Cloud Rest', categoryIds: ['hotel'] });
  return addRoomType(merchant, roomOverrides);
}

/** `stay` is hourly when it has an `arrivalTime`. */
export function buildStaySelection(hotel, stay) {
  return {
    type: 'hotel',
    roomTypeId: hotel.roomType.id,
    stay: { kind: stay.arrivalTime ? 'hourly' : 'nightly', ...stay },
    guest: { name: 'Lin Wei', phone: '13800138000' },
  };
}

/** A paid order of a new user. */
export async function buyStay(hotel, stay) {
  const user = await createUser();
  const order = await payOrder(user, await createOrder(user, buildStaySelection(hotel, stay)));
  const [voucher] = await fetchVouchers(user);
  return { user, order, voucher };
}
