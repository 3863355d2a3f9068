import { moderationEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

const SANCTION_ENDPOINTS = {
  takedown: moderationEndpoints.takeDownContent,
  suspension: moderationEndpoints.suspendAuthor,
};
export type SanctionKind = keyof typeof SANCTION_ENDPOINTS;

export function useModerationQueues() {
  return {
    reviews: useEndpointPages(moderationEndpoints.listPendingReviews, { query: {} }),
    videos: useEndpointPages(moderationEndpoints.listPendingVideos, { query: {} }),
    reports: useEndpointPages(moderationEndpoints.listOpenReports, { query: {} }),
    suspensions: useEndpointPages(moderationEndpoints.listSuspensions, { query: {} }),
  };
}

export function useModerateReview() {
  return useEndpointMutation(moderationEndpoints.moderateReview);
}

export function useModerateVideo() {
  return useEndpointMutation(moderationEndpoints.moderateVideo);
}

export function useCreateReport() {
  return useEndpointMutation(moderationEndpoints.createReport);
}

export function useCloseReport() {
  return useEndpointMutation(moderationEndpoints.closeReport);
}

export function useApplySanction(kind: SanctionKind) {
  return useEndpointMutation(SANCTION_ENDPOINTS[kind]);
}

export function useRevokeSuspension() {
  return useEndpointMutation(moderationEndpoints.revokeSuspension);
}
