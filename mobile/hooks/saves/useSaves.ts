import { saveEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

export function useSavedMerchants() {
  return useEndpointPages(saveEndpoints.listSavedMerchants, { query: {} });
}

export function useSaveMerchant() {
  return useEndpointMutation(saveEndpoints.saveMerchant);
}

export function useUnsaveMerchant() {
  return useEndpointMutation(saveEndpoints.unsaveMerchant);
}
