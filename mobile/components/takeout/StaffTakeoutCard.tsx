import { getReceiptNumber, NEXT_TAKEOUT_STATUSES, type TakeoutOrder } from '@tandian/contracts';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/ui/CallButton';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCountdown } from '@/hooks/app/useServerTime';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useSetTakeoutStatus } from '@/hooks/takeout/useTakeoutOrders';
import { joinDetails } from '@/utils/joinDetails';

function AcceptCountdown({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { timeZone } = useConsoleMerchant();
  const { secondsLeft, text } = useCountdown(deadline);
  const isWithinHour = secondsLeft < 3600;
  return (
    <Badge
      tone="warning"
      label={
        isWithinHour
          ? t('takeoutConsole.timeLeft', { time: text })
          : t('takeoutConsole.acceptBy', { time: formatDateTime(deadline, timeZone) })
      }
    />
  );
}

function StatusButtons({ order }: { order: TakeoutOrder }) {
  const { t } = useTranslation();
  const params = { merchantId: useConsoleMerchant().id, orderId: order.id };
  const setStatus = useSetTakeoutStatus();
  const nextStatus = NEXT_TAKEOUT_STATUSES[order.status];
  if (!nextStatus) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      <ConfirmButton
        size="small"
        variant="secondary"
        label={t('takeoutConsole.reject')}
        isDisabled={setStatus.isPending}
        confirmation={{
          title: t('takeoutConsole.rejectTitle'),
          message: t('takeoutConsole.rejectMessage'),
          confirmLabel: t('takeoutConsole.rejectConfirm'),
        }}
        onPress={() => setStatus.mutate({ params, body: { status: 'rejected' } })}
      />
      <Button
        size="small"
        className="flex-1"
        label={t(`takeoutConsole.actions.${nextStatus}`)}
        isLoading={setStatus.isPending}
        needsNetwork
        onPress={() => setStatus.mutate({ params, body: { status: nextStatus } })}
      />
    </View>
  );
}

export function StaffTakeoutCard({ order }: { order: TakeoutOrder }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const time = formatDateTime(order.dueAt, useConsoleMerchant().timeZone);
  const { status, recipient } = order;
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="item">{t('scan.receiptNumber', { number: getReceiptNumber(order.id) })}</Text>
          {status === 'pending' ? (
            <AcceptCountdown deadline={order.acceptDeadline} />
          ) : (
            <Badge label={t(`takeout.status.${status}`)} />
          )}
        </View>
        <Text variant="caption">{t(order.isScheduled ? 'takeout.scheduledFor' : 'takeout.expectedBy', { time })}</Text>
      </View>
      <View>
        {order.items.map(({ title, quantity }, index) => (
          <Text key={index}>{`${quantity} × ${title}`}</Text>
        ))}
      </View>
      {recipient?.note ? <Notice icon={MessageSquare} message={recipient.note} /> : null}
      {recipient && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text selectable>{recipient.text}</Text>
            <Text variant="caption">{joinDetails(recipient.contactName, recipient.contactPhone)}</Text>
          </View>
          <CallButton
            label={t('takeoutConsole.call', { name: recipient.contactName })}
            phone={recipient.contactPhone}
          />
        </View>
      )}
      <StatusButtons order={order} />
    </Card>
  );
}
