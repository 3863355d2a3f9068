import { isTicketLive } from '@tandian/contracts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useOwnTickets } from '@/hooks/queues/useQueues';
import { joinDetails } from '@/utils/joinDetails';

export function LiveTickets() {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const tickets = useOwnTickets().data?.items.filter(isTicketLive) ?? [];
  return tickets.map(({ id, merchant, number, status, aheadCount, estimatedWaitMinutes: minutes }) => (
    <Card key={id} className="flex-row items-center p-3" onPress={() => router.push(`/merchants/${merchant.id}/queue`)}>
      <View className="rounded-xl bg-foreground px-3 py-2.5">
        <Text variant="section" tone="background">
          {number}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="item" numberOfLines={1}>
          {getMerchantName(merchant)}
        </Text>
        {status === 'called' ? (
          <Text variant="caption" weight="semibold" tone="success">
            {t('queue.guidance.called')}
          </Text>
        ) : (
          <Text variant="caption">
            {joinDetails(
              t('queue.aheadCount', { count: aheadCount }),
              minutes !== null && t('queue.aboutMinutes', { minutes }),
            )}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} tone="foreground-muted" />
    </Card>
  ));
}
