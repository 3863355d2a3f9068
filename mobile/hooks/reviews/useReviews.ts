import { reviewEndpoints } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

export function useMerchantReviews(merchantId: string) {
  return useEndpointPages(reviewEndpoints.listReviews, { params: { merchantId }, query: {} });
}

export function useOwnReview(reviewId: string) {
  return useEditorQuery(reviewEndpoints.getOwnReview, { params: { reviewId } });
}

export function useCreateReview() {
  return useEndpointMutation(reviewEndpoints.createReview);
}

export function useUpdateReview() {
  return useEndpointMutation(reviewEndpoints.updateReview);
}

export function useDeleteReview() {
  return useEndpointMutation(reviewEndpoints.deleteReview);
}
