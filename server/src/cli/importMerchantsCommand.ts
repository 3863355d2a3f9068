import { Presets, SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { COORDINATE_SYSTEMS } from '../modules/merchants/import/createRowParser';
import { formatImportIssue } from '../modules/merchants/import/importIssues';
import { importMerchants, type ImportOptions, type ImportReport } from '../modules/merchants/import/importMerchants';
import { runWithDatabase } from './runWithDatabase';

function printReport({ rowCount, createdCount, updatedCount, skippedExternalIds, warnings }: ImportReport): void {
  warnings.forEach((warning) => console.log(formatImportIssue(warning)));
  skippedExternalIds.forEach((externalId) => console.log(`Skipped ${externalId}: claimed or closed`));
  const skippedCount = skippedExternalIds.length;
  const unchangedCount = rowCount - createdCount - updatedCount - skippedCount;
  console.log(
    `${rowCount} rows: ${createdCount} created, ${updatedCount} updated, ` +
      `${unchangedCount} unchanged, ${skippedCount} skipped`,
  );
}

export const importMerchantsCommand = new Command('import-merchants')
  .description('create or update merchants from a CSV file')
  .argument('<file>')
  .option('--dry-run', 'report what would change, and change nothing')
  .option('--encoding <label>', 'encoding of the file, such as gbk or utf-16le', 'utf-8')
  .addOption(
    new Option('--coordinates <system>', 'gcj02 for positions from Amap or Tencent Maps')
      .choices(COORDINATE_SYSTEMS)
      .default('wgs84'),
  )
  .action(async (filePath: string, options: ImportOptions) => {
    // The bar draws on stderr, and only in a terminal.
    const progressBar = new SingleBar(
      { format: '{bar} {percentage}% | {duration_formatted}', clearOnComplete: true },
      Presets.shades_classic,
    );
    progressBar.start(1, 0);
    const report = await runWithDatabase((pool) =>
      importMerchants(pool, filePath, { ...options, onProgress: (fraction) => progressBar.update(fraction) }),
    ).finally(() => progressBar.stop());
    printReport(report);
    if (options.dryRun) {
      console.log('Dry run: nothing was changed');
    }
  });
