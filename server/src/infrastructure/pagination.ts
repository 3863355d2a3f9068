import { idSchema, instantSchema, type Page, type PageQuery } from '@tandian/contracts';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { ApiError } from './apiError';
import { type Database, queryRows } from './database';

export const cursorInstantSchema = instantSchema.transform((instant) => new Date(instant));
export const instantKeySchema = z.tuple([cursorInstantSchema, idSchema]);

export function decodeCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor must be the nextCursor of an earlier page of the same list');
  }
}

/** `rows` holds up to `limit + 1` rows; the extra one shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    nextCursor: hasNextPage ? Buffer.from(JSON.stringify(getKey(lastItem))).toString('base64url') : null,
  };
}

/** Pages through a SELECT that has `created_at` and `id` columns and no ORDER BY. */
export async function queryPage<Row extends { id: string; createdAt: string }>(
  database: Database,
  selection: Sql,
  { cursor, limit }: PageQuery,
  order: 'newest' | 'oldest' = 'newest',
): Promise<Page<Row>> {
  const key = decodeCursor(cursor, instantKeySchema);
  const comparison = raw(order === 'newest' ? '<' : '>');
  const direction = raw(order === 'newest' ? 'DESC' : 'ASC');
  const rows = await queryRows<Row>(
    database,
    sql`
    SELECT * FROM (${selection}) selection
    ${key ? sql`WHERE (created_at, id) ${comparison} (${key[0]}, ${key[1]})` : empty}
    ORDER BY created_at ${direction}, id ${direction} LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}
