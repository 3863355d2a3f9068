import type { Order, OrderStatus } from '@tandian/contracts';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

const STATUS_TONES: Record<OrderStatus, BadgeTone> = {
  created: 'warning',
  paid: 'success',
  completed: 'foreground-muted',
  cancelled: 'foreground-muted',
  refunded: 'foreground-muted',
};

export function OrderCard({ order, onPress }: { order: Order; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime, formatExactPrice, getMerchantName } = useFormatters();
  return (
    <Card onPress={onPress} className="flex-row p-2.5">
      <Photo mediaId={order.merchant.coverMediaId} fallbackIcon={ReceiptText} className="h-[72px] w-[72px]" />
      <View className="flex-1 justify-between pr-1">
        <View className="flex-row items-center gap-2">
          <Text variant="item" numberOfLines={1} className="flex-1">
            {getMerchantName(order.merchant)}
          </Text>
          <Badge label={t(`orders.status.${order.status}`)} tone={STATUS_TONES[order.status]} />
        </View>
        <Text variant="caption" tone="foreground" numberOfLines={1}>
          {order.type === 'scan_pay' ? t('scan.billPayment') : order.title}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="caption" className="shrink">
            {formatDateTime(order.createdAt, order.merchant.timeZone)}
          </Text>
          <Text weight="semibold">{formatExactPrice(order.total, order.currency)}</Text>
        </View>
      </View>
    </Card>
  );
}
