import { vehicleEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteVehicle, selectVehicles } from './queries';
import { lookUpViolations, saveVehicle } from './service';

export function createVehiclesModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, vehicleEndpoints.listVehicles, async ({ actor }) => ({
        items: await selectVehicles(context.pool, actor.id),
      }));
      registerEndpoint(api, vehicleEndpoints.saveVehicle, ({ actor, body }) => saveVehicle(context, actor.id, body));
      registerEndpoint(api, vehicleEndpoints.deleteVehicle, ({ actor, params }) =>
        deleteVehicle(context.pool, actor.id, params.vehicleId),
      );
      registerEndpoint(api, vehicleEndpoints.lookUpViolations, ({ actor, query }) =>
        lookUpViolations(context, actor, query),
      );
    },
  };
}
