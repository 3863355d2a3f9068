import type { Pool } from 'pg';
import { type Database, runInTransaction } from '../../../infrastructure/database';
import { selectCities } from '../../cities/queries';
import type { MerchantProfile } from '../merchantProfile';
import { selectProtectedExternalIds, upsertImportedMerchants } from '../profileQueries';
import { readChainEnglishNames } from './chainNames';
import { type CoordinateSystem, createRowParser } from './createRowParser';
import { createImportError, type ImportIssue } from './importIssues';
import { type CsvHeader, readCsvHeader, readCsvRows } from './readCsvRows';
import { IMPORT_COLUMNS, REQUIRED_COLUMNS } from './recordSchema';
import { restoreOmittedFields } from './restoreOmittedFields';

const BATCH_SIZE = 500;
const MIN_CHANGES_FOR_VACUUM = 5000;

export interface ImportOptions {
  /** Runs the whole import, then rolls it back. */
  dryRun?: boolean;
  /** A WHATWG encoding label. */
  encoding?: string;
  coordinates?: CoordinateSystem;
  /** Receives the fraction of the file that has been read. */
  onProgress?: (fraction: number) => void;
}

export interface ImportReport {
  rowCount: number;
  createdCount: number;
  updatedCount: number;
  /** Merchants that are claimed or closed. */
  skippedExternalIds: string[];
  warnings: ImportIssue[];
}

function listHeaderWarnings({ rowNumber, columns }: CsvHeader): ImportIssue[] {
  return columns
    .filter((column) => column && !IMPORT_COLUMNS.includes(column))
    .map((column) => ({ rowNumber, column, message: 'unknown column; ignored' }));
}

async function writeBatch(database: Database, profiles: MerchantProfile[], report: ImportReport): Promise<void> {
  const changes = await upsertImportedMerchants(database, profiles);
  const createdCount = changes.filter((change) => change.isCreated).length;
  const externalIds = profiles.map((profile) => profile.externalId);
  report.createdCount += createdCount;
  report.updatedCount += changes.length - createdCount;
  report.skippedExternalIds.push(...(await selectProtectedExternalIds(database, externalIds)));
}

/** Throws, and changes nothing, when any row is invalid. */
export async function importMerchants(
  pool: Pool,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { dryRun = false, encoding = 'utf-8', coordinates = 'wgs84', onProgress } = options;
  const file = { path: filePath, encoding };
  const header = await readCsvHeader(file, REQUIRED_COLUMNS);
  const chainEnglishNames = await readChainEnglishNames(file, header);
  const parseRow = createRowParser(header.columns, await selectCities(pool), coordinates, chainEnglishNames);
  const report: ImportReport = {
    rowCount: 0,
    createdCount: 0,
    updatedCount: 0,
    skippedExternalIds: [],
    warnings: listHeaderWarnings(header),
  };

  await runInTransaction(pool, async (client) => {
    await client.query('SAVEPOINT before_import');
    const errors: ImportIssue[] = [];
    let batch: MerchantProfile[] = [];
    for await (const row of readCsvRows(file, header, onProgress)) {
      const { profile, issues } = parseRow(row);
      report.rowCount += 1;
      (profile ? report.warnings : errors).push(...issues);
      // After the first error, the remaining rows are only validated.
      if (profile && errors.length === 0) {
        batch.push(profile);
      }
      if (batch.length === BATCH_SIZE) {
        await writeBatch(client, await restoreOmittedFields(client, batch, header.columns), report);
        batch = [];
      }
    }
    if (errors.length > 0) {
      throw createImportError(errors);
    }
    await writeBatch(client, await restoreOmittedFields(client, batch, header.columns), report);
    if (dryRun) {
      await client.query('ROLLBACK TO SAVEPOINT before_import');
    }
  });
  // Search plans depend on current statistics and on the visibility map, and autovacuum can lag far behind.
  if (!dryRun && report.createdCount + report.updatedCount >= MIN_CHANGES_FOR_VACUUM) {
    await pool.query('VACUUM ANALYZE merchants');
  }
  return report;
}
