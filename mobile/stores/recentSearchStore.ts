import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const MAX_QUERY_COUNT = 10;

/** Newest first. */
export const useRecentSearchStore = createPersistedStore({
  name: 'recentSearches',
  scope: 'account',
  schema: z.object({ queries: z.array(z.string()) }),
  initialState: { queries: [] },
});

export function addRecentSearch(query: string): void {
  useRecentSearchStore.setState(({ queries }) => ({
    queries: [...new Set([query, ...queries])].slice(0, MAX_QUERY_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}
