import { videoEndpoints, type VideoKind } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useMerchantVideos(merchantId: string, kind: VideoKind) {
  return useEndpointPages(videoEndpoints.listVideos, { params: { merchantId }, query: { kind } });
}

export function useOwnVideos() {
  return useEndpointPages(videoEndpoints.listOwnVideos, { query: {} });
}

export function useVideo(videoId: string) {
  return useEndpointQuery(videoEndpoints.getVideo, { params: { videoId } });
}

export function useCreateVideo() {
  return useEndpointMutation(videoEndpoints.createVideo);
}

export function useDeleteVideo() {
  return useEndpointMutation(videoEndpoints.deleteVideo);
}
