import {
  addDays,
  type Deal,
  type DealInput,
  type DealUpdate,
  getEndOfDate,
  MAX_DEAL_STOCK,
  MAX_DEAL_VALIDITY_DAYS,
  toLocalDate,
} from '@tandian/contracts';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database';
import { getMerchantWithService } from '../merchants/service';
import { type DealRow, insertDeal, selectDeal, updateDealRow } from './queries';

export async function getDeal(database: Database, dealId: string, now: Date): Promise<DealRow> {
  return requireFound(await selectDeal(database, dealId, now), `dealId ${dealId}`);
}

function assertValidToInRange(validTo: string, timeZone: string, now: Date): void {
  const today = toLocalDate(now, timeZone);
  const latestDate = addDays(today, MAX_DEAL_VALIDITY_DAYS);
  if (validTo < today || validTo > latestDate) {
    throw new ApiError(
      'deal_validity_invalid',
      `validTo must be between ${today} and ${latestDate}, received ${validTo}`,
      { latestDate },
    );
  }
}

export async function createDeal(context: ServerContext, merchantId: string, input: DealInput): Promise<Deal> {
  const now = context.clock.now();
  const { timeZone } = await getMerchantWithService(context.pool, merchantId, 'deals');
  assertValidToInRange(input.validTo, timeZone, now);
  const { id } = await insertDeal(
    context.pool,
    merchantId,
    { ...input, expiresAt: getEndOfDate(input.validTo, timeZone) },
    now,
  );
  return getDeal(context.pool, id, now);
}

export async function updateDeal(
  context: ServerContext,
  merchantId: string,
  dealId: string,
  update: DealUpdate,
): Promise<Deal> {
  const now = context.clock.now();
  const deal = await selectDeal(context.pool, dealId, now);
  if (deal?.merchantId !== merchantId) {
    throw new ApiError('not_found', `dealId ${dealId} does not exist for merchantId ${merchantId}`);
  }
  const { timeZone } = deal.merchant;
  if (update.validTo !== deal.validTo) {
    assertValidToInRange(update.validTo, timeZone, now);
  }
  const isUpdated = await updateDealRow(context.pool, dealId, {
    ...update,
    expiresAt: getEndOfDate(update.validTo, timeZone),
  });
  if (!isUpdated) {
    throw new ApiError(
      'stock_delta_invalid',
      `stockDelta ${update.stockDelta} must leave stock between 0 and ${MAX_DEAL_STOCK}`,
      { stock: deal.stock },
    );
  }
  return getDeal(context.pool, dealId, now);
}
