import { type CartLine, cartLineSchema } from '@tandian/contracts';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useCartStore = createPersistedStore({
  name: 'carts',
  scope: 'account',
  schema: z.object({
    linesByMerchantId: z.record(z.string(), z.array(cartLineSchema)),
    addressId: z.string().nullable(),
  }),
  initialState: { linesByMerchantId: {}, addressId: null },
});

export function useCartLines(merchantId: string): CartLine[] {
  return useCartStore((state) => state.linesByMerchantId[merchantId]) ?? [];
}

export function setCartLines(merchantId: string, lines: CartLine[]): void {
  useCartStore.setState((state) => ({ linesByMerchantId: { ...state.linesByMerchantId, [merchantId]: lines } }));
}

/** Replaces the line of the same item and variant, or appends it. A `quantity` of 0 removes it. */
export function setCartLine(merchantId: string, { itemId, variantName, quantity }: CartLine): void {
  const lines = [...(useCartStore.getState().linesByMerchantId[merchantId] ?? [])];
  const index = lines.findIndex((line) => line.itemId === itemId && line.variantName === variantName);
  lines[index < 0 ? lines.length : index] = { itemId, variantName, quantity };
  setCartLines(
    merchantId,
    lines.filter((line) => line.quantity > 0),
  );
}

export function selectDeliveryAddress(addressId: string): void {
  useCartStore.setState({ addressId });
}
