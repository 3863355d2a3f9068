import { videoEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectOwnVideos } from './queries';
import { createVideo, deleteVideo, getVideo, listVideos, toVideoPage } from './service';

export function createVideosModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, videoEndpoints.listVideos, ({ actor, params, query }) =>
        listVideos(context, actor, params.merchantId, query),
      );
      registerEndpoint(api, videoEndpoints.listOwnVideos, async ({ actor, query }) =>
        toVideoPage(context, await selectOwnVideos(context.pool, actor.id, query)),
      );
      registerEndpoint(api, videoEndpoints.createVideo, ({ actor, params, body }) =>
        createVideo(context, actor.id, params.merchantId, body),
      );
      registerEndpoint(api, videoEndpoints.getVideo, ({ actor, params }) => getVideo(context, actor, params.videoId));
      registerEndpoint(api, videoEndpoints.deleteVideo, ({ actor, params }) =>
        deleteVideo(context, actor.id, params.videoId),
      );
    },
  };
}
