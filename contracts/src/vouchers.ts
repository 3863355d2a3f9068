import { z } from 'zod';
import { createCodeSchema, createPageSchema, dateSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';
import { refundStatusSchema } from './refunds';

export const VOUCHER_CODE_LENGTH = 12;

export const voucherStatusSchema = z.enum(['unused', 'used', 'expired', 'refunded']);
export type VoucherStatus = z.infer<typeof voucherStatusSchema>;

export const voucherSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  unitIndex: z.int(),
  unitCount: z.int(),
  dealId: idSchema.nullable(),
  merchant: merchantReferenceSchema,
  code: z.string(),
  title: z.string(),
  /** The hall, time and seat of a ticket, or the dates of a stay. */
  subtitle: z.string().nullable(),
  terms: z.string(),
  /** This voucher's share of the order's total. */
  paidAmount: z.int(),
  currency: z.string(),
  validFrom: dateSchema,
  validTo: dateSchema,
  expiresAt: instantSchema,
  status: voucherStatusSchema,
  usedAt: instantSchema.nullable(),
  /** Null for a deal voucher, which is refundable at any time. */
  refundDeadline: instantSchema.nullable(),
  refundStatus: refundStatusSchema.nullable(),
  createdAt: instantSchema,
});
export type Voucher = z.infer<typeof voucherSchema>;

const voucherQuerySchema = pageQuerySchema.extend({
  status: voucherStatusSchema.optional(),
  orderId: idSchema.optional(),
});
export type VoucherQuery = z.output<typeof voucherQuerySchema>;

export const redemptionSchema = z.object({ code: createCodeSchema(VOUCHER_CODE_LENGTH) });

export const voucherEndpoints = {
  listVouchers: {
    method: 'get',
    path: '/vouchers',
    access: 'user',
    query: voucherQuerySchema,
    response: createPageSchema(voucherSchema),
  },
  getVoucher: { method: 'get', path: '/vouchers/:voucherId', access: 'user', response: voucherSchema },
  refundVoucher: { method: 'post', path: '/vouchers/:voucherId/refund', access: 'user', response: voucherSchema },
  redeemVoucher: {
    method: 'post',
    path: '/merchants/:merchantId/redemptions',
    access: 'staff',
    body: redemptionSchema,
    response: voucherSchema,
  },
} as const satisfies Record<string, Endpoint>;
