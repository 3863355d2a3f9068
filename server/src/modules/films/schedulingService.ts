import {
  addDays,
  type CinemaSetup,
  formatTime,
  hasPassed,
  SHOWTIME_HORIZON_DAYS,
  type ShowtimeCopy,
  type ShowtimeInput,
  toInstant,
  toLocalDate,
} from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { runInTransaction } from '../../infrastructure/database';
import { lockMerchant } from '../merchants/queries';
import { getMerchantWithService } from '../merchants/service';
import { getCinemaSetup } from './setupService';
import { insertShowtime, selectShowtimesOnDate } from './showtimeQueries';

function isInHorizon(startsAt: string, timeZone: string, now: Date): boolean {
  const lastDate = addDays(toLocalDate(now, timeZone), SHOWTIME_HORIZON_DAYS);
  return !hasPassed(startsAt, now) && toLocalDate(startsAt, timeZone) <= lastDate;
}

function hasFilmAndHall({ films, halls }: CinemaSetup, { filmId, hallId }: ShowtimeInput): boolean {
  return films.some(({ id }) => id === filmId) && halls.some(({ id }) => id === hallId);
}

export async function createShowtime(
  { pool, clock }: ServerContext,
  merchantId: string,
  input: ShowtimeInput,
): Promise<{ id: string }> {
  const { filmId, hallId, startsAt } = input;
  const { timeZone } = await getMerchantWithService(pool, merchantId, 'film');
  if (!hasFilmAndHall(await getCinemaSetup(pool, merchantId), input)) {
    throw new ApiError('not_found', `filmId ${filmId} or hallId ${hallId} does not exist for merchantId ${merchantId}`);
  }
  if (!isInHorizon(startsAt, timeZone, clock.now())) {
    throw new ApiError('date_out_of_range', `startsAt ${startsAt} is not in the next ${SHOWTIME_HORIZON_DAYS} days`, {
      dayCount: SHOWTIME_HORIZON_DAYS,
    });
  }
  const showtime = await insertShowtime(pool, input);
  if (!showtime) {
    throw new ApiError('showtime_overlap', `startsAt ${startsAt} overlaps another showtime of hallId ${hallId}`);
  }
  return showtime;
}

/** Skips a showtime that `createShowtime` would refuse, so repeating a copy adds nothing. */
export async function copyShowtimes(
  { pool, clock }: ServerContext,
  merchantId: string,
  { sourceDate, targetDate }: ShowtimeCopy,
): Promise<{ copiedCount: number; skippedCount: number }> {
  const merchant = await getMerchantWithService(pool, merchantId, 'film');
  const { timeZone } = merchant;
  return runInTransaction(pool, async (client) => {
    // Two concurrent copies would otherwise wait for each other's uncommitted showtimes.
    await lockMerchant(client, merchantId);
    const setup = await getCinemaSetup(client, merchantId);
    const sources = (await selectShowtimesOnDate(client, merchant, sourceDate)).filter((source) => !source.isCancelled);
    let copiedCount = 0;
    for (const source of sources) {
      const startsAt = toInstant(targetDate, formatTime(source.startsAt, timeZone), timeZone).toISOString();
      const isValid = hasFilmAndHall(setup, source) && isInHorizon(startsAt, timeZone, clock.now());
      if (isValid && (await insertShowtime(client, { ...source, startsAt }))) {
        copiedCount += 1;
      }
    }
    return { copiedCount, skippedCount: sources.length - copiedCount };
  });
}
