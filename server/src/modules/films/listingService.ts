import {
  addMinutes,
  type CinemaSchedule,
  type CinemaScheduleQuery,
  type Film,
  hasPassed,
  type SeatMap,
  type Showtime,
  toLocalDate,
} from '@tandian/contracts';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database';
import { getMerchantWithService } from '../merchants/service';
import { selectFilmsByIds } from './setupQueries';
import { selectDatesOnSale, selectShowtime, selectShowtimesOnDate, type ShowtimeRow } from './showtimeQueries';

const REFUND_LEAD_MINUTES = 60;

function isOnSale({ isCancelled, startsAt }: Showtime, now: Date): boolean {
  return !isCancelled && !hasPassed(startsAt, now);
}

export async function getFilm(database: Database, filmId: string): Promise<Film> {
  const [film] = await selectFilmsByIds(database, [filmId]);
  return requireFound(film, `filmId ${filmId}`);
}

export async function getShowtimeOnSale(database: Database, showtimeId: string, now: Date): Promise<ShowtimeRow> {
  const showtime = requireFound(await selectShowtime(database, showtimeId), `showtimeId ${showtimeId}`);
  if (!isOnSale(showtime, now)) {
    throw new ApiError('showtime_not_on_sale', `showtimeId ${showtimeId} has started or is cancelled`);
  }
  return showtime;
}

export async function getSeatMap(database: Database, showtimeId: string, now: Date): Promise<SeatMap> {
  const showtime = await getShowtimeOnSale(database, showtimeId, now);
  return {
    ...showtime,
    merchant: await getMerchantWithService(database, showtime.merchantId, 'film'),
    film: await getFilm(database, showtime.filmId),
    refundDeadline: addMinutes(showtime.startsAt, -REFUND_LEAD_MINUTES).toISOString(),
  };
}

export async function getCinemaSchedule(
  { pool, clock }: ServerContext,
  merchantId: string,
  query: CinemaScheduleQuery,
): Promise<CinemaSchedule> {
  const now = clock.now();
  const merchant = await getMerchantWithService(pool, merchantId, 'film');
  const dates = await selectDatesOnSale(pool, merchant, query.filmId, now);
  const date = query.date ?? dates[0] ?? toLocalDate(now, merchant.timeZone);
  const showtimes = (await selectShowtimesOnDate(pool, merchant, date)).filter(
    (showtime) => isOnSale(showtime, now) && (!query.filmId || showtime.filmId === query.filmId),
  );
  const filmIds = showtimes.map((showtime) => showtime.filmId);
  const films = (await selectFilmsByIds(pool, filmIds)).map((film) => ({
    ...film,
    showtimes: showtimes.filter((showtime) => showtime.filmId === film.id),
  }));
  return { merchant, date, dates, films };
}
