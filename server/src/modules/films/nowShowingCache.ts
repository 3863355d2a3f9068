import { addMinutes, type NowShowingFilm } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { selectNowShowingFilms } from './listingQueries';

const MIN_CACHED_CINEMA_COUNT = 10;
const CACHE_MINUTES = 1;

/** The list aggregates every upcoming showtime of a city, so it is cached where many cinemas show the same film. */
export function createNowShowingReader({ pool, clock }: ServerContext): (cityId: number) => Promise<NowShowingFilm[]> {
  const entriesByCityId = new Map<number, { films: NowShowingFilm[]; expiresAt: Date }>();
  return async (cityId) => {
    const now = clock.now();
    const entry = entriesByCityId.get(cityId);
    if (entry && entry.expiresAt > now) {
      return entry.films;
    }
    const films = await selectNowShowingFilms(pool, cityId, now);
    if (films.some((film) => film.cinemaCount >= MIN_CACHED_CINEMA_COUNT)) {
      entriesByCityId.set(cityId, { films, expiresAt: addMinutes(now, CACHE_MINUTES) });
    }
    return films;
  };
}
