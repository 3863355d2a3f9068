import type { OpeningHours } from '@tandian/contracts';
import OsmOpeningHours from 'opening_hours';

/** The parser works in the process's time zone. This week starts on a Monday and has no daylight saving change. */
function getReferenceDay(weekdayIndex: number): Date {
  return new Date(2024, 0, 15 + weekdayIndex);
}

function formatTime(date: Date): string {
  return date.toTimeString().slice(0, 5);
}

/** Converts OpenStreetMap syntax. Returns null when the value is invalid or differs from week to week. */
export function parseOsmHours(text: string): OpeningHours | null {
  let parsed: OsmOpeningHours;
  try {
    parsed = new OsmOpeningHours(text);
  } catch {
    return null;
  }
  if (!parsed.isWeekStable()) {
    return null;
  }
  const weekly = Array.from({ length: 7 }, (_value, weekdayIndex) =>
    parsed
      .getOpenIntervals(getReferenceDay(weekdayIndex), getReferenceDay(weekdayIndex + 1))
      .map(([start, end]) => ({ open: formatTime(start), close: formatTime(end) })),
  );
  return { weekly, closedDates: [] };
}
