import type { Refund } from '@tandian/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { AmountLine } from './PriceBreakdown';
import { Timeline } from './Timeline';

/** `children` replace the notice for the buyer. */
export function RefundCard({ refund, children }: { refund: Refund; children?: ReactNode }) {
  const { t } = useTranslation();
  const { status } = refund;
  return (
    <Card>
      <AmountLine
        label={t(`orders.refundReasons.${refund.reason}`)}
        amount={refund.amount}
        currency={refund.currency}
        weight="semibold"
      />
      <Timeline
        steps={[
          { label: t('orders.refundStarted'), time: refund.createdAt },
          { label: t('orders.refundArrived'), time: refund.succeededAt },
        ]}
      />
      {children ??
        (status !== 'succeeded' && (
          <Notice tone={status === 'failed' ? 'warning' : undefined} message={t(`orders.refundStatus.${status}`)} />
        ))}
    </Card>
  );
}
