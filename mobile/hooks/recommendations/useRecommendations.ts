import { recommendationEndpoints } from '@tandian/contracts';
import { recordGuestDismissal, useBrowsingHistoryStore, usePersonalizationStore } from '@/stores/recommendationStore';
import { useIsSignedIn } from '../account/useAccount';
import { useAccountId, useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';
import { useCity } from '../cities/useCities';
import { useOrigin } from '../cities/useOrigin';

/** `viewedIds` is a parameter so that a screen can keep its order while the user opens merchants from it. */
export function useRecommendations(viewedIds: string[]) {
  const accountId = useAccountId();
  const cityId = useCity().id;
  const { origin, isUserPosition } = useOrigin();
  const dismissedIds = useBrowsingHistoryStore((state) => state.dismissedIds);
  const isEnabledOnDevice = usePersonalizationStore((state) => state.isEnabled);
  const query = useEndpointQuery(
    recommendationEndpoints.listRecommendations,
    {
      query: {
        cityId,
        ...(isUserPosition ? origin : {}),
        viewedIds: viewedIds.join(),
        dismissedIds: dismissedIds.join(),
      },
    },
    {
      enabled: isEnabledOnDevice,
      // Each view changes the key. The previous feed of the same account stays until the next one arrives.
      placeholderData: (feed, previousQuery) => (previousQuery?.queryKey[0] === accountId ? feed : undefined),
    },
  );
  const isEnabled = isEnabledOnDevice && query.data?.isPersonalized !== false;
  const items = isEnabled && query.data ? query.data.items : [];
  return { query, isEnabled, items: items.filter((item) => item.cityId === cityId && !dismissedIds.includes(item.id)) };
}

export function useDismissMerchant(onDismissed: () => void): (merchantId: string) => void {
  const isSignedIn = useIsSignedIn();
  const { mutate } = useEndpointMutation(recommendationEndpoints.dismissMerchant, { onSuccess: onDismissed });
  return (merchantId) => {
    if (isSignedIn) {
      mutate({ params: { merchantId } });
    } else {
      recordGuestDismissal(merchantId);
      onDismissed();
    }
  };
}
