import { adminOrderEndpoints } from '@tandian/contracts';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { getAdminOrder, refundOrderAsAdmin, retryRefund, searchOrders } from './adminService';
import type { OrderContext } from './orderTypeHandler';
import { selectFailedRefunds } from './refundQueries';

export function createAdminOrdersModule(context: OrderContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, adminOrderEndpoints.searchOrders, ({ query }) => searchOrders(context, query));
      registerEndpoint(api, adminOrderEndpoints.getAdminOrder, ({ params }) => getAdminOrder(context, params.orderId));
      registerEndpoint(api, adminOrderEndpoints.refundOrder, ({ actor, params }) =>
        refundOrderAsAdmin(context, actor.id, params.orderId),
      );
      registerEndpoint(api, adminOrderEndpoints.listFailedRefunds, ({ query }) =>
        selectFailedRefunds(context.pool, query),
      );
      registerEndpoint(api, adminOrderEndpoints.retryRefund, ({ actor, params }) =>
        retryRefund(context, actor.id, params.refundId),
      );
    },
  };
}
