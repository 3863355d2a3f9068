import { expect, it } from 'vitest';
import { priceCart } from './cartPricing';

const variants = [
  { name: 'Regular', price: 3000 },
  { name: 'Large', price: 3600 },
];
const ITEMS = [
  { id: 'tofu', name: 'Tofu', variants },
  { id: 'pork', name: 'Pork', variants },
];
const TERMS = { deliveryFee: 500, isSecondHalfPrice: true, freeDeliveryMinSubtotal: null };

function buildLine(quantity, variantName = 'Regular', itemId = 'tofu') {
  return { itemId, variantName, quantity };
}

it.each([
  ['2 × 30', 4500, [buildLine(2)]],
  ['3 × 30', 7500, [buildLine(3)]],
  ['30 + 36 of one item', 5100, [buildLine(1), buildLine(1, 'Large')]],
  ['30 + 30 of different items', 6000, [buildLine(1), buildLine(1, 'Regular', 'pork')]],
])('prices %s at %i with second item half price', (_title, expectedSubtotal, lines) => {
  expect(priceCart(lines, ITEMS, TERMS).subtotal).toBe(expectedSubtotal);
});

it('charges list prices without the promotion', () => {
  expect(priceCart([buildLine(2)], ITEMS, { ...TERMS, isSecondHalfPrice: false }).subtotal).toBe(6000);
});

it.each([
  [4500, 0],
  [4501, 500],
])('tests a free-delivery threshold of %i against the discounted subtotal', (freeDeliveryMinSubtotal, expectedFee) => {
  expect(priceCart([buildLine(2)], ITEMS, { ...TERMS, freeDeliveryMinSubtotal }).deliveryFee).toBe(expectedFee);
});

it('omits a line whose variant no longer exists', () => {
  expect(priceCart([buildLine(1, 'Small')], ITEMS, TERMS).lines).toEqual([]);
});
