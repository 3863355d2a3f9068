import { z } from 'zod';
import { dateSchema, timeSchema } from '../common';
import { addDays, getWeekdayIndex, MINUTES_PER_DAY, toInstant, toLocalDate, toMinuteOfDay } from './time';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** A `close` that is not after `open` is on the next day, so 00:00–00:00 is the whole day. */
const openingIntervalSchema = z.object({ open: timeSchema, close: timeSchema });

export const openingHoursSchema = z.object({
  /** Monday first. */
  weekly: z.array(z.array(openingIntervalSchema).max(6)).length(7),
  /** A closed date removes the intervals that start on it. */
  closedDates: z.array(dateSchema).max(100),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export interface OpenPeriod {
  start: Date;
  end: Date;
}

/** Lists the periods that start on the local `date`, earliest first. */
export function listOpenPeriods(hours: OpeningHours, timeZone: string, date: string): OpenPeriod[] {
  const intervals = hours.closedDates.includes(date) ? [] : (hours.weekly[getWeekdayIndex(date)] ?? []);
  return intervals
    .map(({ open, close }) => ({
      start: toInstant(date, open, timeZone),
      end: toInstant(close > open ? date : addDays(date, 1), close, timeZone),
    }))
    .sort((first, second) => first.start.getTime() - second.start.getTime());
}

export interface OpenStatus {
  isOpen: boolean;
  /** The next closing or opening, or null when there is none within a week. */
  changesAt: Date | null;
}

export function getOpenStatus(hours: OpeningHours, timeZone: string, now: Date): OpenStatus {
  const today = toLocalDate(now, timeZone);
  let closesAt: Date | null = null;
  // The scan starts yesterday, because an overnight period can still be running.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    if (closesAt && closesAt < toInstant(date, '00:00', timeZone)) {
      return { isOpen: true, changesAt: closesAt };
    }
    for (const { start, end } of listOpenPeriods(hours, timeZone, date)) {
      const coveredUntil: Date = closesAt ?? now;
      if (start > coveredUntil) {
        return { isOpen: closesAt !== null, changesAt: closesAt ?? start };
      }
      if (end > coveredUntil) {
        closesAt = end;
      }
    }
  }
  return { isOpen: closesAt !== null, changesAt: null };
}

/** Half-open ranges of the local minute of the week. Sunday night wraps to Monday morning. */
export function listOpenMinuteRanges(hours: OpeningHours): [number, number][] {
  return hours.weekly.flatMap((intervals, weekdayIndex) =>
    intervals.flatMap(({ open, close }): [number, number][] => {
      const start = weekdayIndex * MINUTES_PER_DAY + toMinuteOfDay(open);
      const end = (close > open ? weekdayIndex : weekdayIndex + 1) * MINUTES_PER_DAY + toMinuteOfDay(close);
      return end <= MINUTES_PER_WEEK
        ? [[start, end]]
        : [
            [start, MINUTES_PER_WEEK],
            [0, end - MINUTES_PER_WEEK],
          ];
    }),
  );
}

export function createDailyHours(...intervals: OpeningHours['weekly'][number]): OpeningHours {
  return { weekly: Array.from({ length: 7 }, () => intervals), closedDates: [] };
}
