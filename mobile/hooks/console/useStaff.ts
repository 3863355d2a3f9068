import { staffEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useStaffList(merchantId: string) {
  return useEndpointQuery(staffEndpoints.listStaff, { params: { merchantId } }, { staleTime: 0 });
}

export function useInviteStaffMember() {
  return useEndpointMutation(staffEndpoints.inviteStaffMember);
}

export function useRemoveStaffMember() {
  return useEndpointMutation(staffEndpoints.removeStaffMember);
}

export function useRevokeInvitation() {
  return useEndpointMutation(staffEndpoints.revokeInvitation);
}

export function useReceivedInvitations() {
  return useEndpointQuery(staffEndpoints.listReceivedInvitations, {});
}

export function useAnswerInvitation() {
  return useEndpointMutation(staffEndpoints.answerInvitation);
}
