import type { OrderStatus } from '@tandian/contracts';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from '@/components/order/OrderCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useOrders } from '@/hooks/orders/useOrders';

const FILTER_STATUSES = ['created', 'paid', 'refunded'] as const;

export function OrdersScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OrderStatus>();
  const orders = useOrders(status);
  const options = [
    { value: undefined, label: t('orders.all') },
    ...FILTER_STATUSES.map((value) => ({ value, label: t(`orders.status.${value}`) })),
  ];
  return (
    <ScreenFrame title={t('orders.title')}>
      <PagedList
        query={orders}
        header={<ChipGroup options={options} value={status} onChange={setStatus} />}
        renderItem={(order) => <OrderCard order={order} onPress={() => router.push(`/orders/${order.id}`)} />}
        empty={{
          icon: ReceiptText,
          title: t('orders.empty'),
          action: { label: t('vouchers.findDeal'), onPress: () => router.dismissTo('/search') },
        }}
      />
    </ScreenFrame>
  );
}
