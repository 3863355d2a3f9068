import { createUser } from './accounts';
import { guest, readBody } from './http';
import { createClaimedMerchant } from './merchants';
import { createOrder, fetchVouchers, payOrder } from './orders';

export const FILM_INPUT = { title: 'Night Ferry', genre: '', synopsis: '', durationMinutes: 120, mediaId: null };
export const HALL_INPUT = { name: 'Hall 1', layout: ['SS.SS', 'SS.SS'] };

/** Returns `merchant` with a new two-hour `film` and a new `hall`. */
export async function addFilmAndHall(merchant, { title = FILM_INPUT.title, layout = HALL_INPUT.layout } = {}) {
  const { id, owner } = merchant;
  const film = await readBody(owner.post(`/merchants/${id}/films`, { ...FILM_INPUT, title }));
  return { ...merchant, film, hall: await readBody(owner.post(`/merchants/${id}/halls`, { ...HALL_INPUT, layout })) };
}

export async function createCinema(options = {}) {
  const merchant = await createClaimedMerchant({ services: ['film'], nameEn: 'Galaxy', categoryIds: ['film'] });
  return addFilmAndHall(merchant, options);
}

/** The default start is 19:30 on the test clock's first day. */
export function postShowtime({ id, owner, film, hall }, startsAt = '2027-03-01T19:30:00+08:00') {
  return owner.post(`/merchants/${id}/showtimes`, { filmId: film.id, hallId: hall.id, startsAt, price: 5000 });
}

export async function createCinemaShowtime(options = {}) {
  const cinema = await createCinema(options);
  return { ...(await readBody(postShowtime(cinema))), cinema };
}

/** An unpaid order of a new user. */
export async function reserveSeats(showtime, seats) {
  const user = await createUser();
  return { user, order: await createOrder(user, { type: 'film', showtimeId: showtime.id, seats }) };
}

export async function buySeats(showtime, seats) {
  const { user, order } = await reserveSeats(showtime, seats);
  return { user, order: await payOrder(user, order), tickets: await fetchVouchers(user) };
}

export function fetchSeatMap(showtime) {
  return readBody(guest.get(`/showtimes/${showtime.id}`));
}
