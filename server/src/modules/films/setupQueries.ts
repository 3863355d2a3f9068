import type { Film, Hall } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';

export function selectMerchantFilms(database: Database, merchantId: string): Promise<Film[]> {
  return queryRows(
    database,
    sql`SELECT * FROM films WHERE merchant_id = ${merchantId} AND NOT is_archived ORDER BY sort_index DESC`,
  );
}

export function selectFilmsByIds(database: Database, filmIds: string[]): Promise<Film[]> {
  return queryRows(database, sql`SELECT * FROM films WHERE id = ANY (${filmIds}) ORDER BY sort_index DESC`);
}

export async function upsertFilm(database: Database, merchantId: string, film: Film): Promise<void> {
  const { id, title, genre, synopsis, durationMinutes, mediaId } = film;
  await executeStatement(
    database,
    sql`
    INSERT INTO films (id, merchant_id, title, genre, synopsis, duration_minutes, media_id)
    VALUES (${id}, ${merchantId}, ${title}, ${genre}, ${synopsis}, ${durationMinutes}, ${mediaId})
    ON CONFLICT (id) DO UPDATE SET title = excluded.title, genre = excluded.genre, synopsis = excluded.synopsis,
      duration_minutes = excluded.duration_minutes, media_id = excluded.media_id`,
  );
}

export async function markFilmArchived(database: Database, merchantId: string, filmId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE films SET is_archived = true WHERE id = ${filmId} AND merchant_id = ${merchantId}`,
  );
}

export function selectHalls(database: Database, merchantId: string): Promise<Hall[]> {
  return queryRows(
    database,
    sql`SELECT * FROM halls WHERE merchant_id = ${merchantId} AND NOT is_archived ORDER BY name, id`,
  );
}

export async function upsertHall(database: Database, merchantId: string, { id, name, layout }: Hall): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO halls (id, merchant_id, name, layout) VALUES (${id}, ${merchantId}, ${name}, ${layout})
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, layout = excluded.layout`,
  );
}

export async function markHallArchived(database: Database, merchantId: string, hallId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE halls SET is_archived = true WHERE id = ${hallId} AND merchant_id = ${merchantId}`,
  );
}
