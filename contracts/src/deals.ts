import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';

export const MAX_DEAL_QUANTITY = 10;
export const MAX_DEAL_STOCK = 10_000_000;
/** Providers refund for one year only, and an expired voucher must still be refundable. */
export const MAX_DEAL_VALIDITY_DAYS = 360;

export const dealKindSchema = z.enum(['set_meal', 'film', 'hotel', 'service']);

const dealFieldsSchema = z.object({
  title: createTextSchema(1, 200),
  price: positiveAmountSchema,
  originalPrice: positiveAmountSchema,
  perUserLimit: z.int().min(1).max(MAX_DEAL_STOCK),
  validFrom: dateSchema,
  validTo: dateSchema,
  terms: createTextSchema(0, 2000),
  kind: dealKindSchema,
  mediaId: idSchema.nullable().default(null),
  isListed: z.boolean().default(true),
  /** The sale window of a time-limited deal. */
  saleStartsAt: instantSchema.nullable().default(null),
  saleEndsAt: instantSchema.nullable().default(null),
});

const checkedDealFieldsSchema = dealFieldsSchema
  .refine(
    ({ saleStartsAt, saleEndsAt }) => !saleStartsAt || !saleEndsAt || Date.parse(saleEndsAt) > Date.parse(saleStartsAt),
    { path: ['saleEndsAt'], message: 'saleEndsAt must be after saleStartsAt', params: { rule: 'beforeStart' } },
  )
  .refine((deal) => deal.originalPrice >= deal.price, {
    path: ['originalPrice'],
    message: 'originalPrice must not be less than price',
    params: { rule: 'belowPrice' },
  })
  .refine((deal) => deal.validTo >= deal.validFrom, {
    path: ['validTo'],
    message: 'validTo must not be before validFrom',
    params: { rule: 'beforeStart' },
  });

export const dealInputSchema = checkedDealFieldsSchema.safeExtend({ stock: z.int().min(0).max(MAX_DEAL_STOCK) });
export type DealInput = z.output<typeof dealInputSchema>;

/** Stock changes by a delta, so an edit does not undo purchases made while the editor was open. */
const dealUpdateSchema = checkedDealFieldsSchema.safeExtend({
  stockDelta: z.int().min(-MAX_DEAL_STOCK).max(MAX_DEAL_STOCK).default(0),
});
export type DealUpdate = z.output<typeof dealUpdateSchema>;

export const dealSchema = dealFieldsSchema.extend({
  id: idSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  currency: z.string(),
  stock: z.int(),
  /** Listed, inside its sale window and validity, and sold by a merchant with deals enabled. It ignores `stock`. */
  isOnSale: z.boolean(),
  createdAt: instantSchema,
});
export type Deal = z.infer<typeof dealSchema>;

export const dealSelectionSchema = z.object({
  type: z.literal('deal'),
  dealId: idSchema,
  quantity: z.int().min(1).max(MAX_DEAL_QUANTITY),
});

export const dealEndpoints = {
  getDeal: { method: 'get', path: '/deals/:dealId', access: 'public', response: dealSchema },
  listManagedDeals: {
    method: 'get',
    path: '/merchants/:merchantId/managed-deals',
    access: 'owner',
    query: pageQuerySchema,
    response: createPageSchema(dealSchema),
  },
  createDeal: {
    method: 'post',
    path: '/merchants/:merchantId/deals',
    access: 'owner',
    body: dealInputSchema,
    response: dealSchema,
  },
  updateDeal: {
    method: 'put',
    path: '/merchants/:merchantId/deals/:dealId',
    access: 'owner',
    body: dealUpdateSchema,
    response: dealSchema,
  },
} as const satisfies Record<string, Endpoint>;
