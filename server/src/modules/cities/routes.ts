import { cityEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { createCity, listCities } from './service';

export function createCitiesModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, cityEndpoints.listCities, async () => ({ items: await listCities(context.pool) }));
      registerEndpoint(api, cityEndpoints.createCity, ({ actor, body }) => createCity(context, actor.id, body));
    },
  };
}
