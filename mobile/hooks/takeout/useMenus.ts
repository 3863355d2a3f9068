import {
  type Coordinates,
  type DeliveryOptions,
  getDeliveryOptions,
  type Menu,
  menuEndpoints,
  priceCart,
  type PricedCart,
} from '@tandian/contracts';
import { useCartLines } from '@/stores/cartStore';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';
import { useServerTime } from '../app/useServerTime';

export function useTakeoutMerchants(cityId: number, origin: Coordinates) {
  return useEndpointPages(menuEndpoints.listTakeoutMerchants, { query: { cityId, ...origin } });
}

export function useMenu(merchantId: string) {
  return useEndpointQuery(menuEndpoints.getMenu, { params: { merchantId } }, { staleTime: 0 });
}

export function useEditedMenu(merchantId: string) {
  return useEditorQuery(menuEndpoints.getMenu, { params: { merchantId } });
}

export function useMenuMutations() {
  return {
    createItem: useEndpointMutation(menuEndpoints.createMenuItem),
    updateItem: useEndpointMutation(menuEndpoints.updateMenuItem),
    deleteItem: useEndpointMutation(menuEndpoints.deleteMenuItem),
  };
}

export function useSetItemSoldOut() {
  return useEndpointMutation(menuEndpoints.setMenuItemSoldOut);
}

export function useUpdateDeliverySettings() {
  return useEndpointMutation(menuEndpoints.updateDeliverySettings);
}

export function usePricedCart({ merchant, items, terms }: Menu): PricedCart {
  return priceCart(useCartLines(merchant.id), items, terms);
}

export function useDeliveryOptions({ merchant, terms }: Menu): DeliveryOptions {
  return getDeliveryOptions(merchant, terms.leadMinutes, useServerTime(30_000));
}
