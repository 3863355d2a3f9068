import { addressEndpoints, menuEndpoints, takeoutOrderEndpoints } from '@tandian/contracts';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import type { OrderContext } from '../orders/orderTypeHandler';
import { deleteAddress, selectAddresses } from './addressQueries';
import { saveAddress } from './addressService';
import {
  cancelTakeoutOrder,
  getOwnTakeoutOrder,
  listTakeoutOrders,
  rejectUnansweredOrders,
  setTakeoutStatus,
} from './deliveryService';
import { selectTakeoutMerchants, upsertDeliverySettings } from './menuQueries';
import { deleteMenuItem, getMenu, saveMenuItem, setMenuItemSoldOut } from './menuService';

export function createTakeoutModule(context: OrderContext): ServerModule {
  const { pool } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, addressEndpoints.listAddresses, async ({ actor }) => ({
        items: await selectAddresses(pool, actor.id),
      }));
      registerEndpoint(api, addressEndpoints.createAddress, ({ actor, body }) => saveAddress(context, actor.id, body));
      registerEndpoint(api, addressEndpoints.updateAddress, ({ actor, params, body }) =>
        saveAddress(context, actor.id, body, params.addressId),
      );
      registerEndpoint(api, addressEndpoints.deleteAddress, ({ actor, params }) =>
        deleteAddress(pool, actor.id, params.addressId),
      );

      registerEndpoint(api, menuEndpoints.listTakeoutMerchants, ({ query }) =>
        selectTakeoutMerchants(pool, query, context.clock.now()),
      );
      registerEndpoint(api, menuEndpoints.getMenu, ({ params }) => getMenu(pool, params.merchantId));
      registerEndpoint(api, menuEndpoints.createMenuItem, ({ actor, params, body }) =>
        saveMenuItem(context, actor.id, params, body),
      );
      registerEndpoint(api, menuEndpoints.updateMenuItem, ({ actor, params, body }) =>
        saveMenuItem(context, actor.id, params, body),
      );
      registerEndpoint(api, menuEndpoints.setMenuItemSoldOut, ({ params, body }) =>
        setMenuItemSoldOut(context, params.merchantId, params.itemId, body.isSoldOut),
      );
      registerEndpoint(api, menuEndpoints.deleteMenuItem, ({ actor, params }) =>
        deleteMenuItem(context, actor.id, params.merchantId, params.itemId),
      );
      registerEndpoint(api, menuEndpoints.updateDeliverySettings, ({ params, body }) =>
        upsertDeliverySettings(pool, params.merchantId, body),
      );

      registerEndpoint(api, takeoutOrderEndpoints.getTakeoutOrder, ({ actor, params }) =>
        getOwnTakeoutOrder(pool, actor.id, params.orderId),
      );
      registerEndpoint(api, takeoutOrderEndpoints.cancelTakeoutOrder, ({ actor, params }) =>
        cancelTakeoutOrder(context, actor.id, params.orderId),
      );
      registerEndpoint(api, takeoutOrderEndpoints.listTakeoutOrders, ({ params, query }) =>
        listTakeoutOrders(pool, params.merchantId, query),
      );
      registerEndpoint(api, takeoutOrderEndpoints.setTakeoutStatus, ({ params, body }) =>
        setTakeoutStatus(context, params.merchantId, params.orderId, body.status),
      );
    },
    minuteTasks: { rejectUnansweredOrders: () => rejectUnansweredOrders(context) },
  };
}
