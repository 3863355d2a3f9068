import { formatCode, type Order } from '@tandian/contracts';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderBill } from '@/components/order/OrderBill';
import { OrderCard } from '@/components/order/OrderCard';
import { OrderReferences } from '@/components/order/OrderReferences';
import { OrderTimeline } from '@/components/order/OrderTimeline';
import { ReceiptCard } from '@/components/order/ReceiptCard';
import { RefundCard } from '@/components/order/RefundCard';
import { useDateLocalizer } from '@/components/order/useDateLocalizer';
import { TakeoutTracking } from '@/components/takeout/TakeoutTracking';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/app/useServerTime';
import { useCancelOrder, useOrder } from '@/hooks/orders/useOrders';
import { useOrderVouchers } from '@/hooks/vouchers/useVouchers';

function UnpaidOrderActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const cancelOrder = useCancelOrder();
  const countdown = useCountdown(order.expiresAt);
  return (
    <>
      <Text variant="caption" tone="warning" className="text-center">
        {t('payment.timeLeft', { time: countdown.text })}
      </Text>
      <View className="flex-row gap-2">
        <ConfirmButton
          label={t('orders.cancel')}
          variant="secondary"
          isLoading={cancelOrder.isPending}
          needsNetwork
          confirmation={{
            title: t('orders.cancelTitle'),
            message: t('orders.cancelMessage'),
            confirmLabel: t('orders.cancelConfirm'),
          }}
          onPress={() => cancelOrder.mutate({ params: { orderId: order.id } })}
        />
        <Button
          className="flex-1"
          label={t('payment.continue')}
          needsNetwork
          onPress={() => router.replace(`/orders/${order.id}/payment`)}
        />
      </View>
    </>
  );
}

function OrderVouchers({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const localizeDates = useDateLocalizer();
  const vouchers = useOrderVouchers(orderId).data?.items ?? [];
  return (
    <RowGroup>
      {vouchers.map(({ id, code, subtitle, status }) => (
        <Row
          key={id}
          icon={Ticket}
          title={formatCode(code)}
          subtitle={subtitle && localizeDates(subtitle)}
          value={t(`vouchers.status.${status}`)}
          onPress={() => router.push(`/vouchers/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

export function OrderScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  if (!order) {
    return <PendingScreen title={t('orders.detailTitle')} query={query} />;
  }
  const isTracked = order.type === 'takeout' && order.paidAt !== null;
  return (
    <Screen
      title={t('orders.detailTitle')}
      query={query}
      footer={order.status === 'created' && <UnpaidOrderActions order={order} />}
    >
      {isTracked && <TakeoutTracking order={order} />}
      {order.type === 'scan_pay' && order.paidAt ? <ReceiptCard receipt={order} /> : <OrderCard order={order} />}
      {order.refunds.map((refund) => (
        <RefundCard key={refund.id} refund={refund} />
      ))}
      {order.paidAt ? <OrderVouchers orderId={orderId} /> : null}
      {!isTracked && <OrderTimeline order={order} />}
      <OrderBill order={order} />
      <OrderReferences order={order} />
    </Screen>
  );
}
