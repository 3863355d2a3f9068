import { formatCode } from '@tandian/contracts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WatchIcon from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePairWatch } from '@/hooks/watch/useWatches';
import { showToast } from '@/stores/toastStore';
import { navigateBack } from '@/utils/navigateBack';
import { translateError } from '@/utils/translateError';

interface PairingConfirmationProps {
  name: string;
  code: string;
  onCancel: () => void;
}

export function PairingConfirmation({ name, code, onCancel }: PairingConfirmationProps) {
  const { t } = useTranslation();
  const pairWatch = usePairWatch();

  function handlePaired() {
    showToast(t('watch.paired'));
    navigateBack();
  }

  const footer = (
    <>
      {pairWatch.error && <Notice tone="danger" message={translateError(pairWatch.error)} />}
      <Button
        label={t('watch.confirm')}
        needsNetwork
        isLoading={pairWatch.isPending || pairWatch.isSuccess}
        onPress={() => pairWatch.mutate({ body: { code } }, { onSuccess: handlePaired })}
      />
      <Button label={t('watch.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Screen title={t('watch.pairTitle')} footer={footer}>
      <Card className="items-center py-8">
        <Icon icon={WatchIcon} size={48} />
        <Heading className="text-center">{t('watch.confirmTitle', { name })}</Heading>
        <Text variant="title">{formatCode(code)}</Text>
        <Text tone="foreground-muted" className="text-center">
          {t('watch.confirmMessage')}
        </Text>
      </Card>
      <Notice tone="warning" icon={TriangleAlert} message={t('watch.cashValueWarning')} />
    </Screen>
  );
}
