import { hotelEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectRoomTypes } from './roomQueries';
import { getRoomOffers, listArrivals, listRoomNights, overrideRoomNights, saveRoomType } from './service';

export function createHotelsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, hotelEndpoints.getRoomOffers, ({ params, query }) =>
        getRoomOffers(context, params.merchantId, query),
      );
      registerEndpoint(api, hotelEndpoints.listRoomTypes, async ({ params }) => ({
        items: await selectRoomTypes(context.pool, params.merchantId),
      }));
      registerEndpoint(api, hotelEndpoints.createRoomType, ({ actor, params, body }) =>
        saveRoomType(context, actor.id, params, body),
      );
      registerEndpoint(api, hotelEndpoints.updateRoomType, ({ actor, params, body }) =>
        saveRoomType(context, actor.id, params, body),
      );
      registerEndpoint(api, hotelEndpoints.listRoomNights, async ({ params, query }) => ({
        items: await listRoomNights(context, params, query),
      }));
      registerEndpoint(api, hotelEndpoints.overrideRoomNights, ({ params, body }) =>
        overrideRoomNights(context, params, body),
      );
      registerEndpoint(api, hotelEndpoints.listArrivals, ({ params, query }) =>
        listArrivals(context, params.merchantId, query),
      );
    },
  };
}
