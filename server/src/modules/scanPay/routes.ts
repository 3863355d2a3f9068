import { scanPayEndpoints } from '@tandian/contracts';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import type { OrderContext } from '../orders/orderTypeHandler';
import { getPayCode, listReceipts, refundReceipt, resolvePayCode } from './service';

export function createScanPayModule(context: OrderContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, scanPayEndpoints.resolvePayCode, ({ params }) => resolvePayCode(context, params.code));
      registerEndpoint(api, scanPayEndpoints.getPayCode, ({ params }) => getPayCode(context, params.merchantId));
      registerEndpoint(api, scanPayEndpoints.listReceipts, ({ actor, params, query }) =>
        listReceipts(context, actor.id, params.merchantId, query),
      );
      registerEndpoint(api, scanPayEndpoints.refundReceipt, ({ params }) =>
        refundReceipt(context, params.merchantId, params.orderId),
      );
    },
  };
}
