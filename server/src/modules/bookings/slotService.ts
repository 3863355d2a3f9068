import {
  addDays,
  addMinutes,
  type BookingResource,
  type BookingSettings,
  type BookingSlotQuery,
  type BookingSlots,
  getEndOfDate,
  listOpenPeriods,
  type OpeningHours,
  type OpenPeriod,
  toInstant,
  toLocalDate,
} from '@tandian/contracts';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import type { MerchantRow } from '../merchants/queries';
import { getMerchantWithService } from '../merchants/service';
import { selectSlotAvailability } from './queries';
import { selectBookingSettings, selectListedResource } from './setupQueries';

interface Schedule {
  merchant: MerchantRow;
  settings: BookingSettings;
  resource: BookingResource | null;
}

export async function getSchedule(
  database: Database,
  merchantId: string,
  resourceId: string | null,
): Promise<Schedule> {
  return {
    merchant: await getMerchantWithService(database, merchantId, 'booking'),
    settings: await selectBookingSettings(database, merchantId),
    resource: resourceId
      ? requireFound(await selectListedResource(database, merchantId, resourceId), `resourceId ${resourceId}`)
      : null,
  };
}

/** Includes the periods of the previous day, which can run past midnight. */
function listPeriodsAround(hours: OpeningHours | null, timeZone: string, date: string): OpenPeriod[] {
  return hours ? [addDays(date, -1), date].flatMap((startDate) => listOpenPeriods(hours, timeZone, startDate)) : [];
}

/** The merchant's open periods, intersected with the resource's own. */
function listBookablePeriods({ merchant, resource }: Schedule, date: string): OpenPeriod[] {
  const openPeriods = listPeriodsAround(merchant.hours, merchant.timeZone, date);
  if (!resource?.hours) {
    return openPeriods;
  }
  return listPeriodsAround(resource.hours, merchant.timeZone, date)
    .flatMap((shift) =>
      openPeriods.map(({ start, end }) => ({
        start: start > shift.start ? start : shift.start,
        end: end < shift.end ? end : shift.end,
      })),
    )
    .filter(({ start, end }) => start < end);
}

function getLastBookableDate({ merchant, settings }: Schedule, now: Date): string {
  return addDays(toLocalDate(now, merchant.timeZone), settings.horizonDays);
}

function splitIntoSlotStarts({ start, end }: OpenPeriod, slotMinutes: number): Date[] {
  const slotCount = Math.floor((end.getTime() - start.getTime()) / (slotMinutes * 60_000));
  return Array.from({ length: slotCount }, (_value, index) => addMinutes(start, index * slotMinutes));
}

/** The future slots that start on the local `date`. */
async function listSlotsOnDate(
  database: Database,
  schedule: Schedule,
  date: string,
  now: Date,
): Promise<BookingSlots['items']> {
  const { merchant, settings, resource } = schedule;
  const dayStart = toInstant(date, '00:00', merchant.timeZone);
  const dayEnd = getEndOfDate(date, merchant.timeZone);
  const starts = listBookablePeriods(schedule, date)
    .flatMap((period) => splitIntoSlotStarts(period, settings.slotMinutes))
    .filter((start) => start > now && start >= dayStart && start < dayEnd);
  if (starts.length === 0 || date > getLastBookableDate(schedule, now)) {
    return [];
  }
  return selectSlotAvailability(
    database,
    {
      merchantId: merchant.id,
      resourceId: resource?.id ?? null,
      starts,
      slotMinutes: settings.slotMinutes,
      capacity: (resource ?? settings).capacity,
    },
    now,
  );
}

export async function listSlots(
  database: Database,
  merchantId: string,
  query: BookingSlotQuery,
  now: Date,
): Promise<BookingSlots> {
  const schedule = await getSchedule(database, merchantId, query.resourceId ?? null);
  if (query.date) {
    return { date: query.date, items: await listSlotsOnDate(database, schedule, query.date, now) };
  }
  const today = toLocalDate(now, schedule.merchant.timeZone);
  const lastDate = getLastBookableDate(schedule, now);
  for (let date = today; date <= lastDate; date = addDays(date, 1)) {
    const items = await listSlotsOnDate(database, schedule, date, now);
    if (items.some((slot) => slot.isAvailable)) {
      return { date, items };
    }
  }
  return { date: today, items: [] };
}

export async function assertSlotAvailable(
  database: Database,
  schedule: Schedule,
  slot: OpenPeriod,
  now: Date,
): Promise<void> {
  const slotStart = slot.start.toISOString();
  const date = toLocalDate(slotStart, schedule.merchant.timeZone);
  if (!listBookablePeriods(schedule, date).some(({ start, end }) => start <= slot.start && slot.end <= end)) {
    throw new ApiError('booking_outside_hours', `the slot at slotStart ${slotStart} is outside opening hours`);
  }
  const slots = await listSlotsOnDate(database, schedule, date, now);
  if (!slots.some(({ start, isAvailable }) => start === slotStart && isAvailable)) {
    throw new ApiError(
      'booking_slot_unavailable',
      `slotStart ${slotStart} is full, past, beyond the horizon or not the start of a slot`,
    );
  }
}
