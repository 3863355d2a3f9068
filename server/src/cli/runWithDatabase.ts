import type { Pool } from 'pg';
import { databaseSettingsSchema, parseSettings } from '../infrastructure/config';
import { connectDatabase } from '../infrastructure/database';
import { createLogger } from '../infrastructure/logger';
import { migrateDatabase } from '../migrateDatabase';

/** Connects to DATABASE_URL, applies pending migrations, and runs `operation`. */
export async function runWithDatabase<Result>(operation: (pool: Pool) => Promise<Result>): Promise<Result> {
  const logger = createLogger('warn');
  const pool = await connectDatabase(parseSettings(databaseSettingsSchema, process.env).DATABASE_URL, logger);
  try {
    await migrateDatabase(pool, logger);
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
