import type { City } from '@tandian/contracts';
import sql, { bulk } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows } from '../../infrastructure/database';

export type CityRow = Omit<City, 'countryName' | 'countryNameZh'> & { population: number };

export function selectCities(database: Database): Promise<CityRow[]> {
  return queryRows(database, sql`SELECT * FROM cities ORDER BY population DESC, id`);
}

export function selectCity(database: Database, cityId: number): Promise<CityRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM cities WHERE id = ${cityId}`);
}

/** Skips ids that exist, and returns the count of inserted rows. */
export function insertCities(database: Database, cities: CityRow[]): Promise<number> {
  const rows = cities.map((city) => [
    city.id,
    city.name,
    city.nameZh,
    city.pinyin,
    city.countryCode,
    city.lat,
    city.lng,
    city.currency,
    city.timeZone,
    city.population,
  ]);
  return executeStatement(
    database,
    sql`
    INSERT INTO cities (id, name, name_zh, pinyin, country_code, lat, lng, currency, time_zone, population)
    VALUES ${bulk(rows)} ON CONFLICT (id) DO NOTHING`,
  );
}
