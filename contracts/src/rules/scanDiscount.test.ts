import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_AMOUNT } from '../common';
import { computeScanDiscount } from './scanDiscount';

it.each([
  [10000, 1200, 8800],
  [1070, 1500, 909],
  [1, 9900, 1],
])('charges a bill of %i at %i basis points as %i', (bill, basisPoints, expectedTotal) => {
  expect(bill - computeScanDiscount(bill, basisPoints)).toBe(expectedTotal);
});

it('equals exact integer arithmetic', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT }), fc.integer({ min: 0, max: 9900 }), (bill, basisPoints) => {
      const exactDiscount = Number((BigInt(bill) * BigInt(basisPoints) + 5000n) / 10_000n);

      expect(bill - computeScanDiscount(bill, basisPoints)).toBe(Math.max(1, bill - exactDiscount));
    }),
    { seed: 1, numRuns: 5000 },
  );
});
