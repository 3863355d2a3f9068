import { searchEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { listMapClusters, searchMerchants } from './service';

export function createSearchModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, searchEndpoints.searchMerchants, ({ query }) => searchMerchants(context, query));
      registerEndpoint(api, searchEndpoints.listMapMerchants, ({ query }) => {
        const { south, west, north, east, ...search } = query;
        return searchMerchants(context, search, { south, west, north, east });
      });
      registerEndpoint(api, searchEndpoints.listMapClusters, async ({ query }) => {
        const { south, west, north, east, ...filters } = query;
        return { items: await listMapClusters(context, filters, { south, west, north, east }) };
      });
    },
  };
}
