import type { Order } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/app/useServerTime';
import { useUnpaidOrders } from '@/hooks/orders/useOrders';

function UnpaidOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const countdown = useCountdown(order.expiresAt);
  if (countdown.secondsLeft === 0) {
    return null;
  }
  return (
    <Card className="flex-row items-center py-3">
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {order.title}
        </Text>
        <Text variant="caption" tone="warning">
          {t('payment.timeLeft', { time: countdown.text })}
        </Text>
      </View>
      <Button size="small" label={t('payment.continue')} onPress={() => router.push(`/orders/${order.id}/payment`)} />
    </Card>
  );
}

/** The user's unpaid orders, each with its countdown. */
export function UnpaidOrders() {
  const orders = useUnpaidOrders().data?.items ?? [];
  return orders.map((order) => <UnpaidOrderCard key={order.id} order={order} />);
}
