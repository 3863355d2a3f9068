import { userInfo } from 'node:os';
import { connectDatabase } from '@tandian/server/infrastructure/database';
import { createLogger } from '@tandian/server/infrastructure/logger';
import { escapeIdentifier, type Pool } from 'pg';

const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/tandian_dev`;

export const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
export const DATABASE_NAME = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));

/** The address of another database on the server in DATABASE_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on one connection to the maintenance database. */
export async function runOnDatabaseServer<Result>(operation: (pool: Pool) => Promise<Result>): Promise<Result> {
  const pool = await connectDatabase(buildDatabaseUrl('postgres'), createLogger('silent'), 1);
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

export function ensureDatabase(databaseName: string): Promise<void> {
  return runOnDatabaseServer(async (pool) => {
    const { rowCount } = await pool.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) {
      await pool.query(`CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
    }
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runOnDatabaseServer((pool) =>
    pool.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
