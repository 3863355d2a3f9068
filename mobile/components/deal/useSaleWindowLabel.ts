import { type Deal, hasPassed } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/app/useFormatters';
import { getServerTime } from '@/http/serverClock';

/** When a time-limited deal's sale starts or ends. Null for any other deal. */
export function useSaleWindowLabel(deal: Deal | undefined): string | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (deal?.saleStartsAt && !hasPassed(deal.saleStartsAt, getServerTime())) {
    return t('deals.saleStarts', { time: formatDateTime(deal.saleStartsAt, deal.merchant.timeZone) });
  }
  return deal?.saleEndsAt
    ? t('deals.saleEnds', { time: formatDateTime(deal.saleEndsAt, deal.merchant.timeZone) })
    : null;
}
