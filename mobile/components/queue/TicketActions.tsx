import type { QueueTicket, TicketAction } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useTicketAction } from '@/hooks/queues/useQueues';

/** What staff can do with a live ticket. */
export function TicketActions({ ticket: { id, merchantId, number, status } }: { ticket: QueueTicket }) {
  const { t } = useTranslation();
  const ticketAction = useTicketAction();

  function buildButtonProps(action: TicketAction): ButtonProps {
    return {
      label: t(`queue.actions.${action}`),
      size: 'small',
      className: 'grow',
      needsNetwork: true,
      isLoading: ticketAction.isPending && ticketAction.variables.body.action === action,
      onPress: () => ticketAction.mutate({ params: { merchantId, ticketId: id }, body: { action } }),
    };
  }

  return (
    <View className="flex-row gap-2">
      <ConfirmButton
        {...buildButtonProps('skip')}
        variant="secondary"
        confirmation={{
          title: t('queue.skipTitle', { number }),
          message: t('queue.skipMessage'),
          confirmLabel: t('queue.confirmSkip'),
        }}
      />
      {status === 'called' && <Button {...buildButtonProps('recall')} variant="secondary" />}
      <Button {...buildButtonProps('seat')} variant={status === 'called' ? 'primary' : 'muted'} />
    </View>
  );
}
