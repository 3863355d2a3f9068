import { getOpenStatus, type OpeningHours, type OpenPeriod } from './openingHours';
import { addMinutes, MINUTES_PER_DAY } from './time';

const HORIZON_MINUTES = 2 * MINUTES_PER_DAY;
const SLOT_MS = 30 * 60_000;

interface MerchantHours {
  /** Unknown hours count as always open. */
  hours: OpeningHours | null;
  timeZone: string;
}

export interface DeliveryOptions {
  canDeliverNow: boolean;
  /** The half hours that a buyer can choose, as ISO instants. */
  times: string[];
}

/** The open periods between `now` and the horizon, with adjacent ones merged. */
function listUpcomingPeriods({ hours, timeZone }: MerchantHours, now: Date): OpenPeriod[] {
  const horizon = addMinutes(now, HORIZON_MINUTES);
  if (!hours) {
    return [{ start: now, end: horizon }];
  }
  const periods: OpenPeriod[] = [];
  let start = now;
  while (start < horizon) {
    const { isOpen, changesAt } = getOpenStatus(hours, timeZone, start);
    const end = changesAt && changesAt < horizon ? changesAt : horizon;
    if (isOpen) {
      periods.push({ start, end });
    }
    start = end;
  }
  return periods;
}

/** The merchant must be open for the whole lead time before a delivery. */
export function getDeliveryOptions(merchant: MerchantHours, leadMinutes: number, now: Date): DeliveryOptions {
  const periods = listUpcomingPeriods(merchant, now);
  const times: string[] = [];
  for (const { start, end } of periods) {
    const firstTimeMs = Math.ceil(addMinutes(start, leadMinutes).getTime() / SLOT_MS) * SLOT_MS;
    for (let timeMs = firstTimeMs; timeMs <= end.getTime(); timeMs += SLOT_MS) {
      times.push(new Date(timeMs).toISOString());
    }
  }
  return {
    canDeliverNow: periods.some(({ start, end }) => start <= now && addMinutes(now, leadMinutes) <= end),
    times,
  };
}
