import { CITY_IDS } from '../merchants';
import { createOrder, payOrder } from '../orders';
import {
  addMenu,
  ADDRESS_INPUT,
  buildMenuItem,
  buildTakeoutSelection,
  createAddress,
  DELIVERY_SETTINGS,
} from '../takeout';
import { queryDatabase } from '../testServer';
import { defineRequest, memoizeByFixture, POSITION } from './fixture';
import { buildOrderRequest } from './orders';

const ADDED_ITEM = buildMenuItem({ name: 'Catalogue' });

const ensureRestaurant = memoizeByFixture(({ merchant }) => addMenu(merchant));

function deleteAddresses({ user }) {
  return queryDatabase('DELETE FROM addresses WHERE user_id = $1', [user.id]);
}

async function buildAddressRequest(fixture, body?) {
  await deleteAddresses(fixture);
  return { params: { addressId: (await createAddress(fixture.user)).id }, body };
}

async function buildItemRequest(fixture, body) {
  return { params: { itemId: (await ensureRestaurant(fixture)).item.id }, body };
}

async function buildSelection(fixture) {
  await deleteAddresses(fixture);
  return buildTakeoutSelection(fixture.user, await ensureRestaurant(fixture));
}

async function buildDeliveryRequest(fixture, body?) {
  const order = await payOrder(fixture.user, await createOrder(fixture.user, await buildSelection(fixture)));
  return { params: { orderId: order.id }, body };
}

export const takeoutRequests = {
  listAddresses: defineRequest({}, buildAddressRequest),
  createAddress: defineRequest({ body: ADDRESS_INPUT }, deleteAddresses),
  updateAddress: (fixture) => buildAddressRequest(fixture, ADDRESS_INPUT),
  deleteAddress: buildAddressRequest,

  listTakeoutMerchants: defineRequest({ query: { cityId: CITY_IDS.shanghai, ...POSITION } }, ensureRestaurant),
  getMenu: defineRequest({}, ensureRestaurant),
  createMenuItem: defineRequest({ body: ADDED_ITEM }, ({ merchant }) =>
    queryDatabase('DELETE FROM menu_items WHERE merchant_id = $1 AND name = $2', [merchant.id, ADDED_ITEM.name]),
  ),
  updateMenuItem: (fixture) => buildItemRequest(fixture, buildMenuItem()),
  setMenuItemSoldOut: (fixture) => buildItemRequest(fixture, { isSoldOut: false }),
  deleteMenuItem: async ({ merchant }) => ({ params: { itemId: (await addMenu(merchant)).item.id } }),
  updateDeliverySettings: defineRequest({ body: DELIVERY_SETTINGS }),

  'quoteOrder:takeout': async (fixture) => ({ body: await buildSelection(fixture) }),
  'createOrder:takeout': async (fixture) => buildOrderRequest(fixture, await buildSelection(fixture)),
  getTakeoutOrder: buildDeliveryRequest,
  cancelTakeoutOrder: buildDeliveryRequest,
  listTakeoutOrders: defineRequest({ query: { stage: 'pending' } }, buildDeliveryRequest),
  setTakeoutStatus: (fixture) => buildDeliveryRequest(fixture, { status: 'accepted' }),
};
