import { redPacketEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectUserRedPackets } from './queries';

export function createRedPacketsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, redPacketEndpoints.listRedPackets, ({ actor, query }) =>
        selectUserRedPackets(context.pool, actor.id, query, context.clock.now()),
      );
    },
  };
}
