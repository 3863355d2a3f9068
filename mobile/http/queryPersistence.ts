import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { OFFLINE_QUERIES, type OfflineQuery } from './offlineQueries';
import { buildQueryKey } from './queryKey';

const FORMAT_VERSION = 1;

const storedQueriesSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  queries: z.array(
    z.object({ kind: z.enum(['single', 'pages']), input: z.unknown(), data: z.unknown(), updatedAt: z.number() }),
  ),
});

/** A guest's responses are public. An account's are erased at sign-out, with every other `account/` key. */
function getStorageKey(accountId: string | null, { endpoint }: OfflineQuery): string {
  return `${accountId ? `account/${accountId}` : 'device'}/queries${endpoint.path}`;
}

function createPagesSchema(pageSchema: z.ZodType) {
  return z.object({ pages: z.array(pageSchema), pageParams: z.array(z.string().nullish()) });
}

async function restoreEndpoint(
  queryClient: QueryClient,
  accountId: string | null,
  offlineQuery: OfflineQuery,
): Promise<void> {
  const { endpoint } = offlineQuery;
  const storedText = await AsyncStorage.getItem(getStorageKey(accountId, offlineQuery));
  for (const { kind, input, data, updatedAt } of storedText
    ? storedQueriesSchema.parse(JSON.parse(storedText)).queries
    : []) {
    const dataSchema = kind === 'pages' ? createPagesSchema(endpoint.response) : endpoint.response;
    queryClient.setQueryData(buildQueryKey(accountId, endpoint, input, kind), dataSchema.safeParse(data).data, {
      updatedAt,
    });
  }
}

function toStoredQuery({ queryKey: [, , kind, input], state }: Query, maxPageCount: number) {
  if (kind !== 'pages') {
    return { kind, input, data: state.data, updatedAt: state.dataUpdatedAt };
  }
  const { pages, pageParams } = createPagesSchema(z.unknown()).parse(state.data);
  return {
    kind,
    input,
    data: { pages: pages.slice(0, maxPageCount), pageParams: pageParams.slice(0, maxPageCount) },
    updatedAt: state.dataUpdatedAt,
  };
}

/** Keeps the queries on screen and then the most recent ones, and evicts the rest from memory too. */
function storeEndpoint(queryClient: QueryClient, accountId: string | null, offlineQuery: OfflineQuery): Promise<void> {
  const { endpoint, maxCount, maxPageCount = 1 } = offlineQuery;
  const cache = queryClient.getQueryCache();
  const queries = cache
    .findAll({
      queryKey: [accountId, endpoint.path],
      predicate: (query) => query.state.data !== undefined && query.queryKey[2] !== 'editor',
    })
    .sort(
      (first, second) =>
        Number(second.isActive()) - Number(first.isActive()) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  queries
    .slice(maxCount)
    .filter((query) => query.getObserversCount() === 0)
    .forEach((query) => cache.remove(query));
  const storedQueries = queries.slice(0, maxCount).map((query) => toStoredQuery(query, maxPageCount));
  return AsyncStorage.setItem(
    getStorageKey(accountId, offlineQuery),
    JSON.stringify({ version: FORMAT_VERSION, queries: storedQueries }),
  );
}

function retainOfflineQueries(queryClient: QueryClient, accountId: string | null): void {
  OFFLINE_QUERIES.forEach(({ endpoint }) =>
    queryClient.setQueryDefaults([accountId, endpoint.path], { gcTime: Infinity }),
  );
}

/** Loads the account's stored responses as stale data. A corrupt or outdated entry is skipped. */
export async function restoreQueries(queryClient: QueryClient, accountId: string | null): Promise<void> {
  retainOfflineQueries(queryClient, accountId);
  await Promise.allSettled(
    OFFLINE_QUERIES.map((offlineQuery) => restoreEndpoint(queryClient, accountId, offlineQuery)),
  );
  await queryClient.invalidateQueries();
}

/** Stores the account's responses as they arrive. Returns the function that stops storing. */
export function persistQueries(queryClient: QueryClient, accountId: string | null): () => void {
  retainOfflineQueries(queryClient, accountId);
  return queryClient.getQueryCache().subscribe((event) => {
    const [queryAccountId, path] = event.query.queryKey;
    const offlineQuery = OFFLINE_QUERIES.find(({ endpoint }) => endpoint.path === path);
    if (offlineQuery && queryAccountId === accountId && event.type === 'updated' && event.action.type === 'success') {
      void storeEndpoint(queryClient, accountId, offlineQuery);
    }
  });
}
