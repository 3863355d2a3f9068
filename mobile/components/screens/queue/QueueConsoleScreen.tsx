import { useTranslation } from 'react-i18next';
import { QueueCallerSection } from '@/components/queue/QueueCallerSection';
import { TicketActions } from '@/components/queue/TicketActions';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useMerchantTickets, useQueue, useSetQueueOpen } from '@/hooks/queues/useQueues';
import { joinDetails } from '@/utils/joinDetails';

const MINUTE_MS = 60_000;

export function QueueConsoleScreen() {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const merchant = useConsoleMerchant();
  const isOpen = useQueue(merchant.id).data?.isOpen;
  const query = useMerchantTickets(merchant.id);
  const setQueueOpen = useSetQueueOpen();
  const now = useServerTime(MINUTE_MS);
  const waitingTickets = query.data?.items.filter(({ status }) => status === 'waiting') ?? [];

  const footer = isOpen && (
    <ConfirmButton
      label={t('queue.close')}
      variant="secondary"
      needsNetwork
      isLoading={setQueueOpen.isPending}
      confirmation={{
        title: t('queue.closeTitle'),
        message: t('queue.closeMessage'),
        confirmLabel: t('queue.confirmClose'),
      }}
      onPress={() => setQueueOpen.mutate({ params: { merchantId: merchant.id }, body: { isOpen: false } })}
    />
  );

  return (
    <Screen title={getMerchantName(merchant)} query={query} footer={footer}>
      <QueueCallerSection />
      {waitingTickets.length > 0 && (
        <Section title={t('queue.waiting')}>
          <RowGroup>
            {waitingTickets.map((ticket) => (
              <Row
                key={ticket.id}
                title={joinDetails(ticket.number, t('bookings.people', { count: ticket.partySize }))}
                subtitle={joinDetails(
                  t(ticket.userId ? 'queue.online' : 'queue.walkIn'),
                  t('queue.minutes', {
                    minutes: Math.max(0, Math.floor((now.getTime() - Date.parse(ticket.createdAt)) / MINUTE_MS)),
                  }),
                )}
                trailing={<TicketActions ticket={ticket} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
