import { bookingEndpoints } from '@tandian/contracts';
import { requireFound } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectBookableHospitals } from './hospitalQueries';
import { selectPendingBookings, selectUserBookings } from './queries';
import {
  cancelOwnBooking,
  createBooking,
  decideBooking,
  expirePendingBookings,
  getOwnBooking,
  listBookingsOnDate,
  sendBookingReminders,
} from './service';
import { updateResource, upsertBookingSettings } from './setupQueries';
import { createResource, getBookingOptions, getBookingSetup } from './setupService';
import { listSlots } from './slotService';

export function createBookingsModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, bookingEndpoints.listBookableHospitals, ({ query }) =>
        selectBookableHospitals(pool, query, clock.now()),
      );
      registerEndpoint(api, bookingEndpoints.getBookingOptions, ({ params }) =>
        getBookingOptions(pool, params.merchantId),
      );
      registerEndpoint(api, bookingEndpoints.listBookingSlots, ({ params, query }) =>
        listSlots(pool, params.merchantId, query, clock.now()),
      );
      registerEndpoint(api, bookingEndpoints.createBooking, ({ actor, params, body }) =>
        createBooking(context, actor.id, params.merchantId, body),
      );
      registerEndpoint(api, bookingEndpoints.listOwnBookings, ({ actor, query }) =>
        selectUserBookings(pool, actor.id, query, clock.now()),
      );
      registerEndpoint(api, bookingEndpoints.getOwnBooking, ({ actor, params }) =>
        getOwnBooking(pool, actor.id, params.bookingId, clock.now()),
      );
      registerEndpoint(api, bookingEndpoints.cancelOwnBooking, ({ actor, params }) =>
        cancelOwnBooking(context, actor.id, params.bookingId),
      );
      registerEndpoint(api, bookingEndpoints.listPendingBookings, ({ params, query }) =>
        selectPendingBookings(pool, params.merchantId, query, clock.now()),
      );
      registerEndpoint(api, bookingEndpoints.listBookingsOnDate, ({ params, query }) =>
        listBookingsOnDate(context, params.merchantId, query),
      );
      registerEndpoint(api, bookingEndpoints.decideBooking, ({ params, body }) =>
        decideBooking(context, params.merchantId, params.bookingId, body),
      );
      registerEndpoint(api, bookingEndpoints.getBookingSetup, ({ params }) => getBookingSetup(pool, params.merchantId));
      registerEndpoint(api, bookingEndpoints.updateBookingSettings, ({ params, body }) =>
        upsertBookingSettings(pool, params.merchantId, body),
      );
      registerEndpoint(api, bookingEndpoints.createBookingResource, ({ params, body }) =>
        createResource(context, params.merchantId, body),
      );
      registerEndpoint(
        api,
        bookingEndpoints.updateBookingResource,
        async ({ params: { merchantId, resourceId }, body }) =>
          requireFound(await updateResource(pool, merchantId, resourceId, body), `resourceId ${resourceId}`),
      );
    },
    minuteTasks: {
      expirePendingBookings: () => expirePendingBookings(context),
      sendBookingReminders: () => sendBookingReminders(context),
    },
  };
}
