import { hasPassed, type Instant } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useServerTime } from '@/hooks/app/useServerTime';

export function RefundDeadlineNotice({ deadline, timeZone }: { deadline: Instant; timeZone: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime(10_000);
  return hasPassed(deadline, now) ? (
    <Notice tone="warning" message={t('checkout.nonRefundable')} />
  ) : (
    <Notice tone="success" message={t('checkout.cancellableUntil', { time: formatDateTime(deadline, timeZone) })} />
  );
}
