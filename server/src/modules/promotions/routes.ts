import { promotionEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { replacePromotions, selectPromotions } from './queries';

export function createPromotionsModule({ pool }: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, promotionEndpoints.getPromotions, ({ params }) =>
        selectPromotions(pool, params.merchantId),
      );
      registerEndpoint(api, promotionEndpoints.updatePromotions, ({ params, body }) =>
        replacePromotions(pool, params.merchantId, body),
      );
    },
  };
}
