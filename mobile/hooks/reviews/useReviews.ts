import { reviewEndpoints, type ReviewQuery } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages } from '../api/useEndpoint';

export function useMerchantReviews(merchantId: string, query: Pick<ReviewQuery, 'sort' | 'filter'>) {
  return useEndpointPages(reviewEndpoints.listReviews, { params: { merchantId }, query });
}

export function useReviewPhotos(merchantId: string) {
  return useEndpointPages(reviewEndpoints.listReviewPhotos, { params: { merchantId }, query: {} });
}

export function useOwnReviews() {
  return useEndpointPages(reviewEndpoints.listOwnReviews, { query: {} });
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

export function useSetHelpfulVote() {
  return useEndpointMutation(reviewEndpoints.setHelpfulVote);
}

export function useSaveReviewReply() {
  return useEndpointMutation(reviewEndpoints.saveReviewReply);
}
