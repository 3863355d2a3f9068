import {
  type Deal,
  type DealInput,
  type DealUpdate,
  MAX_DEAL_STOCK,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import {
  type Database,
  executeStatement,
  prepareQuery,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';

export type DealRow = Deal & { expiresAt: string };

function buildSelection(now: Date): Sql {
  return sql`
    SELECT deals.*, currency, is_deal_on_sale(deals, services, ${now}) AS is_on_sale,
      ${buildMerchantReference(sql`deals.merchant_id`)} AS merchant
    FROM deals JOIN merchants ON merchants.id = merchant_id JOIN cities ON cities.id = city_id`;
}

export function selectDeal(database: Database, dealId: string, now: Date): Promise<DealRow | undefined> {
  return queryOptionalRow(database, prepareQuery('selectDeal', sql`${buildSelection(now)} WHERE deals.id = ${dealId}`));
}

export function selectDealsOnSale(database: Database, merchantId: string, now: Date): Promise<DealRow[]> {
  return queryRows(
    database,
    sql`
    ${buildSelection(now)} WHERE merchant_id = ${merchantId} AND is_deal_on_sale(deals, services, ${now})
    ORDER BY stock = 0, price, deals.id LIMIT ${MAX_PAGE_SIZE}`,
  );
}

/** In the order of `dealIds`. */
export function selectDealsByIds(database: Database, dealIds: string[], now: Date): Promise<DealRow[]> {
  return queryRows(
    database,
    sql`${buildSelection(now)} WHERE deals.id = ANY (${dealIds}) ORDER BY array_position(${dealIds}, deals.id)`,
  );
}

/** Listed deals whose sale window has not ended, and whose title or merchant name contains `text`. */
export function selectTimeLimitedDeals(database: Database, text: string, now: Date): Promise<DealRow[]> {
  return queryRows(
    database,
    sql`
    ${buildSelection(now)} WHERE deals.id IN (
      SELECT deals.id FROM deals JOIN merchants ON merchants.id = merchant_id
      WHERE is_listed AND sale_ends_at > ${now} AND 'deals' = ANY (services)
        AND strpos(lower(concat_ws(' ', title, name, name_en)), lower(${text})) > 0
      ORDER BY sale_ends_at, deals.id LIMIT ${MAX_PAGE_SIZE})
    ORDER BY sale_ends_at, deals.id`,
  );
}

export function selectMerchantDeals(
  database: Database,
  merchantId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<DealRow>> {
  return queryPage(database, sql`${buildSelection(now)} WHERE merchant_id = ${merchantId}`, page);
}

function listSaleWindow({ saleStartsAt, saleEndsAt }: Pick<Deal, 'saleStartsAt' | 'saleEndsAt'>): Sql {
  return sql`${saleStartsAt && new Date(saleStartsAt)}, ${saleEndsAt && new Date(saleEndsAt)}`;
}

export function insertDeal(
  database: Database,
  merchantId: string,
  deal: DealInput & { expiresAt: Date },
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    sql`
    INSERT INTO deals (merchant_id, title, price, original_price, stock, per_user_limit, valid_from, valid_to,
      expires_at, terms, kind, media_id, is_listed, sale_starts_at, sale_ends_at, created_at)
    VALUES (${merchantId}, ${deal.title}, ${deal.price}, ${deal.originalPrice}, ${deal.stock}, ${deal.perUserLimit},
      ${deal.validFrom}, ${deal.validTo}, ${deal.expiresAt}, ${deal.terms}, ${deal.kind}, ${deal.mediaId},
      ${deal.isListed}, ${listSaleWindow(deal)}, ${now})
    RETURNING id`,
  );
}

/** Returns false, and changes nothing, when `stockDelta` would take the stock out of range. */
export async function updateDealRow(
  database: Database,
  dealId: string,
  deal: DealUpdate & { expiresAt: Date },
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`
    UPDATE deals SET title = ${deal.title}, price = ${deal.price}, original_price = ${deal.originalPrice},
      stock = stock + ${deal.stockDelta}, per_user_limit = ${deal.perUserLimit}, valid_from = ${deal.validFrom},
      valid_to = ${deal.validTo}, expires_at = ${deal.expiresAt}, terms = ${deal.terms}, kind = ${deal.kind},
      media_id = ${deal.mediaId}, is_listed = ${deal.isListed},
      (sale_starts_at, sale_ends_at) = (${listSaleWindow(deal)})
    WHERE id = ${dealId} AND stock + ${deal.stockDelta} BETWEEN 0 AND ${MAX_DEAL_STOCK}`,
  );
  return rowCount === 1;
}
