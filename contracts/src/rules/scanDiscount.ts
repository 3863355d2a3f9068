import { divideHalfUp } from './money';

/** The discount on a bill, rounded half up. At least one minor unit is always charged. */
export function computeScanDiscount(bill: number, basisPoints: number): number {
  return Math.min(divideHalfUp(bill * basisPoints, 10_000), bill - 1);
}
