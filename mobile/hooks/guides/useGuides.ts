import { guideEndpoints, type GuideEntryQuery, type GuideQuery } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useGuides(query: Partial<GuideQuery>) {
  return useEndpointPages(guideEndpoints.listGuides, { query });
}

export function useGuide(guideId: string) {
  return useEndpointQuery(guideEndpoints.getGuide, { params: { guideId } });
}

export function useGuideEntries(query: GuideEntryQuery) {
  return useEndpointQuery(guideEndpoints.listGuideEntries, { query });
}

export function useManagedGuides() {
  return useEndpointPages(guideEndpoints.listManagedGuides, { query: {} });
}

export function useEditedGuide(guideId: string) {
  return useEditorQuery(guideEndpoints.getGuide, { params: { guideId } });
}

export function useCreateGuide() {
  return useEndpointMutation(guideEndpoints.createGuide);
}

export function useUpdateGuide() {
  return useEndpointMutation(guideEndpoints.updateGuide);
}

export function useDeleteGuide() {
  return useEndpointMutation(guideEndpoints.deleteGuide);
}
