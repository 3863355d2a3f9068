import { takeoutOrderEndpoints, type TakeoutStage } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';
import { useLiveQueryOptions } from '../notifications/useNotifications';

export function useTakeoutOrder(orderId: string) {
  return useEndpointQuery(takeoutOrderEndpoints.getTakeoutOrder, { params: { orderId } }, useLiveQueryOptions());
}

export function useCancelTakeoutOrder() {
  return useEndpointMutation(takeoutOrderEndpoints.cancelTakeoutOrder);
}

export function useTakeoutOrders(merchantId: string, stage: TakeoutStage) {
  return useEndpointPages(
    takeoutOrderEndpoints.listTakeoutOrders,
    { params: { merchantId }, query: { stage } },
    useLiveQueryOptions(),
  );
}

export function useSetTakeoutStatus() {
  return useEndpointMutation(takeoutOrderEndpoints.setTakeoutStatus);
}
