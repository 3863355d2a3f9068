import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

/** A `Date`, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

export const MINUTES_PER_DAY = 1440;
const DATE_FORMAT = 'YYYY-MM-DD';

export function toLocalMoment(instant: Instant, timeZone: string) {
  return moment.tz(new Date(instant), timeZone);
}

export function toLocalDate(instant: Instant, timeZone: string): string {
  return toLocalMoment(instant, timeZone).format(DATE_FORMAT);
}

/** Converts a local calendar date and `HH:mm` time to an instant. */
export function toInstant(date: string, time: string, timeZone: string): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMinutes(instant: Instant, minuteCount: number): Date {
  return new Date(new Date(instant).getTime() + minuteCount * 60_000);
}

/** The local midnight after `date`. */
export function getEndOfDate(date: string, timeZone: string): Date {
  return toInstant(addDays(date, 1), '00:00', timeZone);
}

export function hasPassed(deadline: Instant, now: Date): boolean {
  return new Date(deadline) <= now;
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function listTimeZones(): string[] {
  return moment.tz.names();
}

/** Whether `name` is an IANA time zone, in its exact spelling. */
export function isTimeZone(name: string): boolean {
  return listTimeZones().includes(name);
}
