import { watchEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteExpiredPairings, selectWatches } from '../accounts/watchQueries';
import {
  findWatchPairing,
  getWatchPairingStatus,
  pairWatch,
  startWatchPairing,
  unpairWatch,
} from '../accounts/watchService';
import { getWatchSnapshot, sendWatchHandoff } from './service';

export function createWatchModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, watchEndpoints.startWatchPairing, ({ body, clientAddress }) =>
        startWatchPairing(context, body.name, clientAddress),
      );
      registerEndpoint(api, watchEndpoints.getWatchPairingStatus, ({ body }) =>
        getWatchPairingStatus(context, body.watchToken),
      );
      registerEndpoint(api, watchEndpoints.findWatchPairing, ({ actor, body }) =>
        findWatchPairing(context, actor.id, body.code),
      );
      registerEndpoint(api, watchEndpoints.pairWatch, ({ actor, body }) => pairWatch(context, actor, body.code));
      registerEndpoint(api, watchEndpoints.listWatches, async ({ actor }) => ({
        items: await selectWatches(context.pool, actor.id),
      }));
      registerEndpoint(api, watchEndpoints.unpairWatch, ({ actor, params }) =>
        unpairWatch(context, actor.id, params.watchId),
      );
      registerEndpoint(api, watchEndpoints.getWatchSnapshot, ({ actor, query }) =>
        getWatchSnapshot(context, actor.id, query),
      );
      registerEndpoint(api, watchEndpoints.sendWatchHandoff, ({ actor, body }) =>
        sendWatchHandoff(context, actor.id, body.merchantId),
      );
    },
    hourlyTasks: { deleteExpiredWatchPairings: () => deleteExpiredPairings(context.pool, context.clock.now()) },
  };
}
