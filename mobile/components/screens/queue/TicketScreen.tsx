import { CALLED_TICKET_MINUTES, NEAR_AHEAD_COUNT, type QueueTicket } from '@tandian/contracts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { PermissionNotice } from '@/components/notification/PermissionNotice';
import { TicketNumber } from '@/components/queue/TicketNumber';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import type { QueryState } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCountdown } from '@/hooks/app/useServerTime';
import { useLeaveQueue } from '@/hooks/queues/useQueues';

const MAX_SEGMENT_COUNT = 8;

function getStage({ status, aheadCount }: QueueTicket) {
  if (status === 'called') {
    return 'called';
  }
  return aheadCount <= NEAR_AHEAD_COUNT ? 'near' : 'waiting';
}

function Statistic({ value, label }: { value: string | number; label: string }) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} className="flex-1 items-center">
      <Text variant="section">{value}</Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}

function TicketProgress({ ticket: { status, aheadCount, initialAheadCount } }: { ticket: QueueTicket }) {
  // The steps are taking the number, each party ahead, and the call.
  const stepCount = initialAheadCount + 2;
  const completedCount = status === 'called' ? stepCount : stepCount - aheadCount - 1;
  const segmentCount = Math.min(stepCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.max(1, Math.floor((completedCount * segmentCount) / stepCount));
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: segmentCount }, (_value, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < filledCount ? 'bg-accent' : 'bg-surface-muted'}`}
        />
      ))}
    </View>
  );
}

function WaitingStatistics({
  ticket: { aheadCount, estimatedWaitMinutes: minutes, lastCalledNumber },
}: {
  ticket: QueueTicket;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Statistic value={aheadCount} label={t('queue.partiesAhead', { count: aheadCount })} />
      {minutes !== null && <Statistic value={t('queue.minutes', { minutes })} label={t('queue.estimated')} />}
      {lastCalledNumber !== null && <Statistic value={lastCalledNumber} label={t('queue.nowCalling')} />}
    </>
  );
}

function CallCountdown({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  return <Statistic value={useCountdown(expiresAt).text} label={t('queue.leftToArrive')} />;
}

export function TicketScreen({ ticket, query }: { ticket: QueueTicket; query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const leaveQueue = useLeaveQueue();
  const stage = getStage(ticket);
  const footer = (
    <ConfirmButton
      label={t('queue.leave')}
      variant="secondary"
      needsNetwork
      isLoading={leaveQueue.isPending}
      confirmation={{
        title: t('queue.leaveTitle'),
        message: t('queue.leaveMessage'),
        confirmLabel: t('queue.confirmLeave', { number: ticket.number }),
      }}
      onPress={() => leaveQueue.mutate({ params: { ticketId: ticket.id } })}
    />
  );

  return (
    <Screen title={getMerchantName(ticket.merchant)} query={query} footer={footer}>
      <Heading variant="title" accent={t(`queue.accents.${stage}`)}>
        {t(`queue.headings.${stage}`)}
      </Heading>
      <Card className="gap-5 pb-6">
        <TicketNumber ticket={ticket} />
        <TicketProgress ticket={ticket} />
        <View className="flex-row">
          {stage === 'called' ? <CallCountdown expiresAt={ticket.expiresAt} /> : <WaitingStatistics ticket={ticket} />}
        </View>
      </Card>
      <PermissionNotice />
      <RowGroup>
        <Row
          icon={BellRing}
          title={t(`queue.guidance.${stage}`, { aheadCount: NEAR_AHEAD_COUNT })}
          subtitle={t('queue.holdHint', { minutes: CALLED_TICKET_MINUTES })}
        />
        <MerchantRow merchant={ticket.merchant} />
      </RowGroup>
      {Platform.OS === 'ios' && <Notice icon={Lock} message={t('queue.lockedIphone')} />}
    </Screen>
  );
}
