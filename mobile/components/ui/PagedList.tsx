import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { CachedDataNotice, QueryFallback } from './QueryView';
import { Skeleton } from './Skeleton';
import { useScrollProps } from './useScrollProps';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  columnCount?: number;
  /** Replaces the default pull-to-refresh action, which refetches `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list of `useEndpointPages`, with its loading, error, offline and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columnCount = 1,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const scrollProps = useScrollProps(onRefresh);
  const hasHeader = !useIsOnline() || query.isError || Boolean(header);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      {...scrollProps}
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? { gap: 12 } : undefined}
      keyboardDismissMode="on-drag"
      windowSize={9}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        hasHeader ? (
          <View className="gap-3">
            <CachedDataNotice query={query} />
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={query.data ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
    />
  );
}
