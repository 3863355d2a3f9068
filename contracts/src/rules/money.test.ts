import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allocateAmount, formatDecimalAmount, formatPrice, parseAmount, sumAmounts } from './money';

const amountArbitrary = fc.integer({ min: 1, max: 100_000_000 });

it('gives the remainder of an allocation to the first shares', () => {
  expect(allocateAmount(14000, [5000, 5000, 5000])).toEqual([4667, 4667, 4666]);
});

it('allocates shares that sum to the total', () => {
  fc.assert(
    fc.property(amountArbitrary, fc.array(amountArbitrary, { minLength: 1 }), (total, weights) => {
      expect(sumAmounts(allocateAmount(total, weights))).toBe(total);
    }),
    { seed: 1 },
  );
});

it('parses every amount that it formats', () => {
  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom('CNY', 'JPY'), (amount, currency) => {
      expect(parseAmount(formatDecimalAmount(amount, currency), currency)).toBe(amount);
    }),
    { seed: 1 },
  );
});

it.each([
  ['88', 8800],
  ['88.5', 8850],
  ['８８．５', 8850],
  ['¥88.50', 8850],
  ['￥88', 8800],
  ['1,288元', 128800],
])('parses %s as %i fen', (text, expectedAmount) => {
  expect(parseAmount(text, 'CNY')).toBe(expectedAmount);
});

it.each(['', '1.234', '-5', '1e3', '88,5', 'abc'])('rejects "%s" as an amount', (text) => {
  expect(parseAmount(text, 'CNY')).toBeNull();
});

it.each([
  [16800, 'CNY', {}, '¥168'],
  [8850, 'CNY', {}, '¥88.50'],
  [428600, 'CNY', { isExact: true }, '¥4,286.00'],
  [16800, 'CNY', { localCurrency: 'JPY' }, 'CN¥168'],
  [2000, 'JPY', {}, 'JP¥2,000'],
])('formats %i %s with %j as %s', (amount, currency, format, expectedText) => {
  expect(formatPrice(amount, currency, format)).toBe(expectedText);
});
