import { watchEndpoints } from '@tandian/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useWatchServices } from '../services/watchServices';
import { saveWatchToken } from '../stores/accountStore';
import { useCallEndpoint } from './useCallEndpoint';

const POLL_INTERVAL_MS = 3000;

/** Requests a code, replaces it when it expires, and stores the token once a phone has confirmed it. */
export function usePairing() {
  const { deviceName, secureStorage } = useWatchServices();
  const callEndpoint = useCallEndpoint();

  const {
    data: pairing,
    error,
    refetch: requestCode,
  } = useQuery({
    queryKey: ['pairing'],
    queryFn: () => callEndpoint(watchEndpoints.startWatchPairing, { body: { name: deviceName } }),
    staleTime: Infinity,
  });

  async function pollStatus(watchToken: string) {
    const { status } = await callEndpoint(watchEndpoints.getWatchPairingStatus, { body: { watchToken } });
    if (status === 'paired') {
      await saveWatchToken(secureStorage, watchToken);
    } else if (status === 'expired') {
      await requestCode();
    }
    return status;
  }

  const statusQuery = useQuery({
    queryKey: ['pairingStatus', pairing?.code],
    queryFn: pairing && !error ? () => pollStatus(pairing.watchToken) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return {
    code: pairing?.code,
    error: error ?? statusQuery.error,
    retryRequest: error ? requestCode : statusQuery.refetch,
  };
}
