import { promotionEndpoints, scanPayEndpoints } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function usePayCodeMerchant(code: string) {
  return useEndpointQuery(scanPayEndpoints.resolvePayCode, { params: { code } });
}

export function usePayCode(merchantId: string) {
  return useEndpointQuery(scanPayEndpoints.getPayCode, { params: { merchantId } });
}

export function useReceipts(merchantId: string) {
  return useEndpointPages(scanPayEndpoints.listReceipts, { params: { merchantId }, query: {} }, { staleTime: 0 });
}

export function useRefundReceipt() {
  return useEndpointMutation(scanPayEndpoints.refundReceipt);
}

export function useEditedPromotions(merchantId: string) {
  return useEditorQuery(promotionEndpoints.getPromotions, { params: { merchantId } });
}

export function useUpdatePromotions() {
  return useEndpointMutation(promotionEndpoints.updatePromotions);
}
