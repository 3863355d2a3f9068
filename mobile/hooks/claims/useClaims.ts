import { claimEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

export function useOwnClaims() {
  return useEndpointPages(claimEndpoints.listOwnClaims, { query: {} });
}

export function useClaimMerchant() {
  return useEndpointMutation(claimEndpoints.claimMerchant);
}

export function useClaimNewMerchant() {
  return useEndpointMutation(claimEndpoints.claimNewMerchant);
}

export function usePendingClaims() {
  return useEndpointPages(claimEndpoints.listPendingClaims, { query: {} }, { staleTime: 0 });
}

export function useApproveClaim() {
  return useEndpointMutation(claimEndpoints.approveClaim);
}

export function useRejectClaim() {
  return useEndpointMutation(claimEndpoints.rejectClaim);
}
