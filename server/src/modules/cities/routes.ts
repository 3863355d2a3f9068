import { cityEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { listCities } from './service';

export function createCitiesModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, cityEndpoints.listCities, async () => ({ items: await listCities(context.pool) }));
    },
  };
}
