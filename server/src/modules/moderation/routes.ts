import { moderationEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectSuspensions } from '../accounts/suspensionQueries';
import { selectPendingReviews } from '../reviews/listQueries';
import { toReviewPage } from '../reviews/toReview';
import { selectPendingVideos } from '../videos/queries';
import { toVideoPage } from '../videos/service';
import { closeReport, createReport, listOpenReports } from './reportService';
import { revokeSuspension, suspendAuthor, takeDownContent } from './sanctionService';
import { moderateReview, moderateVideo } from './service';

export function createModerationModule(context: ServerContext): ServerModule {
  const { pool } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, moderationEndpoints.listPendingReviews, async ({ query }) =>
        toReviewPage(context, await selectPendingReviews(pool, query)),
      );
      registerEndpoint(api, moderationEndpoints.moderateReview, ({ actor, params, body }) =>
        moderateReview(context, actor.id, params.reviewId, body),
      );
      registerEndpoint(api, moderationEndpoints.listPendingVideos, async ({ query }) =>
        toVideoPage(context, await selectPendingVideos(pool, query)),
      );
      registerEndpoint(api, moderationEndpoints.moderateVideo, ({ actor, params, body }) =>
        moderateVideo(context, actor.id, params.videoId, body),
      );
      registerEndpoint(api, moderationEndpoints.createReport, ({ actor, body }) => createReport(context, actor, body));
      registerEndpoint(api, moderationEndpoints.listOpenReports, ({ actor, query }) =>
        listOpenReports(context, actor.id, query),
      );
      registerEndpoint(api, moderationEndpoints.closeReport, ({ actor, params }) =>
        closeReport(context, actor.id, params.reportId),
      );
      registerEndpoint(api, moderationEndpoints.takeDownContent, ({ actor, body }) =>
        takeDownContent(context, actor.id, body),
      );
      registerEndpoint(api, moderationEndpoints.suspendAuthor, ({ actor, body }) =>
        suspendAuthor(context, actor.id, body),
      );
      registerEndpoint(api, moderationEndpoints.listSuspensions, ({ query }) => selectSuspensions(pool, query));
      registerEndpoint(api, moderationEndpoints.revokeSuspension, ({ actor, params }) =>
        revokeSuspension(context, actor.id, params.suspensionId),
      );
    },
  };
}
