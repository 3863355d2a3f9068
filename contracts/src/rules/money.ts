/** The only currency that the providers' domestic APIs charge. */
export const PAYMENT_CURRENCY = 'CNY';

const ZERO_DECIMAL_CURRENCIES = new Set(['CLP', 'ISK', 'JPY', 'KRW', 'PYG', 'UGX', 'VND', 'XAF', 'XOF', 'XPF']);
const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  JPY: 'JP¥',
  KRW: '₩',
  NZD: 'NZ$',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: 'US$',
};

export function getCurrencyExponent(currency: string): number {
  return ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : 2;
}

/** Divides non-negative integers and rounds half up. */
export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Splits `total` in proportion to positive `weights`. The first shares absorb the remainder, so the sum is exact. */
export function allocateAmount(total: number, weights: readonly number[]): number[] {
  const weightSum = BigInt(sumAmounts(weights));
  const shares = weights.map((weight) => Number((BigInt(total) * BigInt(weight)) / weightSum));
  const remainder = total - sumAmounts(shares);
  return shares.map((share, index) => (index < remainder ? share + 1 : share));
}

/** Formats minor units as a plain decimal: 8800 CNY is `88.00`. */
export function formatDecimalAmount(amount: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const decimal = exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
  return amount < 0 ? `-${decimal}` : decimal;
}

/** Parses a typed amount into minor units. Returns null for text that is not an amount of `currency`. */
export function parseAmount(text: string, currency: string): number | null {
  const match = /^[¥$€£]?\s*(\d{1,3}(?:,\d{3})+|\d{1,12})(?:[.。](\d*))?\s*元?$/.exec(text.normalize('NFKC').trim());
  const [, whole, fraction = ''] = match ?? [];
  const exponent = getCurrencyExponent(currency);
  if (whole === undefined || fraction.length > exponent) {
    return null;
  }
  return Number(whole.replaceAll(',', '') + fraction.padEnd(exponent, '0'));
}

export interface PriceFormat {
  /** Currency of the city being browsed. Yuan is a bare `¥` only where it is the local currency. */
  localCurrency?: string;
  /** Keeps `.00`, as a bill does. */
  isExact?: boolean;
}

export function formatPrice(amount: number, currency: string, format: PriceFormat = {}): string {
  const { localCurrency = currency, isExact = false } = format;
  const symbol = currency === 'CNY' && localCurrency === 'CNY' ? '¥' : (CURRENCY_SYMBOLS[currency] ?? `${currency} `);
  const grouped = formatDecimalAmount(Math.abs(amount), currency).replace(/\B(?=(\d{3})+\b)/g, ',');
  return `${amount < 0 ? '−' : ''}${symbol}${isExact ? grouped : grouped.replace(/\.00$/, '')}`;
}
