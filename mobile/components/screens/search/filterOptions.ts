import { getCurrencyExponent } from '@tandian/contracts';
import type { SearchCriteria } from '@/hooks/search/useSearch';

export const RADIUS_OPTIONS_METERS = [500, 1000, 3000, 5000, 10_000];
export const RATING_OPTIONS = [4.5, 4, 3.5];

export const EMPTY_FILTERS = {
  radiusMeters: undefined,
  minRating: undefined,
  minSpend: undefined,
  maxSpend: undefined,
  openNow: undefined,
  hasDeals: undefined,
} satisfies SearchCriteria;

/** About the price of a simple meal, in major units. */
const SPEND_UNITS: Record<string, number> = {
  AED: 50,
  ARS: 10_000,
  BRL: 50,
  CNY: 50,
  CZK: 250,
  DKK: 100,
  EGP: 250,
  HKD: 100,
  HUF: 4000,
  IDR: 50_000,
  INR: 400,
  ISK: 2500,
  JPY: 1000,
  KHR: 20_000,
  KRW: 10_000,
  LKR: 1500,
  MAD: 50,
  MOP: 100,
  MVR: 150,
  MXN: 200,
  MYR: 25,
  NPR: 500,
  PHP: 300,
  QAR: 50,
  RUB: 1000,
  SEK: 150,
  THB: 200,
  TRY: 500,
  TWD: 250,
  VND: 100_000,
  ZAR: 150,
};
const DEFAULT_SPEND_UNIT = 15;

export interface CriteriaProps {
  criteria: SearchCriteria;
  onChange: (changes: SearchCriteria) => void;
}

export function listSpendRanges(currency: string): Pick<SearchCriteria, 'minSpend' | 'maxSpend'>[] {
  const unit = (SPEND_UNITS[currency] ?? DEFAULT_SPEND_UNIT) * 10 ** getCurrencyExponent(currency);
  const limits = [undefined, unit, 2 * unit, 4 * unit, 8 * unit];
  return limits.map((minSpend, index) => ({ minSpend, maxSpend: limits[index + 1] }));
}

export function hasFilters(criteria: SearchCriteria): boolean {
  return Object.entries(criteria).some(([name, value]) => name in EMPTY_FILTERS && Boolean(value));
}
