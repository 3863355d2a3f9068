import { moderationEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectPendingReviews } from '../reviews/queries';
import { moderateReview } from './service';

export function createModerationModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, moderationEndpoints.listPendingReviews, ({ query }) =>
        selectPendingReviews(context.pool, query),
      );
      registerEndpoint(api, moderationEndpoints.moderateReview, ({ actor, params, body }) =>
        moderateReview(context, actor.id, params.reviewId, body),
      );
    },
  };
}
