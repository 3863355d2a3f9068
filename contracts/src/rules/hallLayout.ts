import { z } from 'zod';

const ROW_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const MAX_HALL_ROW_COUNT = ROW_LETTERS.length;
export const MAX_HALL_COLUMN_COUNT = 40;
export const SEAT_CELL = 'S';
export const GAP_CELL = '.';

/** One string for each row, starting at the screen, and one character for each cell. */
export const hallLayoutSchema = z
  .array(
    z
      .string()
      .max(MAX_HALL_COLUMN_COUNT)
      .regex(/^[S.]+$/),
  )
  .max(MAX_HALL_ROW_COUNT)
  .refine((rows) => rows.every((row) => row.length === rows[0]?.length), 'rows must have equal length')
  .refine((rows) => countSeats(rows) > 0, { message: 'layout must have a seat', params: { rule: 'noSeats' } });
export type HallLayout = z.infer<typeof hallLayoutSchema>;

export interface SeatRow {
  /** Empty for a row with no seat. */
  letter: string;
  /** A label such as `C7` for each seat, and null for each gap. */
  cells: (string | null)[];
}

export function countSeats(layout: string[]): number {
  return layout.join('').replaceAll(GAP_CELL, '').length;
}

/** Letters and numbers skip the aisles. */
export function listSeatRows(layout: HallLayout): SeatRow[] {
  let letterIndex = 0;
  return layout.map((row) => {
    const letter = row.includes(SEAT_CELL) ? ROW_LETTERS.charAt(letterIndex++) : '';
    let seatNumber = 1;
    return { letter, cells: [...row].map((cell) => (cell === SEAT_CELL ? `${letter}${seatNumber++}` : null)) };
  });
}
