import type { QueueTicket } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/joinDetails';

export function TicketNumber({ ticket }: { ticket: QueueTicket }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 pt-2">
      <Text variant="caption">
        {joinDetails(t(`queue.tables.${ticket.tableType}`), t('bookings.people', { count: ticket.partySize }))}
      </Text>
      <Text variant="display">{ticket.number}</Text>
    </View>
  );
}
