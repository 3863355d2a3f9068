import { merchantProfileEndpoints } from '@tandian/contracts';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import type { OrderContext } from '../orders/orderTypeHandler';
import { closeMerchant, settleClosedMerchants } from './service';

export function createMerchantClosureModule(context: OrderContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, merchantProfileEndpoints.closeMerchant, ({ actor, params }) =>
        closeMerchant(context, actor.id, params.merchantId),
      );
    },
    minuteTasks: { settleClosedMerchants: () => settleClosedMerchants(context) },
  };
}
