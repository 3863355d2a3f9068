import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { QueryState } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';

/** Says why the feed has no cards: it is switched off, loading, unavailable or empty. */
export function FeedStatus({ query, isEnabled }: { query: QueryState<unknown>; isEnabled: boolean }) {
  const { t } = useTranslation();
  if (!isEnabled) {
    return (
      <Notice
        icon={EyeOff}
        message={t('recommendations.switchedOff')}
        action={{ label: t('common.openSettings'), onPress: () => router.push('/settings/personalization') }}
      />
    );
  }
  if (query.data) {
    return <Notice icon={Compass} message={t('recommendations.emptyHint')} />;
  }
  if (query.isFetching) {
    return <Skeleton rowCount={1} />;
  }
  return (
    <Notice
      message={t('recommendations.unavailable')}
      action={{ label: t('recommendations.reload'), onPress: () => void query.refetch() }}
    />
  );
}
