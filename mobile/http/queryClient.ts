import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { RequestError } from './requestError';

const STALE_TIME_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
    mutationMeta: {
      /** The screen displays the error itself, so no toast does. */
      isErrorHandled?: boolean;
      /** The call changes nothing that a query shows. */
      keepsQueries?: boolean;
    };
  }
}

export function createQueryClient(reportMutationError: (error: RequestError) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A failure offers Retry at once instead of waiting through automatic attempts.
      queries: { staleTime: STALE_TIME_MS, retry: false },
      // A write fails while offline. Sending it later could buy or book something that the user has given up on.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled(_data, error, _variables, _result, { meta }) {
        if (error && !meta?.isErrorHandled) {
          reportMutationError(error);
        }
        // Every query becomes stale, so no screen shows data from before a write or a conflict. Mounted ones refetch.
        if (!meta?.keepsQueries) {
          void queryClient.invalidateQueries();
        }
      },
    }),
  });
  return queryClient;
}
