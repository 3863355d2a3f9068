import { type OpeningHours, openingHoursSchema } from '@tandian/contracts';
import OsmOpeningHours from 'opening_hours';

const MILLISECONDS_PER_DAY = 86_400_000;
/** Without a position, the parser replaces these with fixed times. */
const SOLAR_TIME_PATTERN = /sunrise|sunset|dawn|dusk/i;
/** Public holidays add nothing to all seven days, but the parser refuses them without a country. */
const EVERY_DAY_PATTERN = /PH, ?Mo-Su|Mo-Su, ?PH/g;

/** The parser works in the process's time zone. This week starts on a Monday and has no daylight saving change. */
function getReferenceDay(weekdayIndex: number): Date {
  return new Date(2024, 0, 15 + weekdayIndex);
}

function formatTime(date: Date): string {
  return date.toTimeString().slice(0, 5);
}

/** A period shorter than a day belongs to the day on which it starts. A longer one is split at midnight. */
function listDayIntervals(periods: { start: Date; end: Date }[], weekdayIndex: number): OpeningHours['weekly'][number] {
  const dayStart = getReferenceDay(weekdayIndex);
  const dayEnd = getReferenceDay(weekdayIndex + 1);
  return periods
    .map(({ start, end }) =>
      end.getTime() - start.getTime() < MILLISECONDS_PER_DAY
        ? { start, end }
        : { start: start > dayStart ? start : dayStart, end: end < dayEnd ? end : dayEnd },
    )
    .filter(({ start, end }) => start >= dayStart && start < dayEnd && start < end)
    .map(({ start, end }) => ({ open: formatTime(start), close: formatTime(end) }));
}

/** Converts OpenStreetMap syntax. Returns null when the value is invalid, open-ended or differs from week to week. */
export function parseOsmHours(text: string): OpeningHours | null {
  try {
    const parsed = new OsmOpeningHours(text.normalize('NFKC').replace(EVERY_DAY_PATTERN, 'Mo-Su'));
    const periods = parsed
      .getOpenIntervals(getReferenceDay(-1), getReferenceDay(8))
      .map(([start, end, isUncertain]) => ({ start, end, isUncertain }));
    if (!parsed.isWeekStable() || SOLAR_TIME_PATTERN.test(text) || periods.some((period) => period.isUncertain)) {
      return null;
    }
    const weekly = Array.from({ length: 7 }, (_value, weekdayIndex) => listDayIntervals(periods, weekdayIndex));
    return openingHoursSchema.parse({ weekly, closedDates: [] });
  } catch {
    return null;
  }
}
