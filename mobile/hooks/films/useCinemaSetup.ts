import { filmEndpoints } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useCinemaSetup(merchantId: string) {
  return useEndpointQuery(filmEndpoints.getCinemaSetup, { params: { merchantId } });
}

export function useEditedCinemaSetup(merchantId: string) {
  return useEditorQuery(filmEndpoints.getCinemaSetup, { params: { merchantId } });
}

export function useManagedShowtimes(merchantId: string, date: string) {
  return useEndpointQuery(
    filmEndpoints.listManagedShowtimes,
    { params: { merchantId }, query: { date } },
    { staleTime: 0 },
  );
}

export function useFilmMutations() {
  return {
    createFilm: useEndpointMutation(filmEndpoints.createFilm),
    updateFilm: useEndpointMutation(filmEndpoints.updateFilm),
    archiveFilm: useEndpointMutation(filmEndpoints.archiveFilm),
  };
}

export function useHallMutations() {
  return {
    createHall: useEndpointMutation(filmEndpoints.createHall),
    updateHall: useEndpointMutation(filmEndpoints.updateHall),
    archiveHall: useEndpointMutation(filmEndpoints.archiveHall),
  };
}

export function useCreateShowtime() {
  return useEndpointMutation(filmEndpoints.createShowtime);
}

export function useCopyShowtimes() {
  return useEndpointMutation(filmEndpoints.copyShowtimes);
}

export function useCancelShowtime() {
  return useEndpointMutation(filmEndpoints.cancelShowtime);
}
