import { recommendationEndpoints } from '@tandian/contracts';
import { clearViewedMerchants, useBrowsingHistoryStore, usePersonalizationStore } from '@/stores/recommendationStore';
import { useIsSignedIn } from '../account/useAccount';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

function applyOnDevice(isEnabled: boolean): void {
  usePersonalizationStore.setState({ isEnabled });
  if (!isEnabled) {
    clearViewedMerchants();
  }
}

/** Combines the settings of this phone with those of the account, if there is one. */
export function usePersonalization() {
  const isSignedIn = useIsSignedIn();
  const isEnabledOnDevice = usePersonalizationStore((state) => state.isEnabled);
  const guestDismissalCount = useBrowsingHistoryStore((state) => state.dismissedIds.length);
  const query = useEndpointQuery(recommendationEndpoints.getPersonalization, {});
  const updateAccount = useEndpointMutation(recommendationEndpoints.setPersonalization, {
    async onSuccess(_response, { body }) {
      applyOnDevice(body.isEnabled);
      await query.refetch();
    },
  });
  const clearAccountDismissals = useEndpointMutation(recommendationEndpoints.clearDismissals);

  function setEnabled(isEnabled: boolean): void {
    if (isSignedIn) {
      updateAccount.mutate({ body: { isEnabled } });
    } else {
      applyOnDevice(isEnabled);
    }
  }

  function clearDismissals(): void {
    useBrowsingHistoryStore.setState({ dismissedIds: [] });
    if (isSignedIn) {
      clearAccountDismissals.mutate({});
    }
  }

  const isStoredAsEnabled = isEnabledOnDevice && query.data?.isEnabled !== false;
  return {
    query,
    isLoaded: !isSignedIn || query.data !== undefined,
    isEnabled: updateAccount.isPending ? updateAccount.variables.body.isEnabled : isStoredAsEnabled,
    dismissalCount: guestDismissalCount + (query.data?.dismissalCount ?? 0),
    setEnabled,
    clearDismissals,
  };
}
