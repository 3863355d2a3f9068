import { blockEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

export function useBlockedUsers() {
  return useEndpointPages(blockEndpoints.listBlockedUsers, { query: {} });
}

export function useBlockUser() {
  return useEndpointMutation(blockEndpoints.blockUser);
}

export function useUnblockUser() {
  return useEndpointMutation(blockEndpoints.unblockUser);
}
