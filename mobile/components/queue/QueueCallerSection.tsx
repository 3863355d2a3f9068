import type { QueueLine, QueueTicket } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/app/useServerTime';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useCallNextTicket, useMerchantTickets, useQueue, useSetQueueOpen } from '@/hooks/queues/useQueues';
import { joinDetails } from '@/utils/joinDetails';
import { TicketActions } from './TicketActions';
import { WalkInSheet } from './WalkInSheet';

function LineRow({
  merchantId,
  line: { tableType, waitingCount, nextNumber },
}: {
  merchantId: string;
  line: QueueLine;
}) {
  const { t } = useTranslation();
  const callNext = useCallNextTicket();
  return (
    <Row
      title={t(`queue.tables.${tableType}`)}
      subtitle={t('queue.waitingCount', { waitingCount })}
      trailing={
        nextNumber !== null && (
          <Button
            label={t('queue.call', { number: nextNumber })}
            variant="muted"
            size="small"
            needsNetwork
            isLoading={callNext.isPending}
            onPress={() => callNext.mutate({ params: { merchantId }, body: { tableType } })}
          />
        )
      }
    />
  );
}

function CalledTicketCard({ ticket }: { ticket: QueueTicket }) {
  const { t } = useTranslation();
  const countdown = useCountdown(ticket.expiresAt);
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="item" className="shrink">
          {joinDetails(ticket.number, t('bookings.people', { count: ticket.partySize }))}
        </Text>
        <Badge tone="warning" label={t('queue.calledTimeLeft', { time: countdown.text })} />
      </View>
      <TicketActions ticket={ticket} />
    </Card>
  );
}

export function QueueCallerSection() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useQueue(merchantId);
  const calledTickets = useMerchantTickets(merchantId).data?.items.filter(({ status }) => status === 'called');
  const setQueueOpen = useSetQueueOpen();
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);
  return (
    <Section
      title={t('queue.title')}
      action={query.data?.isOpen ? { label: t('queue.addWalkIn'), onPress: () => setIsAddingWalkIn(true) } : undefined}
    >
      <QueryView query={query}>
        {({ isOpen, lines }) => (
          <>
            <RowGroup>
              {!isOpen && (
                <Row
                  title={t('queue.closedTitle')}
                  subtitle={t('queue.closedStaffHint')}
                  trailing={
                    <Button
                      label={t('queue.open')}
                      size="small"
                      needsNetwork
                      isLoading={setQueueOpen.isPending}
                      onPress={() => setQueueOpen.mutate({ params: { merchantId }, body: { isOpen: true } })}
                    />
                  }
                />
              )}
              {lines
                .filter((line) => isOpen || line.waitingCount > 0)
                .map((line) => (
                  <LineRow key={line.tableType} merchantId={merchantId} line={line} />
                ))}
            </RowGroup>
            {calledTickets?.map((ticket) => (
              <CalledTicketCard key={ticket.id} ticket={ticket} />
            ))}
          </>
        )}
      </QueryView>
      {isAddingWalkIn && <WalkInSheet merchantId={merchantId} onClose={() => setIsAddingWalkIn(false)} />}
    </Section>
  );
}
