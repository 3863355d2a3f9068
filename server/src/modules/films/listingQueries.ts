import type { FilmCinema, FilmCinemaQuery, NowShowingFilm } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import { type Database, queryRows } from '../../infrastructure/database';
import { buildSummaryColumns } from '../merchants/queries';

const MAX_FILM_COUNT = 100;
const MAX_CINEMA_COUNT = 20;

/** A FROM clause with one row for each film that a cinema of the city has on sale. */
function buildListings(cityId: number, now: Date): Sql {
  // OFFSET 0 has the films read for one cinema at a time, so that a scan in distance order can stop early.
  return sql`
    FROM merchants JOIN cities ON cities.id = city_id
    CROSS JOIN LATERAL (SELECT * FROM films WHERE merchant_id = merchants.id OFFSET 0) films
    JOIN LATERAL (
      SELECT min(price) AS min_price, min(starts_at) AS next_starts_at FROM showtimes
      WHERE film_id = films.id AND starts_at > ${now} AND NOT is_cancelled) upcoming ON min_price IS NOT NULL
    WHERE city_id = ${cityId} AND status = 'active' AND 'film' = ANY (services)`;
}

/** A film is described by its earliest entry that has a poster. The most widely shown film is first. */
export function selectNowShowingFilms(database: Database, cityId: number, now: Date): Promise<NowShowingFilm[]> {
  return queryRows(
    database,
    sql`
    SELECT * FROM films JOIN (
      SELECT (array_agg(films.id ORDER BY films.media_id IS NULL, films.sort_index))[1] AS id,
        count(DISTINCT merchants.id) AS cinema_count, min(min_price) AS min_price
      ${buildListings(cityId, now)} GROUP BY title_key) listed USING (id)
    ORDER BY cinema_count DESC, sort_index LIMIT ${MAX_FILM_COUNT}`,
  );
}

export function selectFilmCinemas(
  database: Database,
  filmId: string,
  { cityId, ...origin }: FilmCinemaQuery,
  now: Date,
): Promise<FilmCinema[]> {
  return queryRows(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, origin)}, films.id AS film_id, min_price, next_starts_at
    ${buildListings(cityId, now)} AND title_key = (SELECT title_key FROM films WHERE id = ${filmId})
    ORDER BY location <-> project_location(${origin.lat}, ${origin.lng}) LIMIT ${MAX_CINEMA_COUNT}`,
  );
}
