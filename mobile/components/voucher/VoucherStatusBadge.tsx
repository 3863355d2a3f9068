import { toLocalDate, type Voucher } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useFormatters } from '@/hooks/app/useFormatters';
import { getServerTime } from '@/http/serverClock';
import { joinDetails } from '@/utils/joinDetails';

export function VoucherStatusBadge({ voucher, className }: { voucher: Voucher; className?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const {
    status,
    usedAt,
    validFrom,
    validTo,
    merchant: { timeZone },
  } = voucher;
  const validity =
    validFrom > toLocalDate(getServerTime(), timeZone)
      ? t('vouchers.validFrom', { date: formatDate(validFrom) })
      : t('vouchers.validTo', { date: formatDate(validTo) });
  const label = joinDetails(
    t(`vouchers.status.${status}`),
    status === 'unused' && validity,
    usedAt && formatDateTime(usedAt, timeZone),
  );
  return <Badge label={label} tone={status === 'unused' ? 'success' : 'foreground-muted'} className={className} />;
}
