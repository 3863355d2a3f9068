import type { Order } from '@tandian/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PayMethodPicker } from '@/components/order/PayMethodPicker';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCountdown } from '@/hooks/app/useServerTime';
import { useOrder } from '@/hooks/orders/useOrders';
import { usePayMethods, useStartPayment } from '@/hooks/orders/usePayment';
import { useOrderVouchers } from '@/hooks/vouchers/useVouchers';
import { useLaunchResultStore } from '@/stores/paymentStore';
import { joinDetails } from '@/utils/joinDetails';

function UnpaidOrder({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatExactPrice, getMerchantName } = useFormatters();
  const { selectedMethod } = usePayMethods();
  const startPayment = useStartPayment();
  const countdown = useCountdown(order.expiresAt);
  const launchResult = useLaunchResultStore((results) => results[order.id]) ?? 'returned';
  const isFailure = launchResult === 'failed' || launchResult === 'appMissing';
  const footer = (
    <Button
      label={t('payment.continue')}
      isDisabled={!selectedMethod || countdown.secondsLeft === 0}
      isLoading={startPayment.isPending}
      needsNetwork
      onPress={() =>
        selectedMethod && startPayment.mutate({ params: { orderId: order.id }, body: { method: selectedMethod } })
      }
    />
  );
  return (
    <Screen title={t('payment.title')} footer={footer}>
      <Card className="items-center py-6">
        <Text variant="caption" className="text-center">
          {joinDetails(
            getMerchantName(order.merchant),
            order.type === 'scan_pay' ? t('scan.billPayment') : order.title,
          )}
        </Text>
        <Text variant="title">{formatExactPrice(order.total, order.currency)}</Text>
        <Badge tone="warning" label={t('payment.timeLeft', { time: countdown.text })} />
      </Card>
      <Notice tone={isFailure ? 'danger' : 'foreground-muted'} message={t(`payment.results.${launchResult}`)} />
      <PayMethodPicker />
      <Text variant="caption">{t('payment.reservationNote')}</Text>
    </Screen>
  );
}

function PaidOrderRedirect({ order }: { order: Order }) {
  const queryClient = useQueryClient();
  const vouchers = useOrderVouchers(order.id);
  // The payment happened outside the app, so no mutation has refreshed the wallet.
  useEffect(() => void queryClient.invalidateQueries(), [queryClient]);
  if (!vouchers.data) {
    return <PendingScreen query={vouchers} />;
  }
  const firstVoucher = vouchers.data.items.find((voucher) => voucher.unitIndex === 0);
  return <Redirect href={firstVoucher ? `/vouchers/${firstVoucher.id}` : `/orders/${order.id}`} />;
}

export function PaymentScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  if (!order) {
    return <PendingScreen title={t('payment.title')} query={query} />;
  }
  if (order.status === 'cancelled') {
    return (
      <Screen title={t('payment.title')}>
        <EmptyState
          icon={TimerOff}
          title={t('payment.cancelled')}
          message={t('payment.cancelledHint')}
          action={{
            label: t('payment.backToMerchant'),
            onPress: () => router.dismissTo(`/merchants/${order.merchantId}`),
          }}
        />
      </Screen>
    );
  }
  return order.status === 'created' ? <UnpaidOrder order={order} /> : <PaidOrderRedirect order={order} />;
}
