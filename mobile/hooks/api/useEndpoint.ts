import type { Endpoint, EndpointInput, EndpointResponse, Page } from '@tandian/contracts';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationOptions,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { buildQueryKey } from '@/http/queryKey';
import type { RequestError } from '@/http/requestError';
import { useSessionStore } from '@/stores/sessionStore';
import { useApiClient } from './useApiClient';

type QueryOptions<E extends Endpoint> = Pick<
  UseQueryOptions<EndpointResponse<E>>,
  'staleTime' | 'refetchInterval' | 'placeholderData' | 'initialData' | 'initialDataUpdatedAt'
> & { enabled?: boolean };
type MutationOptions<E extends Endpoint> = Pick<
  UseMutationOptions<EndpointResponse<E>, RequestError, EndpointInput<E>>,
  'onSuccess' | 'onError' | 'meta'
>;
type PagedEndpoint = Endpoint & { query: z.ZodObject; response: z.ZodType<Page<unknown>> };

export function useAccountId(): string | null {
  return useSessionStore((state) => state.session?.user.id ?? null);
}

/** For a guest, a query that needs an account stays disabled. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { enabled = true, ...options }: QueryOptions<E> = {},
) {
  const apiClient = useApiClient();
  const accountId = useAccountId();
  return useQuery<EndpointResponse<E>>({
    ...options,
    queryKey: buildQueryKey(accountId, endpoint, input),
    queryFn: ({ signal }) => apiClient.callEndpoint(endpoint, input, signal),
    enabled: enabled && (endpoint.access === 'public' || accountId !== null),
  });
}

/** Loads a form's initial values. It bypasses the cache, so an editor never saves stale values over newer ones. */
export function useEditorQuery<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
  const apiClient = useApiClient();
  return useQuery<EndpointResponse<E>>({
    queryKey: buildQueryKey(useAccountId(), endpoint, input, 'editor'),
    queryFn: ({ signal }) => apiClient.callEndpoint(endpoint, input, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** `data` holds the items of every loaded page. */
export function useEndpointPages<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  { enabled = true, ...options }: { enabled?: boolean; staleTime?: number; refetchInterval?: number | false } = {},
): UseInfiniteQueryResult<EndpointResponse<E>['items']> {
  const apiClient = useApiClient();
  const accountId = useAccountId();
  return useInfiniteQuery({
    ...options,
    queryKey: buildQueryKey(accountId, endpoint, input, 'pages'),
    queryFn: ({ pageParam, signal }): Promise<Page<unknown>> =>
      apiClient.callEndpoint(endpoint, { ...input, query: { ...input.query, cursor: pageParam } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: enabled && (endpoint.access === 'public' || accountId !== null),
  });
}

/** A failure shows a toast, and every query refetches afterwards. `meta` turns either off. */
export function useEndpointMutation<E extends Endpoint>(endpoint: E, options: MutationOptions<E> = {}) {
  const apiClient = useApiClient();
  return useMutation({ ...options, mutationFn: (input: EndpointInput<E>) => apiClient.callEndpoint(endpoint, input) });
}
