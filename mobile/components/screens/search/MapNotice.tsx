import type { Coordinates } from '@tandian/contracts';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { OriginNotice } from '@/components/city/OriginNotice';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { useMapClusters } from '@/hooks/search/useSearch';
import { translateError } from '@/utils/translateError';

interface MapNoticeProps {
  clusters: ReturnType<typeof useMapClusters>;
  /** The list for the same criteria. */
  results: Coordinates[] | undefined;
  noMatchState: EmptyStateProps;
  hasPickedOrigin: boolean;
  onShowPosition: (position: Coordinates) => void;
}

/** The offline, error and empty states of the map. */
export function MapNotice({ clusters, results, noMatchState, hasPickedOrigin, onShowPosition }: MapNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice icon={WifiOff} message={t('map.offline')} />;
  }
  if (clusters.error) {
    return (
      <Notice
        tone="danger"
        message={translateError(clusters.error)}
        action={{ label: t('common.retry'), onPress: () => void clusters.refetch() }}
      />
    );
  }
  if (results?.length === 0) {
    return <Notice icon={noMatchState.icon} message={noMatchState.title} action={noMatchState.action} />;
  }
  const firstResult = results?.[0];
  if (firstResult && clusters.data?.items.length === 0 && !clusters.isPlaceholderData) {
    return (
      <Notice
        message={t('search.noMatchInViewport')}
        action={{ label: t('search.showFirstResult'), onPress: () => onShowPosition(firstResult) }}
      />
    );
  }
  return hasPickedOrigin ? null : <OriginNotice />;
}
