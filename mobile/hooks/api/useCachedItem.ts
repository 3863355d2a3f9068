import type { Endpoint, EndpointResponse } from '@tandian/contracts';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useAccountId } from './useEndpoint';

/**
 * Query options that start a detail screen with its item from the newest cached response of `endpoint` that has it.
 * The screen thus opens at once, and offline.
 */
export function useCachedItem<E extends Endpoint, Item>(
  endpoint: E,
  findItem: (response: EndpointResponse<E>) => Item | undefined,
) {
  const queries = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: [useAccountId(), endpoint.path], predicate: (query) => query.state.data !== undefined });
  for (const { queryKey, state } of queries.sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )) {
    const responses =
      queryKey[2] === 'pages'
        ? (state.data as InfiniteData<EndpointResponse<E>>).pages
        : [state.data as EndpointResponse<E>];
    const item = responses.map(findItem).find(Boolean);
    if (item) {
      return { initialData: item, initialDataUpdatedAt: state.dataUpdatedAt };
    }
  }
  return {};
}
