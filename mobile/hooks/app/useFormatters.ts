import {
  type City,
  differsFromDeviceTime,
  formatDate,
  formatPrice,
  formatTime,
  getMerchantName,
  type Instant,
  addDays,
  toLocalDate,
} from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/http/serverClock';
import { useCityStore } from '@/stores/cityStore';
import { useLocale } from './useLocale';

/** The formatting rules of contracts, bound to the user's language and city. */
export function useFormatters() {
  const { t } = useTranslation();
  const locale = useLocale();
  const city = useCityStore((state) => state.city);
  const localCurrency = city?.currency;

  /** "Today", "Tomorrow" or the date. */
  function formatDay(instant: Instant, timeZone = city?.timeZone ?? 'UTC'): string {
    const now = getServerTime();
    const today = toLocalDate(now, timeZone);
    const date = toLocalDate(instant, timeZone);
    const relativeNames = { [today]: t('common.today'), [addDays(today, 1)]: t('common.tomorrow') };
    return relativeNames[date] ?? formatDate(date, locale, now);
  }

  /** Labelled as local time when the phone's clock shows another. */
  function formatLocalTime(instant: Instant, timeZone = city?.timeZone ?? 'UTC'): string {
    const time = formatTime(instant, timeZone);
    return differsFromDeviceTime(instant, timeZone) ? t('common.localTime', { time }) : time;
  }

  return {
    formatDay,
    formatLocalTime,
    formatDateTime: (instant: Instant, timeZone?: string) =>
      `${formatDay(instant, timeZone)} ${formatLocalTime(instant, timeZone)}`,
    /** For a `YYYY-MM-DD` date. */
    formatDate: (date: string) => formatDate(date, locale, getServerTime()),
    formatPrice: (amount: number, currency: string) => formatPrice(amount, currency, { localCurrency }),
    formatExactPrice: (amount: number, currency: string) =>
      formatPrice(amount, currency, { localCurrency, isExact: true }),
    getMerchantName: (merchant: { name: string; nameEn: string | null }) => getMerchantName(merchant, locale),
    getCityName: ({ name, nameZh }: Pick<City, 'name' | 'nameZh'>) => (locale === 'en' ? name : nameZh),
  };
}
