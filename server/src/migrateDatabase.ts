import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from './infrastructure/jobs';
import { loadReferenceCities } from './modules/cities/service';

// These directories are beside src/ in the checkout, and beside bin/ in the build.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CITIES_FILE = fileURLToPath(new URL('../data/cities.csv', import.meta.url));

export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    // Instances that start together migrate one after the other.
    await client.query("SELECT pg_advisory_lock(hashtext('tandian migrations'))");
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await loadReferenceCities(client, CITIES_FILE);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
