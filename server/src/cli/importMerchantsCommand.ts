import { Command } from 'commander';
import { importMerchants } from '../modules/merchants/import/importMerchants';
import { runWithDatabase } from './runWithDatabase';

export const importMerchantsCommand = new Command('import-merchants')
  .description('create or update merchants from a CSV file')
  .argument('<file>')
  .action(async (filePath: string) => {
    const report = await runWithDatabase((pool) => importMerchants(pool, filePath));
    report.skippedExternalIds.forEach((externalId) => console.log(`Skipped ${externalId}: claimed or closed`));
    console.log(`${report.rowCount} rows: ${report.createdCount} created, ${report.updatedCount} updated`);
  });
