import {
  getReceiptNumber,
  NEXT_TAKEOUT_STATUSES,
  type Order,
  TAKEOUT_STEPS,
  type TakeoutOrder,
} from '@tandian/contracts';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Timeline } from '@/components/order/Timeline';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Heading } from '@/components/ui/Heading';
import { QueryFallback } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCancelTakeoutOrder, useTakeoutOrder } from '@/hooks/takeout/useTakeoutOrders';
import { setCartLines } from '@/stores/cartStore';
import { joinDetails } from '@/utils/joinDetails';

function CancelTakeoutButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const cancelOrder = useCancelTakeoutOrder();
  return (
    <ConfirmButton
      size="small"
      variant="secondary"
      label={t('takeout.cancel')}
      isLoading={cancelOrder.isPending}
      needsNetwork
      confirmation={{
        title: t('orders.cancelTitle'),
        message: t('takeout.cancelMessage'),
        confirmLabel: t('orders.cancelConfirm'),
      }}
      onPress={() => cancelOrder.mutate({ params: { orderId } })}
    />
  );
}

function TrackingCard({ order, takeoutOrder }: { order: Order; takeoutOrder: TakeoutOrder }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, events, isScheduled, dueAt, acceptDeadline } = takeoutOrder;
  const { timeZone } = order.merchant;
  const nextStatus = NEXT_TAKEOUT_STATUSES[status];
  const upcomingStatuses = nextStatus ? TAKEOUT_STEPS.slice(TAKEOUT_STEPS.indexOf(nextStatus)) : [];
  const steps = [
    ...events.map((event) => ({ label: t(`takeout.status.${event.status}`), time: event.time })),
    ...upcomingStatuses.map((upcomingStatus) => ({ label: t(`takeout.status.${upcomingStatus}`), time: null })),
  ];

  function repeatOrder() {
    setCartLines(order.merchantId, takeoutOrder.lines);
    router.push(`/merchants/${order.merchantId}/takeout`);
  }

  return (
    <Card className="gap-4">
      <View aria-live="polite">
        <Heading variant="title">{t(`takeout.headlines.${status}`)}</Heading>
        {nextStatus && (
          <Text tone="foreground-muted">
            {joinDetails(
              t(isScheduled ? 'takeout.scheduledFor' : 'takeout.expectedBy', { time: formatDateTime(dueAt, timeZone) }),
              t('scan.receiptNumber', { number: getReceiptNumber(order.id) }),
            )}
          </Text>
        )}
      </View>
      <Timeline steps={steps} timeZone={timeZone} />
      {status === 'pending' && (
        <>
          <Text variant="caption">
            {t('takeout.acceptDeadline', { time: formatDateTime(acceptDeadline, timeZone) })}
          </Text>
          <CancelTakeoutButton orderId={order.id} />
        </>
      )}
      {!nextStatus && <Button size="small" variant="secondary" label={t('takeout.orderAgain')} onPress={repeatOrder} />}
    </Card>
  );
}

/** The live progress of a paid takeout order. */
export function TakeoutTracking({ order }: { order: Order }) {
  const query = useTakeoutOrder(order.id);
  if (!query.data) {
    return <QueryFallback query={query} skeletonRowCount={2} />;
  }
  const { recipient } = query.data;
  return (
    <>
      <TrackingCard order={order} takeoutOrder={query.data} />
      {recipient && (
        <RowGroup>
          <Row
            icon={MapPin}
            title={recipient.text}
            subtitle={joinDetails(recipient.contactName, recipient.contactPhone)}
          />
          {recipient.note ? <Row icon={MessageSquare} title={recipient.note} /> : null}
        </RowGroup>
      )}
    </>
  );
}
