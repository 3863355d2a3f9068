import { idSchema, reviewEndpoints } from '@tandian/contracts';
import { z } from 'zod';
import type { ServerContext } from '../../infrastructure/context';
import { runInTransaction } from '../../infrastructure/database';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { saveReply, setHelpfulVote } from './feedbackService';
import { selectOwnReviews, selectPublishedReviews } from './listQueries';
import { listReviewPhotos } from './overviewService';
import { recomputeMerchantRating } from './ratingQueries';
import { createReview, deleteReview, getOwnReview, updateReview } from './service';
import { toReviewPage } from './toReview';

const ratingJobSchema = z.object({ merchantId: idSchema });

export function createReviewsModule(context: ServerContext): ServerModule {
  const { pool } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, reviewEndpoints.listReviews, async ({ actor, params, query }) =>
        toReviewPage(context, await selectPublishedReviews(pool, params.merchantId, actor?.id ?? null, query)),
      );
      registerEndpoint(api, reviewEndpoints.listReviewPhotos, ({ actor, params, query }) =>
        listReviewPhotos(context, params.merchantId, actor?.id ?? null, query),
      );
      registerEndpoint(api, reviewEndpoints.listOwnReviews, async ({ actor, query }) =>
        toReviewPage(context, await selectOwnReviews(pool, actor.id, query)),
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
      registerEndpoint(api, reviewEndpoints.setHelpfulVote, ({ actor, params, body }) =>
        setHelpfulVote(context, actor.id, params.reviewId, body.isHelpful),
      );
      registerEndpoint(api, reviewEndpoints.saveReviewReply, ({ actor, params, body }) =>
        saveReply(context, params.merchantId, { reviewId: params.reviewId, userId: actor.id, text: body.text }),
      );
    },
    jobs: {
      recomputeMerchantRating: (payload) =>
        runInTransaction(pool, (client) => recomputeMerchantRating(client, ratingJobSchema.parse(payload).merchantId)),
    },
  };
}
