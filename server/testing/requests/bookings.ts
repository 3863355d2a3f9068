import {
  BOOKING_SETTINGS,
  createBooking,
  createBookingResource,
  RESOURCE_INPUT,
  saveBookingSettings,
} from '../bookings';
import { CITY_IDS } from '../merchants';
import { queryDatabase } from '../testServer';
import { ALL_DAY_HOURS, defineRequest, memoizeByFixture } from './fixture';

const DATE = '2027-03-02';
const BOOKING_INPUT = {
  slotStart: `${DATE}T19:00:00+08:00`,
  partySize: 2,
  note: 'Catalogue',
  patient: { name: 'Lin Wei', phone: '13800138000' },
};
const SETTINGS = { ...BOOKING_SETTINGS, capacity: 50 };
const SCHEDULED_RESOURCE = { ...RESOURCE_INPUT, name: 'Catalogue', hours: ALL_DAY_HOURS };

const ensureSettings = memoizeByFixture(({ merchant }) => saveBookingSettings(merchant, SETTINGS));
const ensureResource = memoizeByFixture(({ merchant }) => createBookingResource(merchant));

async function releaseSlot(fixture) {
  await ensureSettings(fixture);
  await queryDatabase(`DELETE FROM bookings WHERE user_id = $1 AND slot_start > '2027-03-01'`, [fixture.user.id]);
}

async function bookSlot(fixture) {
  await releaseSlot(fixture);
  return createBooking(fixture.user, fixture.merchant, BOOKING_INPUT);
}

async function buildBookingRequest(fixture, body?) {
  return { params: { bookingId: (await bookSlot(fixture)).id }, body };
}

export const bookingRequests = {
  listBookableHospitals: defineRequest({ query: { cityId: CITY_IDS.shanghai } }),
  getBookingOptions: defineRequest({}, ensureResource),
  listBookingSlots: defineRequest({ query: { date: DATE } }),
  createBooking: defineRequest({ body: BOOKING_INPUT }, releaseSlot),
  listOwnBookings: defineRequest({}, bookSlot),
  getOwnBooking: buildBookingRequest,
  cancelOwnBooking: buildBookingRequest,
  listPendingBookings: defineRequest({}, bookSlot),
  listBookingsOnDate: defineRequest({ query: { date: DATE } }, bookSlot),
  decideBooking: (fixture) => buildBookingRequest(fixture, { status: 'confirmed' }),
  getBookingSetup: defineRequest({}, ensureResource),
  updateBookingSettings: defineRequest({ body: SETTINGS }),
  createBookingResource: defineRequest({ body: SCHEDULED_RESOURCE }, () =>
    queryDatabase('DELETE FROM booking_resources WHERE name = $1', [SCHEDULED_RESOURCE.name]),
  ),
  updateBookingResource: async (fixture) => ({
    params: { resourceId: (await ensureResource(fixture)).id },
    body: { ...RESOURCE_INPUT, hours: ALL_DAY_HOURS },
  }),
};
