import { filmEndpoints, idSchema } from '@tandian/contracts';
import { z } from 'zod';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { getMerchant } from '../merchants/service';
import type { OrderContext } from '../orders/orderTypeHandler';
import { cancelShowtime, refundShowtimeOrders } from './cancellationService';
import { selectFilmCinemas } from './listingQueries';
import { getCinemaSchedule, getFilm, getSeatMap } from './listingService';
import { createNowShowingReader } from './nowShowingCache';
import { copyShowtimes, createShowtime } from './schedulingService';
import { markFilmArchived, markHallArchived } from './setupQueries';
import { getCinemaSetup, saveFilm, saveHall } from './setupService';
import { selectShowtimesOnDate } from './showtimeQueries';

const refundJobSchema = z.object({ showtimeId: idSchema });

export function createFilmsModule(context: OrderContext): ServerModule {
  const { pool, clock } = context;
  const readNowShowingFilms = createNowShowingReader(context);
  return {
    registerRoutes(api) {
      registerEndpoint(api, filmEndpoints.listNowShowingFilms, async ({ query }) => ({
        items: await readNowShowingFilms(query.cityId),
      }));
      registerEndpoint(api, filmEndpoints.getFilmCinemas, async ({ params, query }) => ({
        film: await getFilm(pool, params.filmId),
        cinemas: await selectFilmCinemas(pool, params.filmId, query, clock.now()),
      }));
      registerEndpoint(api, filmEndpoints.getCinemaSchedule, ({ params, query }) =>
        getCinemaSchedule(context, params.merchantId, query),
      );
      registerEndpoint(api, filmEndpoints.getSeatMap, ({ params }) => getSeatMap(pool, params.showtimeId, clock.now()));

      registerEndpoint(api, filmEndpoints.getCinemaSetup, ({ params }) => getCinemaSetup(pool, params.merchantId));
      registerEndpoint(api, filmEndpoints.createFilm, ({ actor, params, body }) =>
        saveFilm(context, actor.id, params, body),
      );
      registerEndpoint(api, filmEndpoints.updateFilm, ({ actor, params, body }) =>
        saveFilm(context, actor.id, params, body),
      );
      registerEndpoint(api, filmEndpoints.archiveFilm, ({ params }) =>
        markFilmArchived(pool, params.merchantId, params.filmId),
      );
      registerEndpoint(api, filmEndpoints.createHall, ({ params, body }) => saveHall(context, params, body));
      registerEndpoint(api, filmEndpoints.updateHall, ({ params, body }) => saveHall(context, params, body));
      registerEndpoint(api, filmEndpoints.archiveHall, ({ params }) =>
        markHallArchived(pool, params.merchantId, params.hallId),
      );

      registerEndpoint(api, filmEndpoints.listManagedShowtimes, async ({ params, query }) => ({
        items: await selectShowtimesOnDate(pool, await getMerchant(pool, params.merchantId), query.date),
      }));
      registerEndpoint(api, filmEndpoints.createShowtime, ({ params, body }) =>
        createShowtime(context, params.merchantId, body),
      );
      registerEndpoint(api, filmEndpoints.copyShowtimes, ({ params, body }) =>
        copyShowtimes(context, params.merchantId, body),
      );
      registerEndpoint(api, filmEndpoints.cancelShowtime, ({ params }) =>
        cancelShowtime(context, params.merchantId, params.showtimeId),
      );
    },
    jobs: {
      refundShowtimeOrders: (payload) => refundShowtimeOrders(context, refundJobSchema.parse(payload).showtimeId),
    },
  };
}
