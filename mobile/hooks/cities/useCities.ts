import { accountEndpoints, type City, cityEndpoints } from '@tandian/contracts';
import Fuse from 'fuse.js';
import { useEffect, useMemo } from 'react';
import { useCityStore } from '@/stores/cityStore';
import { useAccountId, useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';
import { useIsOnline } from '../app/useIsOnline';
import { useLocale } from '../app/useLocale';

export function useCities() {
  return useEndpointQuery(cityEndpoints.listCities, {});
}

/** The chosen city. The app layout renders no screen until there is one. */
export function useCity(): City {
  const city = useCityStore((state) => state.city);
  if (!city) {
    throw new Error('useCity requires a chosen city');
  }
  return city;
}

export function selectCity(city: City): void {
  useCityStore.setState({ city });
}

/** Matches English and Chinese names, pinyin and pinyin initials, best match first. */
export function useCitySearch(cities: City[], query: string): City[] {
  const index = useMemo(
    () =>
      new Fuse(cities, {
        threshold: 0.25,
        ignoreDiacritics: true,
        keys: [
          'name',
          'nameZh',
          'pinyin',
          { name: 'joinedPinyin', getFn: (city) => city.pinyin.replaceAll(' ', '') },
          { name: 'initials', getFn: (city) => city.pinyin.replace(/(\w)\w* ?/g, '$1') },
          { name: 'countryName', weight: 0.3 },
          { name: 'countryNameZh', weight: 0.3 },
        ],
      }),
    [cities],
  );
  const pattern = query.normalize('NFKC').trim();
  return pattern ? index.search(pattern).map((result) => result.item) : cities;
}

/** Keeps the account's city and language equal to the phone's. */
export function useProfileSync(): void {
  const accountId = useAccountId();
  const cityId = useCity().id;
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { mutate } = useEndpointMutation(accountEndpoints.updateProfile, {
    meta: { isErrorHandled: true, keepsQueries: true },
  });
  useEffect(() => {
    if (accountId && isOnline) {
      mutate({ body: { cityId, locale } });
    }
  }, [accountId, isOnline, cityId, locale, mutate]);
}
