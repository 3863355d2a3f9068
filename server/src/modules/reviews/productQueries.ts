import type { Product, ProductCategory, ProductInput } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import sql, { empty, join } from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';

const SEARCH_RESULT_COUNT = 20;

const PRODUCT_COLUMNS = sql`
  products.*,
  (SELECT media_ids[1] FROM reviews WHERE product_id = products.id AND status = 'published' AND media_ids <> '{}'
    ORDER BY created_at LIMIT 1) AS cover_media_id`;

export function selectProduct(database: Database, productId: string): Promise<Product | undefined> {
  return queryOptionalRow(database, sql`SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = ${productId}`);
}

/** A product is listed once it has a published review, so an admin has read every listed name. */
export function selectListedProducts(
  database: Database,
  terms: string[],
  category: ProductCategory | undefined,
): Promise<Product[]> {
  const conditions = [sql`review_count > 0`, ...terms.map((term) => sql`strpos(search_text, ${term}) > 0`)];
  return queryRows(
    database,
    sql`
    SELECT ${PRODUCT_COLUMNS} FROM products
    WHERE ${join(conditions, ' AND ')} ${category ? sql`AND category = ${category}` : empty}
    ORDER BY review_count DESC, id LIMIT ${SEARCH_RESULT_COUNT}`,
  );
}

/** Returns the existing product, unchanged, when one has the same `searchText`. */
export function insertProduct(
  database: Database,
  { brand, name, category }: ProductInput,
  searchText: string,
  now: Date,
): Promise<Product> {
  return queryRow(
    database,
    sql`
    INSERT INTO products (brand, name, category, search_text, created_at)
    VALUES (${brand}, ${name}, ${category}, ${searchText}, ${now})
    ON CONFLICT (search_text) DO UPDATE SET search_text = excluded.search_text RETURNING ${PRODUCT_COLUMNS}`,
  );
}

export async function recomputeProductRating(client: PoolClient, productId: string): Promise<void> {
  // As for a merchant, the lock must precede the aggregate's snapshot.
  await executeStatement(client, sql`SELECT FROM products WHERE id = ${productId} FOR NO KEY UPDATE`);
  await executeStatement(
    client,
    sql`
    UPDATE products SET (rating, review_count) = (
      SELECT round(avg(stars), 1), count(*) FROM reviews WHERE product_id = ${productId} AND status = 'published')
    WHERE id = ${productId}`,
  );
}
