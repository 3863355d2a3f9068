import {
  addMinutes,
  type CartLine,
  type Coordinates,
  getDeliveryOptions,
  getDistanceMeters,
  MAX_AMOUNT,
  type Menu,
  priceCart,
  type PricedCart,
  type TakeoutOrder,
} from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import { refreshStaffScreens } from '../merchants/notifyStaff';
import type { OrderTypeHandler } from '../orders/orderTypeHandler';
import { getOwnAddress } from './addressService';
import { updateTakeoutStatus } from './deliveryQueries';
import { startDelivery } from './deliveryService';
import { getMenu } from './menuService';

const TITLE_LINE_COUNT = 3;

interface TakeoutOrderDetails {
  lines: CartLine[];
  deliveryAt: string | null;
  leadMinutes: number;
  /** Removed by `eraseTakeoutPersonalData`. */
  recipient?: TakeoutOrder['recipient'];
}

function priceOrderableCart({ items, terms }: Menu, lines: CartLine[]): PricedCart {
  const cart = priceCart(lines, items, terms);
  const { minSubtotal } = terms;
  if (cart.lines.length < lines.length) {
    throw new ApiError('menu_item_unavailable', 'lines has an item or variant that is sold out or not on the menu');
  }
  if (cart.subtotal < minSubtotal) {
    throw new ApiError('below_minimum_order', `subtotal ${cart.subtotal} is less than ${minSubtotal}`, { minSubtotal });
  }
  if (cart.subtotal > MAX_AMOUNT) {
    throw new ApiError('invalid_input', `subtotal ${cart.subtotal} exceeds ${MAX_AMOUNT}`);
  }
  return cart;
}

function assertInRadius({ merchant, terms: { radiusMeters } }: Menu, pin: Coordinates): void {
  const distanceMeters = getDistanceMeters(merchant, pin);
  if (distanceMeters > radiusMeters) {
    throw new ApiError('address_out_of_range', `distanceMeters ${distanceMeters} exceeds radiusMeters ${radiusMeters}`);
  }
}

function assertDeliverableAt({ merchant, terms }: Menu, deliveryAt: string | null, now: Date): void {
  const { canDeliverNow, times } = getDeliveryOptions(merchant, terms.leadMinutes, now);
  const isAvailable = deliveryAt ? times.includes(new Date(deliveryAt).toISOString()) : canDeliverNow;
  if (!isAvailable) {
    throw new ApiError('delivery_time_unavailable', `deliveryAt ${deliveryAt} is not an available delivery time`, {
      nextDeliveryAt: times[0] ?? null,
    });
  }
}

export const takeoutOrderHandler: OrderTypeHandler<'takeout', TakeoutOrderDetails> = {
  async buildQuote(database, buyer, { merchantId, lines, addressId, deliveryAt, note }, now) {
    const menu = await getMenu(database, merchantId);
    const address = await getOwnAddress(database, buyer.id, addressId);
    const cart = priceOrderableCart(menu, lines);
    assertInRadius(menu, address.pin);
    assertDeliverableAt(menu, deliveryAt, now);
    const titles = cart.lines.slice(0, TITLE_LINE_COUNT).map((line) => line.title);
    return {
      merchantId,
      title: titles.join(' · '),
      items: cart.lines.map(({ title, unitPrice, quantity }) => ({ title, unitPrice, quantity })),
      currency: menu.merchant.currency,
      subtotal: cart.subtotal,
      deliveryFee: cart.deliveryFee,
      merchantDiscount: 0,
      unitPrices: [cart.subtotal],
      details: { lines, deliveryAt, leadMinutes: menu.terms.leadMinutes, recipient: { ...address, note } },
    };
  },

  fulfillOrder(transaction, order) {
    const { deliveryAt, leadMinutes } = order.details;
    const dueAt = deliveryAt ? new Date(deliveryAt) : addMinutes(transaction.now, leadMinutes);
    return startDelivery(transaction, order, dueAt);
  },

  async revokeFulfillment({ client, now }, order) {
    await updateTakeoutStatus(client, order.id, 'cancelled', now);
    await refreshStaffScreens(client, order.merchantId);
  },

  // A menu item has no stock count.
  reserveInventory: () => Promise.resolve(),
  releaseInventory: () => Promise.resolve(),
};
