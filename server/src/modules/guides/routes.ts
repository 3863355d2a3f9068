import { guideEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectAllGuides, selectPublishedGuides, selectSectionEntries } from './queries';
import { createGuide, deleteGuide, getGuide, updateGuide } from './service';

export function createGuidesModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, guideEndpoints.listGuides, ({ query }) => selectPublishedGuides(pool, query));
      registerEndpoint(api, guideEndpoints.getGuide, ({ actor, params }) =>
        getGuide(pool, actor, params.guideId, clock.now()),
      );
      registerEndpoint(api, guideEndpoints.listGuideEntries, async ({ query }) => ({
        items: await selectSectionEntries(pool, query, clock.now()),
      }));
      registerEndpoint(api, guideEndpoints.listManagedGuides, ({ query }) => selectAllGuides(pool, query));
      registerEndpoint(api, guideEndpoints.createGuide, ({ actor, body }) => createGuide(context, actor, body));
      registerEndpoint(api, guideEndpoints.updateGuide, ({ actor, params, body }) =>
        updateGuide(context, actor, params.guideId, body),
      );
      registerEndpoint(api, guideEndpoints.deleteGuide, ({ actor, params }) =>
        deleteGuide(context, actor.id, params.guideId),
      );
    },
  };
}
