import { rankingEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectRankings } from './queries';
import { deleteRanking, findRanking, saveRanking } from './service';

export function createRankingsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, rankingEndpoints.getRanking, async ({ params }) => ({
        ranking: await findRanking(context, params),
      }));
      registerEndpoint(api, rankingEndpoints.listManagedRankings, ({ query }) => selectRankings(context.pool, query));
      registerEndpoint(api, rankingEndpoints.saveRanking, ({ actor, params, body }) =>
        saveRanking(context, actor.id, { ...params, ...body }),
      );
      registerEndpoint(api, rankingEndpoints.deleteRanking, ({ actor, params }) =>
        deleteRanking(context, actor.id, params),
      );
    },
  };
}
