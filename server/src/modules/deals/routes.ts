import { dealEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectMerchantDeals } from './queries';
import { createDeal, getDeal, updateDeal } from './service';

export function createDealsModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, dealEndpoints.getDeal, ({ params }) => getDeal(pool, params.dealId, clock.now()));
      registerEndpoint(api, dealEndpoints.listManagedDeals, ({ params, query }) =>
        selectMerchantDeals(pool, params.merchantId, query, clock.now()),
      );
      registerEndpoint(api, dealEndpoints.createDeal, ({ params, body }) =>
        createDeal(context, params.merchantId, body),
      );
      registerEndpoint(api, dealEndpoints.updateDeal, ({ params, body }) =>
        updateDeal(context, params.merchantId, params.dealId, body),
      );
    },
  };
}
