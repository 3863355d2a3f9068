import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { translateError } from '@/utils/translateError';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>;
};

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, skeletonRowCount }: { query: QueryState<unknown>; skeletonRowCount?: number }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <EmptyState icon={WifiOff} title={t('common.offlineTitle')} message={t('common.offlineMessage')} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={translateError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return <Skeleton rowCount={skeletonRowCount} />;
}

/** Marks data that could not be refreshed with the time at which it was loaded. */
export function CachedDataNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  const time = formatDateTime(new Date(query.dataUpdatedAt));
  return isOnline ? (
    <Notice
      message={t('common.refreshFailed', { time })}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  ) : (
    <Notice icon={WifiOff} message={t('common.offlineCached', { time })} />
  );
}

/** One query inside a screen. A screen that shows a single query returns `PendingScreen` instead. */
export function QueryView<Data>({ query, children }: { query: QueryState<Data>; children: (data: Data) => ReactNode }) {
  return query.data === undefined ? <QueryFallback query={query} skeletonRowCount={1} /> : children(query.data);
}
