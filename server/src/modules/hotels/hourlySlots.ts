import { type HourlyRate, toMinuteOfDay } from '@tandian/contracts';

const ARRIVAL_STEP_MINUTES = 30;

/** A half-open range of local `HH:mm` times. */
export interface HourlySlot {
  arrivalTime: string;
  departureTime: string;
}

function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function includesTime({ arrivalTime, departureTime }: HourlySlot, time: string): boolean {
  return arrivalTime <= time && time < departureTime;
}

/** Occupancy rises only at an arrival, so it is enough to count the rooms in use at each one. */
function hasFreeRoom(slot: HourlySlot, bookedSlots: HourlySlot[], roomCount: number): boolean {
  const arrivalTimes = new Set([slot, ...bookedSlots].map(({ arrivalTime }) => arrivalTime));
  return [...arrivalTimes]
    .filter((time) => includesTime(slot, time))
    .every((time) => bookedSlots.filter((bookedSlot) => includesTime(bookedSlot, time)).length < roomCount);
}

export function listFreeHourlySlots(rate: HourlyRate, bookedSlots: HourlySlot[]): HourlySlot[] {
  const durationMinutes = rate.durationHours * 60;
  const lastArrivalMinute = toMinuteOfDay(rate.windowEnd) - durationMinutes;
  const slots: HourlySlot[] = [];
  for (let minute = toMinuteOfDay(rate.windowStart); minute <= lastArrivalMinute; minute += ARRIVAL_STEP_MINUTES) {
    slots.push({ arrivalTime: formatMinuteOfDay(minute), departureTime: formatMinuteOfDay(minute + durationMinutes) });
  }
  return slots.filter((slot) => hasFreeRoom(slot, bookedSlots, rate.roomCount));
}
