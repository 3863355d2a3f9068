import { type Booking, type NotificationKind, type NotificationParams, toLocalDate } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { notifyStaff } from '../merchants/notifyStaff';
import { createNotification } from '../notifications/service';

function buildParams({ merchant, slotStart, patient }: Booking): NotificationParams {
  return {
    merchantName: merchant.name,
    merchantNameEn: merchant.nameEn,
    time: slotStart,
    timeZone: merchant.timeZone,
    isPrivate: patient !== null,
  };
}

export function notifyCustomer(client: PoolClient, booking: Booking, kind: NotificationKind, now: Date): Promise<void> {
  return createNotification(
    client,
    { userId: booking.userId, kind, params: buildParams(booking), link: `/bookings/${booking.id}` },
    now,
  );
}

/** A pending booking is in the inbox, and any other only in the list of its date. */
export function notifyMerchant(client: PoolClient, booking: Booking, kind: NotificationKind, now: Date): Promise<void> {
  const { merchant, status, slotStart } = booking;
  const inboxLink = `/console/${merchant.id}/bookings`;
  const link = status === 'pending' ? inboxLink : `${inboxLink}?date=${toLocalDate(slotStart, merchant.timeZone)}`;
  return notifyStaff(client, merchant.id, { kind, params: buildParams(booking), link }, now);
}
