import { merchantProfileEndpoints as endpoints } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation } from '../api/useEndpoint';

/** An owner and an admin use one editor, through endpoints with different access. */
export type EditorRole = 'owner' | 'admin';

export function useEditedMerchant(role: EditorRole, merchantId: string) {
  return useEditorQuery(role === 'admin' ? endpoints.getAdminMerchant : endpoints.getMerchantProfile, {
    params: { merchantId },
  });
}

export function useUpdateMerchant(role: EditorRole) {
  return useEndpointMutation(role === 'admin' ? endpoints.updateAdminMerchant : endpoints.updateMerchantProfile);
}

export function useCreateMerchant() {
  return useEndpointMutation(endpoints.createMerchant);
}

export function useCloseMerchant() {
  return useEndpointMutation(endpoints.closeMerchant);
}
