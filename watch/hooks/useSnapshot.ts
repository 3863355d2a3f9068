import { type Coordinates, hasPassed, watchEndpoints } from '@tandian/contracts';
import { useQuery } from '@tanstack/react-query';
import { getServerTime } from '@/http/serverClock';
import { useSnapshotStore, useTokenStore } from '../stores/accountStore';
import { useCallEndpoint } from './useCallEndpoint';

const REFRESH_INTERVAL_MS = 20_000;

/** The stored snapshot, less the vouchers that have expired since. It refreshes while the app is in the foreground. */
export function useSnapshot(position: Coordinates | null) {
  const callEndpoint = useCallEndpoint();
  const storedSnapshot = useSnapshotStore((state) => state.snapshot);

  const { error, refetch } = useQuery({
    queryKey: ['snapshot', position],
    async queryFn({ signal }) {
      const { watchToken } = useTokenStore.getState();
      const snapshot = await callEndpoint(watchEndpoints.getWatchSnapshot, { query: position ?? {} }, signal);
      // The account can be erased while the request is in flight.
      if (useTokenStore.getState().watchToken === watchToken) {
        useSnapshotStore.setState({ snapshot });
      }
      return snapshot;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const snapshot = storedSnapshot && {
    ...storedSnapshot,
    vouchers: storedSnapshot.vouchers.filter((voucher) => !hasPassed(voucher.expiresAt, getServerTime())),
  };
  return { snapshot, error, refetch };
}
