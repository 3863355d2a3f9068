import { readFile } from 'node:fs/promises';
import { categoryIdSchema, cityIdSchema, createTextSchema, latitudeSchema, longitudeSchema } from '@tandian/contracts';
import Papa from 'papaparse';
import type { Pool } from 'pg';
import { z } from 'zod';
import { runInTransaction } from '../../../infrastructure/database';
import type { MerchantProfile } from '../merchantProfile';
import { selectProtectedExternalIds, upsertImportedMerchants } from '../profileQueries';
import { parseOsmHours } from './parseOsmHours';

const BATCH_SIZE = 1000;

const optionalCell = createTextSchema(0, 300)
  .optional()
  .transform((text) => text || null);
const listCell = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(';')
      .map((item) => item.trim())
      .filter(Boolean),
  );
const numberCell = z.string().trim().min(1).transform(Number);

const recordSchema = z.object({
  external_id: createTextSchema(1, 100),
  name: createTextSchema(1, 200),
  name_en: optionalCell,
  city_id: numberCell.pipe(cityIdSchema),
  categories: listCell.pipe(z.array(categoryIdSchema).min(1)),
  tags: listCell,
  address: optionalCell,
  district: optionalCell,
  latitude: numberCell.pipe(latitudeSchema),
  longitude: numberCell.pipe(longitudeSchema),
  phone: optionalCell,
  opening_hours: optionalCell,
});

export interface ImportReport {
  rowCount: number;
  createdCount: number;
  updatedCount: number;
  /** Merchants that are claimed or closed. */
  skippedExternalIds: string[];
}

function parseRecord(cells: unknown, rowNumber: number): MerchantProfile {
  const { data: record, error } = recordSchema.safeParse(cells);
  if (error) {
    throw new Error(
      error.issues.map((issue) => `Row ${rowNumber}, column ${String(issue.path[0])}: ${issue.message}`).join('\n'),
    );
  }
  return {
    externalId: record.external_id,
    name: record.name,
    nameEn: record.name_en,
    cityId: record.city_id,
    categoryIds: record.categories,
    tags: record.tags,
    address: record.address,
    district: record.district,
    lat: record.latitude,
    lng: record.longitude,
    phone: record.phone,
    hours: record.opening_hours ? parseOsmHours(record.opening_hours) : null,
    listedSpend: null,
    photoMediaIds: [],
    dishes: [],
  };
}

export async function importMerchants(pool: Pool, filePath: string): Promise<ImportReport> {
  const { data } = Papa.parse(await readFile(filePath, 'utf8'), { header: true, skipEmptyLines: true });
  const profiles = data.map((cells, index) => parseRecord(cells, index + 2));
  const report: ImportReport = { rowCount: profiles.length, createdCount: 0, updatedCount: 0, skippedExternalIds: [] };
  await runInTransaction(pool, async (client) => {
    for (let offset = 0; offset < profiles.length; offset += BATCH_SIZE) {
      const batch = profiles.slice(offset, offset + BATCH_SIZE);
      const changes = await upsertImportedMerchants(client, batch);
      report.createdCount += changes.filter((change) => change.isCreated).length;
      report.updatedCount += changes.filter((change) => !change.isCreated).length;
      report.skippedExternalIds.push(
        ...(await selectProtectedExternalIds(
          client,
          batch.map((profile) => profile.externalId),
        )),
      );
    }
  });
  return report;
}
