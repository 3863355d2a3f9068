import { type EndpointInput, searchEndpoints } from '@tandian/contracts';
import { useEndpointPages } from '../api/useEndpoint';
import { useCity } from '../cities/useCities';
import { useOrigin } from '../cities/useOrigin';

type SearchCriteria = Omit<EndpointInput<typeof searchEndpoints.searchMerchants>['query'], 'cityId' | 'lat' | 'lng'>;

export function useMerchantSearch(criteria: SearchCriteria) {
  const city = useCity();
  const { origin } = useOrigin();
  return useEndpointPages(searchEndpoints.searchMerchants, { query: { ...criteria, ...origin, cityId: city.id } });
}
