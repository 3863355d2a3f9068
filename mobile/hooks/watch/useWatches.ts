import { watchEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useWatches() {
  return useEndpointQuery(watchEndpoints.listWatches, {});
}

export function useFindWatchPairing() {
  return useEndpointMutation(watchEndpoints.findWatchPairing, { meta: { isErrorHandled: true, keepsQueries: true } });
}

export function usePairWatch() {
  return useEndpointMutation(watchEndpoints.pairWatch, { meta: { isErrorHandled: true } });
}

export function useUnpairWatch() {
  return useEndpointMutation(watchEndpoints.unpairWatch);
}
