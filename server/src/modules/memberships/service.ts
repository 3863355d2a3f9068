import {
  getCurrencyExponent,
  MEMBER_CODE_LENGTH,
  type Membership,
  type MembershipCard,
  type Order,
  type Page,
  type PageQuery,
} from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { generateCode } from '../../infrastructure/crypto';
import type { Database } from '../../infrastructure/database';
import { getMerchantWithService } from '../merchants/service';
import {
  type CardRow,
  insertCard,
  selectCardByCode,
  selectProgram,
  selectUserCard,
  selectUserCards,
  upsertOrderPoints,
} from './queries';

const DEFAULT_LEVEL = { name: '会员 Member', minPoints: 0, benefits: '' };

function toCard({ levels, ...card }: CardRow): MembershipCard {
  const level = levels?.findLast(({ minPoints }) => minPoints <= card.points) ?? DEFAULT_LEVEL;
  const nextLevel = levels?.find(({ minPoints }) => minPoints > card.points) ?? null;
  return { ...card, level: level.name, benefits: level.benefits, nextLevel };
}

export async function getMembership(
  { pool }: ServerContext,
  userId: string | undefined,
  merchantId: string,
): Promise<Membership> {
  const [program, card] = await Promise.all([
    selectProgram(pool, merchantId),
    userId && selectUserCard(pool, merchantId, userId),
  ]);
  return { levels: program?.levels ?? [DEFAULT_LEVEL], card: card ? toCard(card) : null };
}

export async function joinMembership(context: ServerContext, userId: string, merchantId: string): Promise<Membership> {
  await getMerchantWithService(context.pool, merchantId, 'membership');
  await insertCard(context.pool, merchantId, userId, generateCode(MEMBER_CODE_LENGTH), context.clock.now());
  return getMembership(context, userId, merchantId);
}

export async function listMembershipCards(
  context: ServerContext,
  userId: string,
  page: PageQuery,
): Promise<Page<MembershipCard>> {
  const { items, nextCursor } = await selectUserCards(context.pool, userId, page);
  return { items: items.map(toCard), nextCursor };
}

export async function lookUpMember(context: ServerContext, merchantId: string, code: string): Promise<MembershipCard> {
  const card = await selectCardByCode(context.pool, merchantId, code);
  if (!card) {
    throw new ApiError('member_not_found', `code matches no membership card of merchantId ${merchantId}`);
  }
  return toCard(card);
}

/** One point for each whole major unit of `earnedAmount`. A later call for the order replaces its points. */
export function setOrderPoints(database: Database, order: Order, earnedAmount: number): Promise<void> {
  return upsertOrderPoints(database, order, Math.floor(earnedAmount / 10 ** getCurrencyExponent(order.currency)));
}
