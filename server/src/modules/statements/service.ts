import {
  formatDecimalAmount,
  type MerchantActivity,
  type Statement,
  STATEMENT_AMOUNT_NAMES,
  STATEMENT_DAY_COUNT,
  type StatementAmounts,
  sumAmounts,
  toInstant,
  toLocalDate,
} from '@tandian/contracts';
import Papa from 'papaparse';
import type { ServerContext } from '../../infrastructure/context';
import { getMerchant } from '../merchants/service';
import { selectStaffRole } from '../merchants/staffQueries';
import { countRedemptions, selectStatementDays } from './queries';

/** Matches what a spreadsheet would evaluate, except a plain negative number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

export async function getStatement(
  { pool }: ServerContext,
  merchantId: string,
  endDate: string,
): Promise<Statement & { merchantName: string }> {
  const merchant = await getMerchant(pool, merchantId);
  const days = await selectStatementDays(pool, merchant, endDate, STATEMENT_DAY_COUNT);
  const sumColumn = (name: keyof StatementAmounts) => sumAmounts(days.map((day) => day[name]));
  const totals = {
    payments: sumColumn('payments'),
    packetsUsed: sumColumn('packetsUsed'),
    salesEarned: sumColumn('salesEarned'),
    platformFunded: sumColumn('platformFunded'),
    refunds: sumColumn('refunds'),
    unfulfilledChange: sumColumn('unfulfilledChange'),
  };
  return { merchantName: merchant.name, currency: merchant.currency, days, totals };
}

export async function exportStatement(
  context: ServerContext,
  merchantId: string,
  endDate: string,
): Promise<{ fileName: string; csv: string }> {
  const { merchantName, currency, days } = await getStatement(context, merchantId, endDate);
  const fields = ['merchant', 'date', 'currency', ...STATEMENT_AMOUNT_NAMES];
  const data = days.map((day) => [
    merchantName,
    day.date,
    currency,
    ...STATEMENT_AMOUNT_NAMES.map((name) => formatDecimalAmount(day[name], currency)),
  ]);
  // Excel reads UTF-8 only after a byte-order mark.
  const csv = Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
  return { fileName: `statement-${endDate}.csv`, csv };
}

export async function getMerchantActivity(
  { pool, clock }: ServerContext,
  userId: string,
  merchantId: string,
): Promise<MerchantActivity> {
  const merchant = await getMerchant(pool, merchantId);
  const today = toLocalDate(clock.now(), merchant.timeZone);
  const [role, [day], redemptionCountToday] = await Promise.all([
    selectStaffRole(pool, merchantId, userId),
    selectStatementDays(pool, merchant, today, 1),
    countRedemptions(pool, merchantId, toInstant(today, '00:00', merchant.timeZone)),
  ]);
  return {
    salesToday: role === 'owner' && day ? day.salesEarned : null,
    redemptionCountToday,
    rating: merchant.rating,
  };
}
