import { recommendationEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteDismissals, selectPersonalization, updatePersonalization } from './preferenceQueries';
import { dismissMerchant, getRecommendationFeed } from './service';
import { rebuildSimilarities } from './similarityQueries';

export function createRecommendationsModule(context: ServerContext): ServerModule {
  const { pool } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, recommendationEndpoints.listRecommendations, ({ actor, query }) =>
        getRecommendationFeed(context, actor?.id ?? null, query),
      );
      registerEndpoint(api, recommendationEndpoints.getPersonalization, ({ actor }) =>
        selectPersonalization(pool, actor.id),
      );
      registerEndpoint(api, recommendationEndpoints.setPersonalization, ({ actor, body }) =>
        updatePersonalization(pool, actor.id, body.isEnabled),
      );
      registerEndpoint(api, recommendationEndpoints.dismissMerchant, ({ actor, params }) =>
        dismissMerchant(pool, actor.id, params.merchantId),
      );
      registerEndpoint(api, recommendationEndpoints.clearDismissals, ({ actor }) => deleteDismissals(pool, actor.id));
    },
    hourlyTasks: { rebuildSimilarities: () => rebuildSimilarities(pool) },
  };
}
