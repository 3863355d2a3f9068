import { type Instant, PAYMENT_CURRENCY, toLocalMoment } from '@tandian/contracts';

const MAX_TITLE_BYTES = 127;

/** Alipay has no currency field, so it would charge any other amount as yuan. */
export function assertPaymentCurrency(currency: string): void {
  if (currency !== PAYMENT_CURRENCY) {
    throw new Error(`currency must be ${PAYMENT_CURRENCY}, received ${currency}`);
  }
}

/** Cuts at a code point boundary. */
export function truncateTitle(title: string): string {
  const { read } = new TextEncoder().encodeInto(title, new Uint8Array(MAX_TITLE_BYTES));
  return title.slice(0, read);
}

/** Both providers read times in UTC+8, whatever the server's time zone. */
export function formatChinaTime(instant: Instant, format: string): string {
  return toLocalMoment(instant, 'Asia/Shanghai').format(format);
}
