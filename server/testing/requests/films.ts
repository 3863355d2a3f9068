import { addFilmAndHall, FILM_INPUT, HALL_INPUT, postShowtime } from '../films';
import { readBody } from '../http';
import { CITY_IDS } from '../merchants';
import { createOrder, payOrder } from '../orders';
import { queryDatabase } from '../testServer';
import { defineRequest, POSITION, TODAY } from './fixture';
import { buildOrderRequest, cancelUnpaidOrders } from './orders';

/** Archives the merchant's films and halls, deletes its unsold showtimes, and adds one film and one hall. */
async function resetCinema({ merchant }) {
  await queryDatabase(
    `WITH archived_films AS (UPDATE films SET is_archived = true WHERE merchant_id = $1 AND NOT is_archived),
      archived_halls AS (UPDATE halls SET is_archived = true WHERE merchant_id = $1 AND NOT is_archived)
    DELETE FROM showtimes WHERE merchant_id = $1 AND id NOT IN (SELECT showtime_id FROM showtime_seats)`,
    [merchant.id],
  );
  return addFilmAndHall(merchant);
}

async function scheduleShowtime(fixture) {
  const cinema = await resetCinema(fixture);
  return { showtimeId: (await readBody(postShowtime(cinema))).id, filmId: cinema.film.id };
}

async function buildSetupRequest(fixture, body?) {
  const { film, hall } = await resetCinema(fixture);
  return { params: { filmId: film.id, hallId: hall.id }, body };
}

async function buildSeatSelection(fixture) {
  return { type: 'film', showtimeId: (await scheduleShowtime(fixture)).showtimeId, seats: ['A1', 'A2'] };
}

export const filmRequests = {
  listNowShowingFilms: defineRequest({ query: { cityId: CITY_IDS.shanghai } }, scheduleShowtime),
  getFilmCinemas: async (fixture) => ({
    params: await scheduleShowtime(fixture),
    query: { cityId: CITY_IDS.shanghai, ...POSITION },
  }),
  getCinemaSchedule: defineRequest({}, scheduleShowtime),
  getSeatMap: async (fixture) => ({ params: await scheduleShowtime(fixture) }),
  getCinemaSetup: defineRequest({}, resetCinema),
  createFilm: defineRequest({ body: FILM_INPUT }, resetCinema),
  updateFilm: (fixture) => buildSetupRequest(fixture, FILM_INPUT),
  archiveFilm: buildSetupRequest,
  createHall: defineRequest({ body: HALL_INPUT }, resetCinema),
  updateHall: (fixture) => buildSetupRequest(fixture, HALL_INPUT),
  archiveHall: buildSetupRequest,
  listManagedShowtimes: defineRequest({ query: { date: TODAY } }, scheduleShowtime),
  async createShowtime(fixture) {
    const { film, hall } = await resetCinema(fixture);
    return { body: { filmId: film.id, hallId: hall.id, startsAt: `${TODAY}T19:30:00+08:00`, price: 5000 } };
  },
  copyShowtimes: defineRequest({ body: { sourceDate: TODAY, targetDate: '2027-03-02' } }, scheduleShowtime),
  async cancelShowtime(fixture) {
    const { user } = fixture;
    const selection = await buildSeatSelection(fixture);
    await cancelUnpaidOrders(user);
    await payOrder(user, await createOrder(user, selection));
    return { params: { showtimeId: selection.showtimeId } };
  },
  'createOrder:film': async (fixture) => buildOrderRequest(fixture, await buildSeatSelection(fixture)),
};
