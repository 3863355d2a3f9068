import { dealEndpoints, merchantPageEndpoints } from '@tandian/contracts';
import { useCachedItem } from '../api/useCachedItem';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useDeal(dealId: string) {
  const cachedDeal = useCachedItem(merchantPageEndpoints.getMerchantPage, ({ deals }) =>
    deals.find(({ id }) => id === dealId),
  );
  return useEndpointQuery(dealEndpoints.getDeal, { params: { dealId } }, { ...cachedDeal, staleTime: 0 });
}

export function useEditedDeal(dealId: string) {
  return useEditorQuery(dealEndpoints.getDeal, { params: { dealId } });
}

export function useManagedDeals(merchantId: string) {
  return useEndpointPages(dealEndpoints.listManagedDeals, { params: { merchantId }, query: {} });
}

export function useCreateDeal() {
  return useEndpointMutation(dealEndpoints.createDeal);
}

export function useUpdateDeal() {
  return useEndpointMutation(dealEndpoints.updateDeal);
}
