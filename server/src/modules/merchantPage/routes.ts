import { merchantPageEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { getMerchantPage } from './service';

export function createMerchantPageModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, merchantPageEndpoints.getMerchantPage, ({ actor, params }) =>
        getMerchantPage(context, actor, params.merchantId),
      );
    },
  };
}
