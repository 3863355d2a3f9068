import {
  type Bounds,
  type Coordinates,
  searchEndpoints,
  type SearchFilters,
  type SearchSort,
} from '@tandian/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useEndpointPages, useEndpointQuery } from '../api/useEndpoint';
import { useCity } from '../cities/useCities';
import { useOrigin } from '../cities/useOrigin';

const SUGGESTION_COUNT = 6;
const SUGGESTION_DEBOUNCE_MS = 200;

export interface SearchCriteria extends Omit<SearchFilters, 'cityId' | 'lat' | 'lng'> {
  sort?: SearchSort;
  /** A point that the user picked. It replaces their position as the origin of distances. */
  pickedOrigin?: Coordinates;
}

export function useSearchOrigin({ pickedOrigin }: SearchCriteria): { origin: Coordinates; isCityCenter: boolean } {
  const { origin, isUserPosition } = useOrigin();
  return { origin: pickedOrigin ?? origin, isCityCenter: !pickedOrigin && !isUserPosition };
}

function useSearchParameters({ pickedOrigin, ...criteria }: SearchCriteria) {
  return { ...criteria, ...useSearchOrigin({ pickedOrigin }).origin, cityId: useCity().id };
}

export function useMerchantSearch(criteria: SearchCriteria) {
  return useEndpointPages(searchEndpoints.searchMerchants, { query: useSearchParameters(criteria) });
}

export function useMapMerchants(criteria: SearchCriteria, bounds: Bounds) {
  return useEndpointPages(searchEndpoints.listMapMerchants, { query: { ...useSearchParameters(criteria), ...bounds } });
}

/** A map that is zoomed far out reports a viewport beyond the poles or across the antimeridian. */
function clampBounds({ south, west, north, east }: Bounds): Bounds {
  const clampLatitude = (lat: number) => Math.max(-85, Math.min(85, lat));
  const crossesAntimeridian = west > east || west < -180 || east > 180;
  return {
    south: clampLatitude(south),
    north: clampLatitude(north),
    ...(crossesAntimeridian ? { west: -180, east: 180 } : { west, east }),
  };
}

export function useMapClusters(criteria: SearchCriteria, viewport: Bounds) {
  const query = { ...useSearchParameters({ ...criteria, sort: undefined }), ...clampBounds(viewport) };
  return useEndpointQuery(searchEndpoints.listMapClusters, { query }, { placeholderData: keepPreviousData });
}

/** The best matches for text that is still being typed. */
export function useMerchantSuggestions({ query, ...criteria }: SearchCriteria) {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), SUGGESTION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return useEndpointQuery(
    searchEndpoints.searchMerchants,
    { query: { ...useSearchParameters(criteria), query: debouncedQuery, limit: SUGGESTION_COUNT } },
    { placeholderData: keepPreviousData },
  );
}
