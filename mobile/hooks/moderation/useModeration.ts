import { moderationEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

export function usePendingReviews() {
  return useEndpointPages(moderationEndpoints.listPendingReviews, { query: {} });
}

export function useModerateReview() {
  return useEndpointMutation(moderationEndpoints.moderateReview);
}
