import { readFile } from 'node:fs/promises';
import type { City } from '@tandian/contracts';
import Papa from 'papaparse';
import { pinyin } from 'pinyin-pro';
import { requireFound } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { type CityRow, insertCities, selectCities, selectCity } from './queries';

// Hermes has no Intl.DisplayNames, so the server names the countries.
const englishRegionNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });
const chineseRegionNames = new Intl.DisplayNames('zh-CN', { type: 'region', style: 'short' });

interface CityRecord {
  geonames_id: number;
  name_en: string;
  name_zh: string;
  country_code: string;
  latitude: number;
  longitude: number;
  time_zone: string;
  currency: string;
  population: number;
}

export async function listCities(database: Database): Promise<City[]> {
  const cities = await selectCities(database);
  return cities.map((city) => ({
    ...city,
    countryName: englishRegionNames.of(city.countryCode) ?? city.countryCode,
    countryNameZh: chineseRegionNames.of(city.countryCode) ?? city.countryCode,
  }));
}

export async function getCity(database: Database, cityId: number): Promise<CityRow> {
  return requireFound(await selectCity(database, cityId), `cityId ${cityId}`);
}

export async function loadReferenceCities(database: Database, filePath: string): Promise<void> {
  const { data } = Papa.parse<CityRecord>(await readFile(filePath, 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  const cities = data.map((record) => ({
    id: record.geonames_id,
    name: record.name_en,
    nameZh: record.name_zh,
    pinyin: pinyin(record.name_zh, { toneType: 'none', v: true }),
    countryCode: record.country_code,
    lat: record.latitude,
    lng: record.longitude,
    currency: record.currency,
    timeZone: record.time_zone,
    population: record.population,
  }));
  await insertCities(database, cities);
}
