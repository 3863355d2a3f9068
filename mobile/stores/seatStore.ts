import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** The seats being chosen. Choosing at another showtime replaces them. */
const useSeatStore = createPersistedStore({
  name: 'seats',
  scope: 'account',
  schema: z.object({ seatsByShowtimeId: z.record(z.string(), z.array(z.string())) }),
  initialState: { seatsByShowtimeId: {} },
});

export function useChosenSeats(showtimeId: string): string[] {
  return useSeatStore((state) => state.seatsByShowtimeId[showtimeId]) ?? [];
}

export function getChosenSeats(showtimeId: string): string[] {
  return useSeatStore.getState().seatsByShowtimeId[showtimeId] ?? [];
}

export function setChosenSeats(showtimeId: string, seats: string[]): void {
  useSeatStore.setState({ seatsByShowtimeId: { [showtimeId]: seats } });
}
