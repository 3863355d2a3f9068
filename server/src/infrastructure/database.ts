import { isErrorCode } from '@tandian/contracts';
import { DatabaseError, Pool, type PoolClient, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import sql, { type Sql } from 'sql-template-tag';
import { ApiError } from './apiError';

/** The pool, or the client of a transaction. */
export type Database = Pool | PoolClient;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;
const SESSION_OPTIONS =
  '-c timezone=UTC -c jit=off -c random_page_cost=1.1 -c work_mem=32MB -c max_parallel_workers_per_gather=0';

/** Rows hold JSON's types, so they match the contracts: instants and dates are strings, and counts are numbers. */
const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
typeParsers.setTypeParser(types.builtins.DATE, String);
typeParsers.setTypeParser(types.builtins.INT8, Number);
typeParsers.setTypeParser(types.builtins.NUMERIC, Number);

export async function connectDatabase(databaseUrl: string, logger: Logger, poolSize = POOL_SIZE): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS,
    types: typeParsers,
  });
  // Without these listeners, a terminated connection is an uncaught exception.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.debug({ err: error }, 'database connection failed')),
  );
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const reason = error instanceof AggregateError ? error.errors[0] : error;
    throw new Error(`Cannot connect to PostgreSQL; check DATABASE_URL (${String(reason)})`, { cause: error });
  }
  return pool;
}

interface Query {
  text: string;
  values: unknown[];
  name?: string;
}

/**
 * Has each connection plan a hot query once. Use it only where the text never varies and one plan suits every value,
 * such as a lookup by key.
 */
export function prepareQuery(name: string, { text, values }: Sql): Query {
  return { name, text, values };
}

const keysByColumnName = new Map<string, string>();

function toCamelCase(columnName: string): string {
  const key =
    keysByColumnName.get(columnName) ?? columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
  keysByColumnName.set(columnName, key);
  return key;
}

/** Runs a query and returns its rows with camelCase keys. */
export async function queryRows<Row>(database: Database, query: Query): Promise<Row[]> {
  const result = await database.query({ name: query.name, text: query.text, values: query.values, rowMode: 'array' });
  const keys = result.fields.map((field) => toCamelCase(field.name));
  return result.rows.map((values) => Object.fromEntries(keys.map((key, index) => [key, values[index]])) as Row);
}

export async function queryOptionalRow<Row>(database: Database, query: Query): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, query);
  return row;
}

/** For a query that always returns a row. */
export async function queryRow<Row>(database: Database, query: Query): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, query);
  if (row === undefined) {
    throw new Error(`Expected one row, received none: ${query.text}`);
  }
  return row;
}

/** Runs a statement and returns the count of affected rows. */
export async function executeStatement(database: Database, statement: Query): Promise<number> {
  const result = await database.query({ name: statement.name, text: statement.text, values: statement.values });
  return result.rowCount ?? 0;
}

/** A jsonb parameter. pg would send a JavaScript array as a PostgreSQL array. */
export function toJsonb(value: unknown): Sql {
  return sql`${value === null ? null : JSON.stringify(value)}::jsonb`;
}

/** A violated constraint whose name is an error code, such as `sold_out`, is thrown as that `ApiError`. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    if (error instanceof DatabaseError && isErrorCode(error.constraint)) {
      throw new ApiError(error.constraint, `the request violates constraint ${error.constraint}`);
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
