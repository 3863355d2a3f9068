import { searchEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { searchMerchants } from './service';

export function createSearchModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, searchEndpoints.searchMerchants, ({ query }) => searchMerchants(context, query));
    },
  };
}
