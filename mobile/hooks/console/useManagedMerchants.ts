import { type ManagedMerchant, merchantEndpoints } from '@tandian/contracts';
import { createContext, use } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export const ConsoleMerchantContext = createContext<ManagedMerchant | null>(null);

/** The merchant of the enclosing `/console/[merchantId]` route. */
export function useConsoleMerchant(): ManagedMerchant {
  const merchant = use(ConsoleMerchantContext);
  if (!merchant) {
    throw new Error('useConsoleMerchant requires a ConsoleMerchantContext provider');
  }
  return merchant;
}

export function useManagedMerchants() {
  return useEndpointQuery(merchantEndpoints.listManagedMerchants, {});
}

export function useSetMerchantService() {
  return useEndpointMutation(merchantEndpoints.setMerchantService);
}
