import { idSchema, type MerchantSummary, type Page, type PageQuery } from '@tandian/contracts';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { type Database, queryRows } from '../../infrastructure/database';
import { buildPage, decodeCursor } from '../../infrastructure/pagination';
import { buildSummaryColumns } from '../merchants/queries';

const ratingKeySchema = z.tuple([z.number(), idSchema]);

export async function selectBookableHospitals(
  database: Database,
  { cityId, cursor, limit }: PageQuery & { cityId: number },
  now: Date,
): Promise<Page<MerchantSummary>> {
  const key = decodeCursor(cursor, ratingKeySchema);
  const rows = await queryRows<MerchantSummary & { ratingScore: number }>(
    database,
    sql`
    SELECT ${buildSummaryColumns(now, null)}, rating_score FROM merchants JOIN cities ON cities.id = city_id
    WHERE city_id = ${cityId} AND 'hospital' = ANY (category_ids) AND 'booking' = ANY (services) AND status = 'active'
      ${key ? sql`AND (rating_score, merchants.id) < (${key[0]}, ${key[1]})` : empty}
    ORDER BY rating_score DESC, merchants.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.ratingScore, row.id]);
}
