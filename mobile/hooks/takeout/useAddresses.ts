import { type Address, addressEndpoints } from '@tandian/contracts';
import { selectDeliveryAddress, useCartStore } from '@/stores/cartStore';
import { useEditorQuery, useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useAddresses() {
  return useEndpointQuery(addressEndpoints.listAddresses, {});
}

export function useEditedAddresses() {
  return useEditorQuery(addressEndpoints.listAddresses, {});
}

/** The address that the user last chose, or else their newest. */
export function useDeliveryAddress(): Address | undefined {
  const addresses = useAddresses().data?.items ?? [];
  const addressId = useCartStore((state) => state.addressId);
  return addresses.find(({ id }) => id === addressId) ?? addresses[0];
}

export function useAddressMutations() {
  return {
    createAddress: useEndpointMutation(addressEndpoints.createAddress, {
      onSuccess: ({ id }) => selectDeliveryAddress(id),
    }),
    updateAddress: useEndpointMutation(addressEndpoints.updateAddress),
    deleteAddress: useEndpointMutation(addressEndpoints.deleteAddress),
  };
}
