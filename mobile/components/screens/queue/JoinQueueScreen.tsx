import {
  CALLED_TICKET_MINUTES,
  getTableType,
  NEAR_AHEAD_COUNT,
  type QueueLine,
  type QueueTicket,
} from '@tandian/contracts';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PartySizeRow } from '@/components/queue/PartySizeRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useJoinQueue, useQueue } from '@/hooks/queues/useQueues';

function LineCard({ line, isSelected }: { line: QueueLine; isSelected: boolean }) {
  const { t } = useTranslation();
  const minutes = line.estimatedWaitMinutes;
  return (
    <Card className={`flex-row items-center ${isSelected ? 'border-foreground' : ''}`}>
      <View className="flex-1">
        <Text variant="item">{t(`queue.tables.${line.tableType}`)}</Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">{t(`queue.tableSizes.${line.tableType}`)}</Text>
          {isSelected && <Badge tone="success" label={t('queue.yourTable')} />}
        </View>
      </View>
      <View className="items-end gap-0.5">
        <Text weight={isSelected ? 'semibold' : 'regular'}>{t('queue.aheadCount', { count: line.waitingCount })}</Text>
        {minutes !== null && <Text variant="caption">{t('queue.aboutMinutes', { minutes })}</Text>}
      </View>
    </Card>
  );
}

export function JoinQueueScreen({ merchantId, endedTicket }: { merchantId: string; endedTicket?: QueueTicket }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const query = useQueue(merchantId);
  const joinQueue = useJoinQueue();
  const [partySize, setPartySize] = useState(endedTicket?.partySize ?? 2);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const { merchant, isOpen, lines } = query.data;
  const footer = isOpen && (
    <Button
      label={t('queue.takeNumber')}
      needsNetwork
      isLoading={joinQueue.isPending}
      onPress={() => runSignedIn(() => joinQueue.mutate({ params: { merchantId }, body: { partySize } }))}
    />
  );

  return (
    <Screen title={getMerchantName(merchant)} query={query} footer={footer}>
      {endedTicket?.status === 'seated' && (
        <Notice tone="success" message={t('queue.seated', { number: endedTicket.number })} />
      )}
      {endedTicket?.status === 'skipped' && (
        <Notice tone="warning" message={t('queue.skipped', { number: endedTicket.number })} />
      )}
      {isOpen ? (
        <>
          <Heading variant="title" accent={t('queue.accents.join')}>
            {t('queue.headings.join')}
          </Heading>
          <PartySizeRow value={partySize} onChange={setPartySize} />
          {lines.map((line) => (
            <LineCard key={line.tableType} line={line} isSelected={line.tableType === getTableType(partySize)} />
          ))}
          <Text variant="caption">
            {t('queue.joinHint', { aheadCount: NEAR_AHEAD_COUNT, minutes: CALLED_TICKET_MINUTES })}
          </Text>
        </>
      ) : (
        <EmptyState icon={Users} title={t('queue.closedTitle')} message={t('queue.closedMessage')} />
      )}
    </Screen>
  );
}
