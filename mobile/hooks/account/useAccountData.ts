import { accountDataEndpoints, accountEndpoints } from '@tandian/contracts';
import { useDeviceServices } from '@/services/deviceServices';
import { useEditorQuery, useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useEditedProfile() {
  return useEditorQuery(accountEndpoints.getProfile, {});
}

export function useUpdateProfile() {
  return useEndpointMutation(accountEndpoints.updateProfile);
}

export function useExportAccountData() {
  const { fileSharing } = useDeviceServices();
  return useEndpointMutation(accountDataEndpoints.exportAccountData, {
    meta: { keepsQueries: true },
    onSuccess: (data) =>
      fileSharing.shareTextFile({
        name: 'tandian-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      }),
  });
}

export function useDeletionBlockers() {
  return useEndpointQuery(accountDataEndpoints.listDeletionBlockers, {}, { staleTime: 0 });
}

export function useDeleteAccount(onDeleted: () => void) {
  return useEndpointMutation(accountDataEndpoints.deleteAccount, { onSuccess: onDeleted });
}
