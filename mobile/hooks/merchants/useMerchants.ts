import { merchantEndpoints, merchantPageEndpoints, searchEndpoints } from '@tandian/contracts';
import { Linking } from 'react-native';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useMerchantPage(merchantId: string) {
  return useEndpointQuery(merchantPageEndpoints.getMerchantPage, { params: { merchantId } });
}

/** The same list for everyone in the city. */
export function usePopularMerchants(cityId: number) {
  return useEndpointPages(searchEndpoints.searchMerchants, { query: { cityId, sort: 'rating' } });
}

export function useCallMerchant() {
  return useEndpointMutation(merchantEndpoints.getMerchantPhone, {
    meta: { keepsQueries: true },
    onSuccess: ({ phone }) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
  });
}

/** A plain keyword search, for choosing a merchant. */
export function useMerchantMatches(cityId: number, query: string) {
  return useEndpointPages(searchEndpoints.searchMerchants, { query: { cityId, query } });
}
