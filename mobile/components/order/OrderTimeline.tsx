import type { Order } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Timeline, type TimelineStep } from './Timeline';

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const steps: TimelineStep[] = [{ label: t('orders.placed'), time: order.createdAt }];
  if (order.status !== 'cancelled') {
    steps.push({ label: t('orders.paymentReceived'), time: order.paidAt });
  }
  steps.push({ label: t(`orders.status.${order.closedAt ? order.status : 'completed'}`), time: order.closedAt });
  return (
    <Card>
      <Timeline steps={steps} timeZone={order.merchant.timeZone} />
    </Card>
  );
}
