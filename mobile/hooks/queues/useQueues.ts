import { queueEndpoints, type QueueTicket } from '@tandian/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '@/http/queryKey';
import { useAccountId, useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';
import {
  POLL_INTERVAL_MS,
  useLiveQueryOptions,
  useRequestNotificationPermission,
} from '../notifications/useNotifications';

/** Always polls, because someone without a ticket receives no push message. */
export function useQueue(merchantId: string) {
  return useEndpointQuery(
    queueEndpoints.getQueue,
    { params: { merchantId } },
    { staleTime: 0, refetchInterval: POLL_INTERVAL_MS },
  );
}

/** Live and recently ended tickets, oldest first. */
export function useOwnTickets() {
  return useEndpointQuery(queueEndpoints.listOwnTickets, {}, useLiveQueryOptions());
}

/** Returns a function that writes a pushed ticket to the cache, so that a call causes no request from each holder. */
export function useTicketCacheWriter(): (ticket: QueueTicket) => void {
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey(useAccountId(), queueEndpoints.listOwnTickets, {});
  return (ticket) => {
    const items = queryClient.getQueryData<{ items: QueueTicket[] }>(queryKey)?.items ?? [];
    if (items.some(({ id }) => id === ticket.id) && queryClient.isFetching({ queryKey }) === 0) {
      queryClient.setQueryData(queryKey, { items: items.map((item) => (item.id === ticket.id ? ticket : item)) });
    } else {
      // A response in flight can be older than this message.
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
    }
  };
}

export function useJoinQueue() {
  const requestPermission = useRequestNotificationPermission();
  return useEndpointMutation(queueEndpoints.joinQueue, { onSuccess: () => requestPermission.mutate() });
}

export function useLeaveQueue() {
  return useEndpointMutation(queueEndpoints.leaveQueue);
}

export function useMerchantTickets(merchantId: string) {
  return useEndpointQuery(queueEndpoints.listLiveTickets, { params: { merchantId } }, useLiveQueryOptions());
}

export function useSetQueueOpen() {
  return useEndpointMutation(queueEndpoints.setQueueOpen);
}

export function useAddWalkIn() {
  return useEndpointMutation(queueEndpoints.addWalkIn);
}

export function useCallNextTicket() {
  return useEndpointMutation(queueEndpoints.callNextTicket);
}

export function useTicketAction() {
  return useEndpointMutation(queueEndpoints.applyTicketAction);
}
