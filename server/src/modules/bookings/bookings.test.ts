import { createDailyHours } from '@tandian/contracts';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import {
  BOOKING_SLOT_START,
  createBookableMerchant,
  createBooking,
  createBookingResource,
  fetchBookingSlots,
  postBooking,
  postBookingDecision,
  saveBookingSettings,
} from '../../../testing/bookings';
import { countSuccesses, guest, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { CITY_IDS, createMerchant } from '../../../testing/merchants';
import { fetchNotificationFeed, fetchNotificationsOfKind } from '../../../testing/notifications';
import { advanceClock, setClock } from '../../../testing/testServer';

async function createBookedMerchant(settings?) {
  const merchant = await createBookableMerchant({ settings });
  const user = await createUser();
  return { merchant, user, booking: await createBooking(user, merchant) };
}

async function readBookingError(merchant, overrides = {}) {
  return readErrorCode(postBooking(await createUser(), merchant, overrides));
}

describe('requesting', () => {
  it('is pending in the staff inbox with the default settings', async () => {
    const { merchant, booking } = await createBookedMerchant();

    expect((await readBody(merchant.owner.get(`/merchants/${merchant.id}/pending-bookings`))).items).toMatchObject([
      { id: booking.id, status: 'pending' },
    ]);
  });

  it('notifies the staff', async () => {
    const { merchant } = await createBookedMerchant();

    expect(await fetchNotificationFeed(merchant.owner)).toMatchObject([{ kind: 'booking_received' }]);
  });

  it.each([
    [{ slotStart: '2027-03-01T21:30:00+08:00' }, undefined],
    [{ slotStart: '2027-03-01T22:00:00+08:00' }, 'booking_outside_hours'],
    [{ slotStart: '2027-03-02T09:30:00+08:00' }, 'booking_outside_hours'],
    [{ slotStart: '2027-03-01T11:00:00+08:00' }, 'booking_slot_unavailable'],
    [{ slotStart: '2027-03-01T19:10:00+08:00' }, 'booking_slot_unavailable'],
    [{ slotStart: '2027-04-01T19:00:00+08:00' }, 'booking_slot_unavailable'],
    [{ partySize: 20 }, undefined],
    [{ partySize: 21 }, 'invalid_input'],
    [{ partySize: 0 }, 'invalid_input'],
  ])('answers %j with error %s', async (input, expectedCode) => {
    expect(await readBookingError(await createBookableMerchant(), input)).toBe(expectedCode);
  });

  it('requires the booking service', async () => {
    expect(await readBookingError(await createMerchant())).toBe('service_disabled');
  });

  it('accepts one of two concurrent requests at capacity 1', async () => {
    const merchant = await createBookableMerchant({ settings: { capacity: 1 } });
    const users = await runConcurrently(2, () => createUser());

    expect(countSuccesses(await Promise.all(users.map((user) => postBooking(user, merchant))))).toBe(1);
  });

  it('allows a user three upcoming bookings at one merchant', async () => {
    const merchant = await createBookableMerchant();
    const user = await createUser();

    const errorCodes = await runConcurrently(4, () => readErrorCode(postBooking(user, merchant)));

    expect(errorCodes.filter(Boolean)).toEqual(['booking_limit_exceeded']);
  });

  it('counts a booking made with an earlier slot length', async () => {
    const { merchant } = await createBookedMerchant({ capacity: 1, slotMinutes: 60 });
    await saveBookingSettings(merchant, { capacity: 1, slotMinutes: 30 });

    expect(await readBookingError(merchant, { slotStart: '2027-03-01T19:30:00+08:00' })).toBe(
      'booking_slot_unavailable',
    );
  });
});

describe('slots', () => {
  it('lists the hours after midnight under their own date', async () => {
    const merchant = await createBookableMerchant({ hours: createDailyHours({ open: '23:30', close: '00:30' }) });

    expect((await fetchBookingSlots(merchant, { date: '2027-03-02' })).items).toMatchObject([
      { start: '2027-03-01T16:00:00.000Z' },
      { start: '2027-03-02T15:30:00.000Z' },
    ]);
  });

  it('has 46 half-hour slots on the day that daylight saving time starts', async () => {
    const merchant = await createBookableMerchant({
      cityId: CITY_IDS.newYork,
      hours: createDailyHours({ open: '00:00', close: '00:00' }),
    });

    expect((await fetchBookingSlots(merchant, { date: '2027-03-14' })).items).toHaveLength(46);
  });

  it('defaults to the first date with an available slot', async () => {
    setClock('2027-03-01T14:00:00Z');

    expect(await fetchBookingSlots(await createBookableMerchant())).toMatchObject({ date: '2027-03-02' });
  });
});

describe('confirmation', () => {
  it.each([
    [29, 'pending', 0],
    [30, 'declined', 1],
  ])('after %i minutes without an answer, the booking is %s', async (minutes, status, notificationCount) => {
    const { user, booking } = await createBookedMerchant();

    await advanceClock({ minutes });

    expect(await readBody(user.get(`/bookings/${booking.id}`))).toMatchObject({ status });
    expect(await fetchNotificationsOfKind(user, 'booking_expired')).toHaveLength(notificationCount);
  });

  it('is due no later than the slot start', async () => {
    setClock('2027-03-01T10:50:00Z');

    expect((await createBookedMerchant()).booking.confirmBy).toBe(BOOKING_SLOT_START);
  });

  it('is refused after the deadline, before the minute task runs', async () => {
    const { merchant, booking } = await createBookedMerchant();
    setClock(booking.confirmBy);

    expect(await readErrorCode(postBookingDecision(merchant, booking, 'confirmed'))).toBe('booking_status_conflict');
  });

  it.each(['confirmed', 'declined'])('notifies the user of status %s', async (status) => {
    const { merchant, user, booking } = await createBookedMerchant();

    await postBookingDecision(merchant, booking, status);

    expect(await fetchNotificationFeed(user)).toMatchObject([
      { kind: `booking_${status}`, link: `/bookings/${booking.id}` },
    ]);
  });

  it('is refused to the staff of another merchant', async () => {
    const { booking } = await createBookedMerchant();

    expect(await readErrorCode(postBookingDecision(await createBookableMerchant(), booking, 'confirmed'))).toBe(
      'not_found',
    );
  });
});

describe('a confirmed booking', () => {
  const settings = { isAutoConfirmed: true, capacity: 1 };

  it('sends one reminder', async () => {
    const { user } = await createBookedMerchant(settings);

    await advanceClock({ hours: 5 });
    await advanceClock({ minutes: 1 });

    expect(await fetchNotificationsOfKind(user, 'booking_reminder')).toHaveLength(1);
  });

  it('releases its capacity when the user cancels', async () => {
    const { merchant, user, booking } = await createBookedMerchant(settings);

    await user.post(`/bookings/${booking.id}/cancel`);

    expect(await readBookingError(merchant)).toBeUndefined();
  });

  it('cannot be cancelled by another user', async () => {
    const { booking } = await createBookedMerchant(settings);

    expect(await readErrorCode((await createUser()).post(`/bookings/${booking.id}/cancel`))).toBe('not_found');
  });

  it('moves to the past list with the reason when staff cancel', async () => {
    const { merchant, user, booking } = await createBookedMerchant(settings);

    await postBookingDecision(merchant, booking, 'cancelled', 'Power cut');

    expect((await readBody(user.get('/bookings', { period: 'past' }))).items).toMatchObject([
      { status: 'cancelled', cancellationReason: 'Power cut' },
    ]);
  });

  it.each([
    [6, 'booking_status_conflict'],
    [7, undefined],
  ])('answers a no-show after %i of 7 hours with error %s', async (hours, expectedCode) => {
    const { merchant, booking } = await createBookedMerchant(settings);
    await advanceClock({ hours });

    expect(await readErrorCode(postBookingDecision(merchant, booking, 'no_show'))).toBe(expectedCode);
  });

  it('is paged in slot order in the day list', async () => {
    const { merchant, user, booking } = await createBookedMerchant(settings);
    await createBooking(user, merchant, { slotStart: '2027-03-01T18:00:00+08:00' });
    await createBooking(user, merchant, { slotStart: '2027-03-02T18:00:00+08:00' });
    const fetchPage = (cursor?) =>
      readBody(merchant.owner.get(`/merchants/${merchant.id}/bookings`, { date: '2027-03-01', limit: 1, cursor }));

    expect(await fetchPage((await fetchPage()).nextCursor)).toMatchObject({
      items: [{ id: booking.id }],
      nextCursor: null,
    });
  });
});

describe('resources', () => {
  it('have a capacity of their own', async () => {
    const { merchant } = await createBookedMerchant({ capacity: 1 });
    const { id: resourceId } = await createBookingResource(merchant, { capacity: 2 });

    const errorCodes = await runConcurrently(3, () => readBookingError(merchant, { resourceId }));

    expect(errorCodes.filter(Boolean)).toEqual(['booking_slot_unavailable']);
  });

  it('offer only the part of their schedule that is inside opening hours', async () => {
    const merchant = await createBookableMerchant();
    const { id: resourceId } = await createBookingResource(merchant, {
      hours: createDailyHours({ open: '21:30', close: '23:00' }),
    });

    expect((await fetchBookingSlots(merchant, { resourceId })).items).toMatchObject([
      { start: '2027-03-01T13:30:00.000Z' },
    ]);
  });

  it('cannot be booked once unlisted', async () => {
    const merchant = await createBookableMerchant();
    const resource = await createBookingResource(merchant);
    await merchant.owner.put(`/merchants/${merchant.id}/booking-resources/${resource.id}`, {
      ...resource,
      isListed: false,
    });

    expect(await readBookingError(merchant, { resourceId: resource.id })).toBe('not_found');
  });
});

describe('hospitals', () => {
  const categoryIds = ['hospital'];

  it('are listed only with the booking service', async () => {
    const { id } = await createBookableMerchant({ categoryIds });
    await createMerchant({ categoryIds });

    expect((await readBody(guest.get('/bookable-hospitals', { cityId: CITY_IDS.shanghai }))).items).toMatchObject([
      { id },
    ]);
  });

  it('require a patient', async () => {
    expect(await readBookingError(await createBookableMerchant({ categoryIds }))).toBe('invalid_input');
  });
});
