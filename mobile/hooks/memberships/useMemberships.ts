import { membershipEndpoints } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useMembership(merchantId: string) {
  return useEndpointQuery(membershipEndpoints.getMembership, { params: { merchantId } });
}

export function useJoinMembership() {
  return useEndpointMutation(membershipEndpoints.joinMembership);
}

export function useMembershipCards() {
  return useEndpointPages(membershipEndpoints.listMembershipCards, { query: {} });
}

export function useEditedMembership(merchantId: string) {
  return useEditorQuery(membershipEndpoints.getMembership, { params: { merchantId } });
}

export function useUpdateMembershipLevels() {
  return useEndpointMutation(membershipEndpoints.updateMembershipLevels);
}

export function useLookUpMember() {
  return useEndpointMutation(membershipEndpoints.lookUpMember, { meta: { keepsQueries: true } });
}
