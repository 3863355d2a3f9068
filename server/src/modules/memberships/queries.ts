import type { MembershipCard, MembershipLevel, Order, Page, PageQuery } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, toJsonb } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildMerchantReference } from '../merchants/queries';

/** `levels` is null until the owner has saved some. */
export type CardRow = Omit<MembershipCard, 'level' | 'benefits' | 'nextLevel'> & { levels: MembershipLevel[] | null };

const CARD_SELECTION = sql`
  SELECT cards.*, levels, ${buildMerchantReference(sql`cards.merchant_id`)} AS merchant,
    (SELECT nickname FROM users WHERE id = cards.user_id),
    (SELECT coalesce(sum(points), 0) FROM membership_points WHERE card_id = cards.id) AS points
  FROM membership_cards cards LEFT JOIN membership_programs USING (merchant_id)`;

export function selectProgram(
  database: Database,
  merchantId: string,
): Promise<{ levels: MembershipLevel[] } | undefined> {
  return queryOptionalRow(database, sql`SELECT levels FROM membership_programs WHERE merchant_id = ${merchantId}`);
}

export function upsertProgram(
  database: Database,
  merchantId: string,
  levels: MembershipLevel[],
): Promise<{ levels: MembershipLevel[] }> {
  return queryRow(
    database,
    sql`
    INSERT INTO membership_programs (merchant_id, levels) VALUES (${merchantId}, ${toJsonb(levels)})
    ON CONFLICT (merchant_id) DO UPDATE SET levels = excluded.levels RETURNING levels`,
  );
}

export function selectUserCard(database: Database, merchantId: string, userId: string): Promise<CardRow | undefined> {
  return queryOptionalRow(database, sql`${CARD_SELECTION} WHERE merchant_id = ${merchantId} AND user_id = ${userId}`);
}

export function selectCardByCode(database: Database, merchantId: string, code: string): Promise<CardRow | undefined> {
  return queryOptionalRow(database, sql`${CARD_SELECTION} WHERE merchant_id = ${merchantId} AND code = ${code}`);
}

export function selectUserCards(database: Database, userId: string, page: PageQuery): Promise<Page<CardRow>> {
  return queryPage(database, sql`${CARD_SELECTION} WHERE user_id = ${userId}`, page);
}

/** Does nothing when the user already has a card there. */
export async function insertCard(
  database: Database,
  merchantId: string,
  userId: string,
  code: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO membership_cards (merchant_id, user_id, code, created_at)
    VALUES (${merchantId}, ${userId}, ${code}, ${now}) ON CONFLICT (user_id, merchant_id) DO NOTHING`,
  );
}

/** Does nothing when the buyer has no card there. */
export async function upsertOrderPoints(database: Database, order: Order, points: number): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO membership_points (order_id, card_id, points)
    SELECT ${order.id}, id, ${points} FROM membership_cards
    WHERE user_id = ${order.userId} AND merchant_id = ${order.merchantId}
    ON CONFLICT (order_id) DO UPDATE SET points = excluded.points`,
  );
}
