import { adminOrderEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useOrderSearch(query: string) {
  return useEndpointPages(adminOrderEndpoints.searchOrders, { query: { query } }, { enabled: query !== '' });
}

export function useAdminOrder(orderId: string) {
  return useEndpointQuery(adminOrderEndpoints.getAdminOrder, { params: { orderId } }, { staleTime: 0 });
}

export function useRefundOrder() {
  return useEndpointMutation(adminOrderEndpoints.refundOrder);
}

export function useFailedRefunds() {
  return useEndpointPages(adminOrderEndpoints.listFailedRefunds, { query: {} });
}

export function useRetryRefund() {
  return useEndpointMutation(adminOrderEndpoints.retryRefund);
}
