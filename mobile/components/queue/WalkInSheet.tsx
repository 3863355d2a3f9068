import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAddWalkIn } from '@/hooks/queues/useQueues';
import { PartySizeRow } from './PartySizeRow';
import { TicketNumber } from './TicketNumber';

export function WalkInSheet({ merchantId, onClose }: { merchantId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [partySize, setPartySize] = useState(2);
  const addWalkIn = useAddWalkIn();
  const ticket = addWalkIn.data;
  return (
    <Sheet title={t('queue.addWalkIn')} onClose={onClose}>
      {ticket ? (
        <>
          <TicketNumber ticket={ticket} />
          <Text className="text-center">{t('queue.aheadCount', { count: ticket.aheadCount })}</Text>
          <Button label={t('queue.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <PartySizeRow value={partySize} onChange={setPartySize} />
          <Button
            label={t('queue.issueNumber')}
            needsNetwork
            isLoading={addWalkIn.isPending}
            onPress={() => addWalkIn.mutate({ params: { merchantId }, body: { partySize } })}
          />
        </>
      )}
    </Sheet>
  );
}
