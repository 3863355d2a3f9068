import { type CinemaScheduleQuery, filmEndpoints } from '@tandian/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import { useEndpointQuery } from '../api/useEndpoint';
import { useCity } from '../cities/useCities';
import { useOrigin } from '../cities/useOrigin';

const SEAT_POLL_INTERVAL_MS = 10_000;

export function useNowShowingFilms(cityId: number) {
  return useEndpointQuery(filmEndpoints.listNowShowingFilms, { query: { cityId } });
}

export function useFilmCinemas(filmId: string) {
  const query = { cityId: useCity().id, ...useOrigin().origin };
  return useEndpointQuery(filmEndpoints.getFilmCinemas, { params: { filmId }, query });
}

export function useCinemaSchedule(merchantId: string, query: CinemaScheduleQuery) {
  return useEndpointQuery(
    filmEndpoints.getCinemaSchedule,
    { params: { merchantId }, query },
    { staleTime: 0, placeholderData: keepPreviousData },
  );
}

export function useSeatMap(showtimeId: string) {
  return useEndpointQuery(
    filmEndpoints.getSeatMap,
    { params: { showtimeId } },
    { staleTime: 0, refetchInterval: SEAT_POLL_INTERVAL_MS },
  );
}
