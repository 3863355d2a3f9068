import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useBlockUser } from '@/hooks/moderation/useBlocks';
import { showToast } from '@/stores/toastStore';

export function BlockConfirmation({ userId, onDone }: { userId: string; onDone: () => void }) {
  const { t } = useTranslation();
  const blockUser = useBlockUser();

  function handleSuccess() {
    showToast(t('blocks.done'));
    onDone();
  }

  return (
    <>
      <Text tone="foreground-muted">{t('blocks.message')}</Text>
      <Button
        variant="danger"
        label={t('blocks.confirm')}
        isLoading={blockUser.isPending}
        needsNetwork
        onPress={() => blockUser.mutate({ params: { userId } }, { onSuccess: handleSuccess })}
      />
    </>
  );
}
