import type { DeliveryTerms, MenuItem } from '../menus';
import type { CartLine } from '../takeoutSelection';
import { divideHalfUp, sumAmounts } from './money';

type PricedCartLine = CartLine & { title: string; unitPrice: number };

export interface PricedCart {
  /** The lines whose item and variant are on sale. */
  lines: PricedCartLine[];
  /** After `itemSaving`. */
  subtotal: number;
  itemSaving: number;
  /** After `deliverySaving`. */
  deliveryFee: number;
  deliverySaving: number;
}

function priceLine(line: CartLine, items: MenuItem[]): PricedCartLine | null {
  const item = items.find(({ id }) => id === line.itemId);
  const variant = item?.variants.find(({ name }) => name === line.variantName);
  if (!item || !variant || item.isSoldOut) {
    return null;
  }
  return { ...line, title: variant.name ? `${item.name} (${variant.name})` : item.name, unitPrice: variant.price };
}

/** Sorts one item's units by descending price, and halves every second. */
function computeHalfPriceSaving(lines: PricedCartLine[], itemId: string): number {
  const halvedPrices = lines
    .filter((line) => line.itemId === itemId)
    .flatMap(({ unitPrice, quantity }) => Array.from({ length: quantity }, () => unitPrice))
    .sort((first, second) => second - first)
    .filter((_price, index) => index % 2 === 1);
  return sumAmounts(halvedPrices.map((price) => price - divideHalfUp(price, 2)));
}

export function priceCart(cartLines: CartLine[], items: MenuItem[], terms: DeliveryTerms): PricedCart {
  const lines = cartLines.map((line) => priceLine(line, items)).filter((line) => line !== null);
  const itemIds = [...new Set(lines.map((line) => line.itemId))];
  const itemSaving = terms.isSecondHalfPrice
    ? sumAmounts(itemIds.map((itemId) => computeHalfPriceSaving(lines, itemId)))
    : 0;
  const subtotal = sumAmounts(lines.map((line) => line.unitPrice * line.quantity)) - itemSaving;
  const isDeliveryFree = terms.freeDeliveryMinSubtotal !== null && subtotal >= terms.freeDeliveryMinSubtotal;
  const deliverySaving = isDeliveryFree ? terms.deliveryFee : 0;
  return { lines, subtotal, itemSaving, deliveryFee: terms.deliveryFee - deliverySaving, deliverySaving };
}
