import type { Locale } from '../accounts';
import { type Instant, toLocalMoment } from './time';

const DATE_FORMATS: Record<Locale, { sameYear: string; otherYear: string }> = {
  en: { sameYear: 'D MMM', otherYear: 'D MMM YYYY' },
  'zh-CN': { sameYear: 'M月D日', otherYear: 'YYYY年M月D日' },
};

/** Monday first. */
export const WEEKDAY_NAMES: Record<Locale, string[]> = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  'zh-CN': ['周一', '周二', '周三', '周四', '周五', '周六', '周日'],
};

/** Formats a `YYYY-MM-DD` date. The year appears only when it is not the current one. */
export function formatDate(date: string, locale: Locale, now: Date): string {
  const formats = DATE_FORMATS[locale];
  return toLocalMoment(date, 'UTC').format(
    date.startsWith(String(now.getFullYear())) ? formats.sameYear : formats.otherYear,
  );
}

export function formatTime(instant: Instant, timeZone: string): string {
  return toLocalMoment(instant, timeZone).format('HH:mm');
}

/** Whether the device's clock shows another time than `timeZone` at `instant`. */
export function differsFromDeviceTime(instant: Instant, timeZone: string): boolean {
  return toLocalMoment(instant, timeZone).utcOffset() + new Date(instant).getTimezoneOffset() !== 0;
}
