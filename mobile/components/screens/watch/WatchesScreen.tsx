import type { Watch } from '@tandian/contracts';
import { router } from 'expo-router';
import WatchIcon from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useUnpairWatch, useWatches } from '@/hooks/watch/useWatches';

function WatchRow({ watch }: { watch: Watch }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const unpairWatch = useUnpairWatch();
  const unpairButton = (
    <ConfirmButton
      label={t('watch.unpair')}
      size="small"
      needsNetwork
      isLoading={unpairWatch.isPending}
      confirmation={{
        title: t('watch.unpairTitle', { name: watch.name }),
        message: t('watch.unpairMessage'),
        confirmLabel: t('watch.unpairConfirm'),
      }}
      onPress={() => unpairWatch.mutate({ params: { watchId: watch.id } })}
    />
  );
  return (
    <Row
      icon={WatchIcon}
      title={watch.name}
      subtitle={t('watch.pairedAt', { time: formatDateTime(watch.createdAt) })}
      trailing={unpairButton}
    />
  );
}

export function WatchesScreen() {
  const { t } = useTranslation();
  const query = useWatches();
  if (!query.data) {
    return <PendingScreen title={t('watch.title')} query={query} />;
  }
  const watches = query.data.items;
  const footer = (
    <Button label={t('watch.pairTitle')} needsNetwork onPress={() => router.push('/settings/watches/pair')} />
  );
  return (
    <Screen title={t('watch.title')} query={query} footer={footer}>
      {watches.length === 0 ? (
        <EmptyState icon={WatchIcon} title={t('watch.emptyTitle')} message={t('watch.emptyMessage')} />
      ) : (
        <>
          <RowGroup>
            {watches.map((watch) => (
              <WatchRow key={watch.id} watch={watch} />
            ))}
          </RowGroup>
          <Text variant="caption">{t('watch.signOutNote')}</Text>
        </>
      )}
    </Screen>
  );
}
