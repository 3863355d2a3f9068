import { z } from 'zod';
import {
  cityIdSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  positiveAmountSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';
import { hallLayoutSchema } from './rules/hallLayout';

export const MAX_SEATS_PER_ORDER = 6;
export const SHOWTIME_HORIZON_DAYS = 60;

export const filmInputSchema = z.object({
  title: createTextSchema(1, 100),
  genre: createTextSchema(0, 40),
  synopsis: createTextSchema(0, 1000),
  durationMinutes: z.int().min(20).max(600),
  mediaId: idSchema.nullable(),
});
export type FilmInput = z.output<typeof filmInputSchema>;

const filmSchema = filmInputSchema.extend({ id: idSchema });
export type Film = z.infer<typeof filmSchema>;

const nowShowingFilmSchema = filmSchema.extend({ cinemaCount: z.int(), minPrice: z.int() });
export type NowShowingFilm = z.infer<typeof nowShowingFilmSchema>;

/** `filmId` is this cinema's own entry for the film. */
const filmCinemaSchema = merchantSummarySchema.extend({
  filmId: idSchema,
  minPrice: z.int(),
  nextStartsAt: instantSchema,
});
export type FilmCinema = z.infer<typeof filmCinemaSchema>;

const filmCinemaQuerySchema = z.object({ cityId: cityIdSchema, lat: latitudeSchema, lng: longitudeSchema });
export type FilmCinemaQuery = z.output<typeof filmCinemaQuerySchema>;

export const hallInputSchema = z.object({ name: createTextSchema(1, 40), layout: hallLayoutSchema });
export type HallInput = z.output<typeof hallInputSchema>;

const hallSchema = hallInputSchema.extend({ id: idSchema });
export type Hall = z.infer<typeof hallSchema>;

const cinemaSetupSchema = z.object({ films: z.array(filmSchema), halls: z.array(hallSchema) });
export type CinemaSetup = z.infer<typeof cinemaSetupSchema>;

export const showtimeInputSchema = z.object({
  filmId: idSchema,
  hallId: idSchema,
  startsAt: instantSchema,
  price: positiveAmountSchema,
});
export type ShowtimeInput = z.output<typeof showtimeInputSchema>;

const showtimeSchema = showtimeInputSchema.extend({
  id: idSchema,
  filmTitle: z.string(),
  hallName: z.string(),
  endsAt: instantSchema,
  seatCount: z.int(),
  /** Sold, or reserved by an unpaid order. */
  takenCount: z.int(),
  isCancelled: z.boolean(),
});
export type Showtime = z.infer<typeof showtimeSchema>;

const cinemaSchema = merchantSummarySchema.pick({ id: true, name: true, nameEn: true, timeZone: true, currency: true });

const cinemaScheduleQuerySchema = z.object({
  /** The default is the first of `dates`. */
  date: dateSchema.optional(),
  filmId: idSchema.optional(),
});
export type CinemaScheduleQuery = z.output<typeof cinemaScheduleQuerySchema>;

const cinemaScheduleSchema = z.object({
  merchant: cinemaSchema,
  date: dateSchema,
  /** The dates that have a showtime on sale. */
  dates: z.array(dateSchema),
  films: z.array(filmSchema.extend({ showtimes: z.array(showtimeSchema) })),
});
export type CinemaSchedule = z.infer<typeof cinemaScheduleSchema>;

const seatMapSchema = showtimeSchema.extend({
  merchant: cinemaSchema,
  film: filmSchema,
  layout: hallLayoutSchema,
  takenSeats: z.array(z.string()),
  refundDeadline: instantSchema,
});
export type SeatMap = z.infer<typeof seatMapSchema>;

const showtimeCopySchema = z.object({ sourceDate: dateSchema, targetDate: dateSchema });
export type ShowtimeCopy = z.output<typeof showtimeCopySchema>;

export const filmSelectionSchema = z.object({
  type: z.literal('film'),
  showtimeId: idSchema,
  seats: z
    .array(z.string().regex(/^[A-Z]\d{1,2}$/))
    .min(1)
    .max(MAX_SEATS_PER_ORDER)
    .refine((seats) => new Set(seats).size === seats.length, 'seats must be unique'),
});

export const filmEndpoints = {
  listNowShowingFilms: {
    method: 'get',
    path: '/films',
    access: 'public',
    query: z.object({ cityId: cityIdSchema }),
    response: createListSchema(nowShowingFilmSchema),
  },
  getFilmCinemas: {
    method: 'get',
    path: '/films/:filmId/cinemas',
    access: 'public',
    query: filmCinemaQuerySchema,
    response: z.object({ film: filmSchema, cinemas: z.array(filmCinemaSchema) }),
  },
  getCinemaSchedule: {
    method: 'get',
    path: '/merchants/:merchantId/showtimes',
    access: 'public',
    query: cinemaScheduleQuerySchema,
    response: cinemaScheduleSchema,
  },
  getSeatMap: { method: 'get', path: '/showtimes/:showtimeId', access: 'public', response: seatMapSchema },
  getCinemaSetup: {
    method: 'get',
    path: '/merchants/:merchantId/cinema-setup',
    access: 'owner',
    response: cinemaSetupSchema,
  },
  createFilm: {
    method: 'post',
    path: '/merchants/:merchantId/films',
    access: 'owner',
    body: filmInputSchema,
    response: filmSchema,
  },
  updateFilm: {
    method: 'put',
    path: '/merchants/:merchantId/films/:filmId',
    access: 'owner',
    body: filmInputSchema,
    response: filmSchema,
  },
  archiveFilm: {
    method: 'delete',
    path: '/merchants/:merchantId/films/:filmId',
    access: 'owner',
    response: emptySchema,
  },
  createHall: {
    method: 'post',
    path: '/merchants/:merchantId/halls',
    access: 'owner',
    body: hallInputSchema,
    response: hallSchema,
  },
  updateHall: {
    method: 'put',
    path: '/merchants/:merchantId/halls/:hallId',
    access: 'owner',
    body: hallInputSchema,
    response: hallSchema,
  },
  archiveHall: {
    method: 'delete',
    path: '/merchants/:merchantId/halls/:hallId',
    access: 'owner',
    response: emptySchema,
  },
  listManagedShowtimes: {
    method: 'get',
    path: '/merchants/:merchantId/managed-showtimes',
    access: 'owner',
    query: z.object({ date: dateSchema }),
    response: createListSchema(showtimeSchema),
  },
  createShowtime: {
    method: 'post',
    path: '/merchants/:merchantId/showtimes',
    access: 'owner',
    body: showtimeInputSchema,
    response: z.object({ id: idSchema }),
  },
  copyShowtimes: {
    method: 'post',
    path: '/merchants/:merchantId/showtime-copies',
    access: 'owner',
    body: showtimeCopySchema,
    response: z.object({ copiedCount: z.int(), skippedCount: z.int() }),
  },
  cancelShowtime: {
    method: 'post',
    path: '/merchants/:merchantId/showtimes/:showtimeId/cancel',
    access: 'owner',
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
