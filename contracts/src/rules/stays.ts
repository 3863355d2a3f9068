import { MINUTES_PER_DAY, toInstant } from './time';

const NIGHTLY_CANCELLATION_TIME = '18:00';

export function countNights(checkIn: string, checkOut: string): number {
  return (Date.parse(checkOut) - Date.parse(checkIn)) / (MINUTES_PER_DAY * 60_000);
}

/** Only an hourly stay has an `arrivalTime`. */
export function getCancellationDeadline(stay: { checkIn: string; arrivalTime?: string }, timeZone: string): Date {
  return toInstant(stay.checkIn, stay.arrivalTime ?? NIGHTLY_CANCELLATION_TIME, timeZone);
}
