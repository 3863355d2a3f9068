import { reviewEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectPublishedReviews } from './queries';
import { createReview, deleteReview, getOwnReview, updateReview } from './service';

export function createReviewsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, reviewEndpoints.listReviews, ({ params, query }) =>
        selectPublishedReviews(context.pool, params.merchantId, query),
      );
      registerEndpoint(api, reviewEndpoints.createReview, ({ actor, params, body }) =>
        createReview(context, actor, params.merchantId, body),
      );
      registerEndpoint(api, reviewEndpoints.getOwnReview, ({ actor, params }) =>
        getOwnReview(context, actor.id, params.reviewId),
      );
      registerEndpoint(api, reviewEndpoints.updateReview, ({ actor, params, body }) =>
        updateReview(context, actor.id, params.reviewId, body),
      );
      registerEndpoint(api, reviewEndpoints.deleteReview, ({ actor, params }) =>
        deleteReview(context, actor.id, params.reviewId),
      );
    },
  };
}
