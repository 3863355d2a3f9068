import { orderEndpoints, type OrderStatus } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

const POLL_INTERVAL_MS = 5000;

/** Polls while the order is unpaid. */
export function useOrder(orderId: string) {
  return useEndpointQuery(
    orderEndpoints.getOrder,
    { params: { orderId } },
    {
      staleTime: 0,
      refetchInterval: (query) => query.state.data?.status === 'created' && POLL_INTERVAL_MS,
    },
  );
}

export function useUnpaidOrders() {
  return useEndpointQuery(orderEndpoints.listOrders, { query: { status: 'created' } });
}

export function useOrders(status: OrderStatus | undefined) {
  return useEndpointPages(orderEndpoints.listOrders, { query: { status } });
}

export function useCancelOrder() {
  return useEndpointMutation(orderEndpoints.cancelOrder);
}
