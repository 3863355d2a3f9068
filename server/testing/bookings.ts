import { createDailyHours } from '@tandian/contracts';
import { guest, readBody } from './http';
import { createClaimedMerchant } from './merchants';

/** 19:00 in Shanghai on the day of START_TIME. */
export const BOOKING_SLOT_START = '2027-03-01T11:00:00.000Z';
export const BOOKING_SETTINGS = { slotMinutes: 30, capacity: 5, horizonDays: 30, isAutoConfirmed: false };
export const RESOURCE_INPUT = { name: 'Kevin', title: '', department: '', hours: null, capacity: 1, isListed: true };

/** Open from 10:00 to 22:00. Without `settings`, the defaults apply. */
export async function createBookableMerchant({ settings = undefined, ...overrides } = {}) {
  const merchant = await createClaimedMerchant({
    services: ['booking'],
    hours: createDailyHours({ open: '10:00', close: '22:00' }),
    ...overrides,
  });
  if (settings) {
    await saveBookingSettings(merchant, settings);
  }
  return merchant;
}

export function saveBookingSettings(merchant, overrides) {
  return readBody(
    merchant.owner.put(`/merchants/${merchant.id}/booking-settings`, { ...BOOKING_SETTINGS, ...overrides }),
  );
}

export function createBookingResource(merchant, overrides = {}) {
  return readBody(
    merchant.owner.post(`/merchants/${merchant.id}/booking-resources`, { ...RESOURCE_INPUT, ...overrides }),
  );
}

export function postBooking(user, merchant, overrides = {}) {
  return user.post(`/merchants/${merchant.id}/bookings`, {
    slotStart: BOOKING_SLOT_START,
    partySize: 2,
    note: '',
    ...overrides,
  });
}

export function createBooking(user, merchant, overrides = {}) {
  return readBody(postBooking(user, merchant, overrides));
}

export function postBookingDecision(merchant, booking, status, reason?) {
  return merchant.owner.post(`/merchants/${merchant.id}/bookings/${booking.id}/decision`, { status, reason });
}

export function fetchBookingSlots(merchant, query = {}) {
  return readBody(guest.get(`/merchants/${merchant.id}/booking-slots`, query));
}
