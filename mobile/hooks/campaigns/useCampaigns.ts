import { campaignEndpoints, redPacketEndpoints, type RedPacketStatus } from '@tandian/contracts';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

/** Vote counts, stock and sale windows change while the page is open. */
const POLL_INTERVAL_MS = 10_000;

export function useActiveCampaigns() {
  return useEndpointQuery(campaignEndpoints.listActiveCampaigns, {});
}

export function useCampaign(campaignId: string) {
  return useEndpointQuery(
    campaignEndpoints.getCampaign,
    { params: { campaignId } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

export function useCastVote() {
  return useEndpointMutation(campaignEndpoints.castVote, { onSuccess: () => void impactAsync() });
}

export function useDrawRedPacket() {
  return useEndpointMutation(campaignEndpoints.drawRedPacket, { onSuccess: () => void notificationAsync() });
}

export function useRedPackets(status: RedPacketStatus) {
  return useEndpointPages(redPacketEndpoints.listRedPackets, { query: { status } });
}

export function useManagedCampaigns() {
  return useEndpointPages(campaignEndpoints.listManagedCampaigns, { query: {} });
}

export function useEditedCampaign(campaignId: string) {
  return useEditorQuery(campaignEndpoints.getManagedCampaign, { params: { campaignId } });
}

export function useCreateCampaign() {
  return useEndpointMutation(campaignEndpoints.createCampaign);
}

export function useUpdateCampaign() {
  return useEndpointMutation(campaignEndpoints.updateCampaign);
}

export function useTimeLimitedDeals(query: string) {
  return useEndpointQuery(campaignEndpoints.searchTimeLimitedDeals, { query: { query } });
}
