import { createUser } from './accounts';
import { readBody } from './http';
import { createClaimedMerchant } from './merchants';
import { createOrder, payOrder } from './orders';

export const DELIVERY_SETTINGS = { minSubtotal: 0, deliveryFee: 500, radiusMeters: 3000, leadMinutes: 30 };
export const ADDRESS_INPUT = {
  text: '88 Changde Road, flat 502',
  contactName: 'Lin',
  contactPhone: '13800138000',
  pin: { lat: 31.2262, lng: 121.4465 },
};

export function buildMenuItem(overrides = {}) {
  return {
    section: 'Mains',
    name: 'Mapo tofu',
    description: '',
    mediaId: null,
    variants: [{ name: '', price: 3000 }],
    isSoldOut: false,
    ...overrides,
  };
}

/** Saves the delivery settings, and returns `merchant` with a new menu item, `item`. */
export async function addMenu(merchant, { settings = {}, item = {} } = {}) {
  const path = `/merchants/${merchant.id}`;
  await readBody(merchant.owner.put(`${path}/delivery-settings`, { ...DELIVERY_SETTINGS, ...settings }));
  return { ...merchant, item: await readBody(merchant.owner.post(`${path}/menu-items`, buildMenuItem(item))) };
}

export async function createTakeoutMerchant({ settings = {}, item = {}, ...overrides } = {}) {
  return addMenu(await createClaimedMerchant({ services: ['takeout'], ...overrides }), { settings, item });
}

export function createAddress(user, overrides = {}) {
  return readBody(user.post('/me/addresses', { ...ADDRESS_INPUT, ...overrides }));
}

export async function buildTakeoutSelection(user, merchant, overrides = {}) {
  const lines = [{ itemId: merchant.item.id, variantName: '', quantity: 1 }];
  return { type: 'takeout', merchantId: merchant.id, lines, addressId: (await createAddress(user)).id, ...overrides };
}

/** A paid order of a new user. */
export async function buyTakeout(merchant, overrides = {}) {
  const user = await createUser();
  const order = await createOrder(user, await buildTakeoutSelection(user, merchant, overrides));
  return { user, merchant, order: await payOrder(user, order) };
}

export function patchTakeoutStatus({ merchant, order }, status) {
  return merchant.owner.patch(`/merchants/${merchant.id}/takeout-orders/${order.id}`, { status });
}

export function fetchTakeoutOrder({ user, order }) {
  return readBody(user.get(`/takeout-orders/${order.id}`));
}
