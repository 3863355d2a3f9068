import { rankingEndpoints, type RankingKey } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useRanking(params: RankingKey) {
  return useEndpointQuery(rankingEndpoints.getRanking, { params });
}

export function useManagedRankings() {
  return useEndpointPages(rankingEndpoints.listManagedRankings, { query: {} });
}

export function useEditedRanking(params: RankingKey) {
  return useEditorQuery(rankingEndpoints.getRanking, { params });
}

export function useSaveRanking() {
  return useEndpointMutation(rankingEndpoints.saveRanking);
}

export function useDeleteRanking() {
  return useEndpointMutation(rankingEndpoints.deleteRanking);
}
