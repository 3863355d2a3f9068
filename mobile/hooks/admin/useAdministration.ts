import { administrationEndpoints, cityEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useQueueCounts() {
  return useEndpointQuery(administrationEndpoints.getQueueCounts, {}, { staleTime: 0 });
}

export function useUserSearch(query: string) {
  return useEndpointQuery(administrationEndpoints.searchUsers, { query: { query } });
}

export function useSuspendUser() {
  return useEndpointMutation(administrationEndpoints.suspendUser);
}

export function useAuditRecords() {
  return useEndpointPages(administrationEndpoints.listAuditRecords, { query: {} });
}

export function useCreateCity() {
  return useEndpointMutation(cityEndpoints.createCity);
}
