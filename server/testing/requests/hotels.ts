import { addRoomType, buildStaySelection, buyStay, ROOM_TYPE_INPUT } from '../hotels';
import { queryDatabase } from '../testServer';
import { defineRequest, memoizeByFixture } from './fixture';
import { buildOrderRequest } from './orders';

const NIGHTS = { checkIn: '2027-03-05', checkOut: '2027-03-07' };
const HOURLY_STAY = { checkIn: NIGHTS.checkIn, arrivalTime: '10:00' };
const ROOM_TYPE = { ...ROOM_TYPE_INPUT, roomCount: 20 };
const ADDED_ROOM_TYPE = { ...ROOM_TYPE, name: 'Catalogue' };

const ensureHotel = memoizeByFixture(({ merchant }) => addRoomType(merchant, ROOM_TYPE));

async function buildRoomTypeRequest(fixture, parts) {
  return { params: { roomTypeId: (await ensureHotel(fixture)).roomType.id }, ...parts };
}

async function buildStayRequest(fixture, stay) {
  return buildOrderRequest(fixture, buildStaySelection(await ensureHotel(fixture), stay));
}

export const hotelRequests = {
  getRoomOffers: defineRequest({ query: NIGHTS }, ensureHotel),
  listRoomTypes: defineRequest({}, ensureHotel),
  createRoomType: defineRequest({ body: ADDED_ROOM_TYPE }, () =>
    queryDatabase('DELETE FROM room_types WHERE name = $1', [ADDED_ROOM_TYPE.name]),
  ),
  updateRoomType: (fixture) => buildRoomTypeRequest(fixture, { body: ROOM_TYPE }),
  listRoomNights: (fixture) => buildRoomTypeRequest(fixture, { query: NIGHTS }),
  overrideRoomNights: (fixture) =>
    buildRoomTypeRequest(fixture, {
      body: { firstDate: NIGHTS.checkIn, lastDate: NIGHTS.checkOut, price: 36000, roomCount: 10 },
    }),
  listArrivals: defineRequest({ query: { date: NIGHTS.checkIn } }, async (fixture) =>
    buyStay(await ensureHotel(fixture), NIGHTS),
  ),
  'createOrder:nightlyStay': (fixture) => buildStayRequest(fixture, NIGHTS),
  'createOrder:hourlyStay': (fixture) => buildStayRequest(fixture, HOURLY_STAY),
};
