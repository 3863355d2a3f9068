import { formatDate } from '@tandian/contracts';
import { useLocale } from '@/hooks/app/useLocale';
import { getServerTime } from '@/http/serverClock';

const ISO_DATE_PATTERN = /\b20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])\b/g;

/** Order lines and voucher subtitles are stored for both languages, with `YYYY-MM-DD` dates. */
export function useDateLocalizer(): (text: string) => string {
  const locale = useLocale();
  return (text) => text.replace(ISO_DATE_PATTERN, (date) => formatDate(date, locale, getServerTime()));
}
