import { useTranslation } from 'react-i18next';
import { OrderBill } from '@/components/order/OrderBill';
import { OrderCard } from '@/components/order/OrderCard';
import { OrderReferences } from '@/components/order/OrderReferences';
import { OrderTimeline } from '@/components/order/OrderTimeline';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAdminOrder, useRefundOrder } from '@/hooks/orders/useAdminOrders';
import { joinDetails } from '@/utils/joinDetails';
import { AdminRefundCard } from './AdminRefundCard';

export function AdminOrderScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const { formatDateTime, formatExactPrice } = useFormatters();
  const query = useAdminOrder(orderId);
  const refundOrder = useRefundOrder();
  const order = query.data;
  if (!order) {
    return <PendingScreen title={t('orders.detailTitle')} query={query} />;
  }
  const footer = order.refundableAmount !== null && (
    <ConfirmButton
      label={t('orders.refundAmount', { amount: formatExactPrice(order.refundableAmount, order.currency) })}
      isLoading={refundOrder.isPending}
      needsNetwork
      confirmation={{
        title: t('orders.admin.refundTitle'),
        message: t('orders.admin.refundMessage'),
        confirmLabel: t('orders.refundConfirm'),
      }}
      onPress={() => refundOrder.mutate({ params: { orderId } })}
    />
  );
  return (
    <Screen title={t('orders.detailTitle')} query={query} footer={footer}>
      <OrderCard order={order} />
      {order.refunds.map((refund) => (
        <AdminRefundCard key={refund.id} refund={refund} />
      ))}
      <OrderTimeline order={order} />
      <OrderBill order={order} />
      {order.attempts.length > 0 && (
        <Section title={t('orders.admin.attempts')}>
          <RowGroup>
            {order.attempts.map(({ tradeNumber, method, status, createdAt }) => (
              <Row
                key={tradeNumber}
                title={joinDetails(
                  t(`payment.methods.${method}`),
                  t(`orders.admin.attemptStatus.${status}`),
                  formatDateTime(createdAt),
                )}
                subtitle={tradeNumber}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <OrderReferences order={order} />
    </Screen>
  );
}
