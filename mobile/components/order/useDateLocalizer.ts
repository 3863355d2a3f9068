import { useFormatters } from '@/hooks/app/useFormatters';

const ISO_DATE_PATTERN = /\b20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])\b/g;

/** Order lines and voucher subtitles are stored for both languages, with `YYYY-MM-DD` dates. */
export function useDateLocalizer(): (text: string) => string {
  const { formatDate } = useFormatters();
  return (text) => text.replace(ISO_DATE_PATTERN, (date) => formatDate(date));
}
