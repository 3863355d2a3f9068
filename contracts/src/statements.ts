import { z } from 'zod';
import { dateSchema } from './common';
import type { Endpoint } from './endpoint';

export const STATEMENT_DAY_COUNT = 30;

/** `payments + packetsUsed = salesEarned + unfulfilledChange + refunds`. Sales and refunds include their packets. */
const statementAmountsSchema = z.object({
  payments: z.int(),
  packetsUsed: z.int(),
  /** What the operator owes: units fulfilled, less fulfilled units that were refunded. */
  salesEarned: z.int(),
  /** The part of `salesEarned` that red packets paid. */
  platformFunded: z.int(),
  refunds: z.int(),
  unfulfilledChange: z.int(),
});
export type StatementAmounts = z.infer<typeof statementAmountsSchema>;
export const STATEMENT_AMOUNT_NAMES = statementAmountsSchema.keyof().options;

const statementSchema = z.object({
  currency: z.string(),
  /** Oldest first. */
  days: z.array(statementAmountsSchema.extend({ date: z.string() })),
  totals: statementAmountsSchema,
});
export type Statement = z.infer<typeof statementSchema>;

/** The last local date of the statement. */
const statementQuerySchema = z.object({ endDate: dateSchema });

/** `salesToday` is null for staff, because only owners see money. */
const merchantActivitySchema = z.object({
  salesToday: z.int().nullable(),
  redemptionCountToday: z.int(),
  rating: z.number().nullable(),
});
export type MerchantActivity = z.infer<typeof merchantActivitySchema>;

export const statementEndpoints = {
  getMerchantActivity: {
    method: 'get',
    path: '/merchants/:merchantId/activity',
    access: 'staff',
    response: merchantActivitySchema,
  },
  getStatement: {
    method: 'get',
    path: '/merchants/:merchantId/statement',
    access: 'owner',
    query: statementQuerySchema,
    response: statementSchema,
  },
  exportStatement: {
    method: 'get',
    path: '/merchants/:merchantId/statement-export',
    access: 'owner',
    query: statementQuerySchema,
    response: z.object({ fileName: z.string(), csv: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
