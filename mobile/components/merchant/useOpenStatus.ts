import { getOpenStatus, getWeekdayIndex, type MerchantSummary, toLocalDate, WEEKDAY_NAMES } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useServerTime } from '@/hooks/app/useServerTime';

/** `label` is the short form for a card, and `detail` adds the closing time. */
export function useOpenStatus({ hours, timeZone }: Pick<MerchantSummary, 'hours' | 'timeZone'>): {
  isOpen: boolean;
  label: string;
  detail?: string;
} {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormatters();
  const locale = useLocale();
  const now = useServerTime(60_000);
  if (!hours) {
    return { isOpen: false, label: t('merchant.hoursUnknown') };
  }
  const { isOpen, changesAt } = getOpenStatus(hours, timeZone, now);
  if (!changesAt) {
    return isOpen
      ? { isOpen, label: t('merchant.open'), detail: t('merchant.allDay') }
      : { isOpen, label: t('merchant.closed') };
  }
  const time = formatLocalTime(changesAt, timeZone);
  if (isOpen) {
    return { isOpen, label: t('merchant.open'), detail: t('merchant.until', { time }) };
  }
  const openingDate = toLocalDate(changesAt, timeZone);
  const weekday = WEEKDAY_NAMES[locale][getWeekdayIndex(openingDate)];
  return {
    isOpen,
    label: t('merchant.opensAt', { time: openingDate === toLocalDate(now, timeZone) ? time : `${weekday} ${time}` }),
  };
}
