import { CITY_RADIUS_METERS, type Coordinates, getDistanceMeters, type OpeningHours } from '@tandian/contracts';
import gcoord from 'gcoord';
import type { CityRow } from '../../cities/queries';
import type { MerchantProfile } from '../merchantProfile';
import { toChainName } from './chainNames';
import type { ImportIssue } from './importIssues';
import { parseOsmHours } from './parseOsmHours';
import { type CsvRow, getCellText } from './readCsvRows';
import { IMPORT_COLUMNS, type ImportRecord, recordSchema, REQUIRED_COLUMNS } from './recordSchema';

export const COORDINATE_SYSTEMS = ['wgs84', 'gcj02'] as const;
export type CoordinateSystem = (typeof COORDINATE_SYSTEMS)[number];

/** With a profile, the issues are warnings. Without one, they are errors. */
interface ParsedRow {
  profile?: MerchantProfile;
  issues: ImportIssue[];
}

function isInsideCity(position: Coordinates, city: CityRow): boolean {
  return (
    Math.abs(position.lat) <= 90 &&
    Math.abs(position.lng) <= 180 &&
    getDistanceMeters(position, city) <= CITY_RADIUS_METERS
  );
}

function findPositionError({ latitude, longitude }: ImportRecord, city: CityRow): string | undefined {
  if (isInsideCity({ lat: latitude, lng: longitude }, city)) {
    return undefined;
  }
  return isInsideCity({ lat: longitude, lng: latitude }, city)
    ? `latitude ${latitude} and longitude ${longitude} are swapped`
    : `${latitude}, ${longitude} is more than ${CITY_RADIUS_METERS / 1000} km from the centre of ${city.name}`;
}

/** GCJ-02 applies to mainland China only, and gcoord would also shift points in neighbouring countries. */
function toWgs84({ latitude, longitude }: ImportRecord, city: CityRow, system: CoordinateSystem): Coordinates {
  if (system === 'wgs84' || city.countryCode !== 'CN') {
    return { lat: latitude, lng: longitude };
  }
  const [lng, lat] = gcoord.transform([longitude, latitude], gcoord.GCJ02, gcoord.WGS84);
  return { lat, lng };
}

function findStructureError({ cells, syntaxError }: CsvRow, columns: string[]): string | undefined {
  const hasExtraCells = cells.slice(columns.length).some((cell) => cell.trim() !== '');
  return hasExtraCells
    ? `expected ${columns.length} cells, received ${cells.length}; quote values that contain the delimiter`
    : syntaxError;
}

function toProfile(record: ImportRecord, position: Coordinates, hours: OpeningHours | null): MerchantProfile {
  return {
    externalId: record.external_id,
    name: record.name,
    nameEn: record.name_en || null,
    cityId: record.city_id,
    categoryIds: record.categories,
    tags: record.tags,
    address: record.address || null,
    district: record.district || null,
    ...position,
    phone: record.phone || null,
    hours,
    listedSpend: null,
    photoMediaIds: [],
    dishes: [],
  };
}

/** The parser remembers the external ids that it has seen, so it serves one file. */
export function createRowParser(
  columns: string[],
  cities: CityRow[],
  coordinateSystem: CoordinateSystem,
  chainEnglishNames: Map<string, string>,
) {
  const rowNumbersByExternalId = new Map<string, number>();
  // Parsing hours is slow, and a file repeats few distinct values.
  const hoursCache = new Map<string, OpeningHours | null>([['', null]]);

  function parseHours(text: string): OpeningHours | null {
    if (!hoursCache.has(text)) {
      hoursCache.set(text, parseOsmHours(text));
    }
    return hoursCache.get(text) ?? null;
  }

  return function parseRow(row: CsvRow): ParsedRow {
    const { rowNumber } = row;
    const getCell = (column: string) => getCellText(row, columns, column);
    const toIssue = (column: string | undefined, message: string): ImportIssue => ({ rowNumber, column, message });

    const structureError = findStructureError(row, columns);
    if (structureError) {
      return { issues: [toIssue(undefined, structureError)] };
    }
    const emptyColumns = REQUIRED_COLUMNS.filter((column) => getCell(column) === '');
    if (emptyColumns.length > 0) {
      return { issues: emptyColumns.map((column) => toIssue(column, 'a value is required')) };
    }
    const { data: record, error } = recordSchema.safeParse(
      Object.fromEntries(IMPORT_COLUMNS.map((column) => [column, getCell(column)])),
    );
    if (error) {
      return { issues: error.issues.map(({ path, message }) => toIssue(String(path[0]), message)) };
    }
    const firstRowNumber = rowNumbersByExternalId.get(record.external_id);
    if (firstRowNumber) {
      return { issues: [toIssue('external_id', `${record.external_id} is also in row ${firstRowNumber}`)] };
    }
    rowNumbersByExternalId.set(record.external_id, rowNumber);
    const city = cities.find(({ id }) => id === record.city_id);
    if (!city) {
      return { issues: [toIssue('city_id', `${record.city_id} is not the id of a listed city`)] };
    }
    const positionError = findPositionError(record, city);
    if (positionError) {
      return { issues: [toIssue('latitude', positionError)] };
    }

    const hours = parseHours(record.opening_hours);
    const warnings: ImportIssue[] = [];
    if (record.opening_hours && !hours) {
      warnings.push(toIssue('opening_hours', `"${record.opening_hours}" is not a weekly schedule; stored as unknown`));
    }
    const chainEnglishName = chainEnglishNames.get(toChainName(record.name));
    if (!record.name_en && chainEnglishName) {
      record.name_en = chainEnglishName;
      warnings.push(toIssue('name_en', `empty; stored as "${chainEnglishName}", as in most rows with this name`));
    }
    return { profile: toProfile(record, toWgs84(record, city, coordinateSystem), hours), issues: warnings };
  };
}
