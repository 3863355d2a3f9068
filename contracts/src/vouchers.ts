import { z } from 'zod';
import { createPageSchema, dateSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';
import { normalizeCode } from './rules/text';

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
  terms: z.string(),
  /** This voucher's share of the order's total. */
  paidAmount: z.int(),
  currency: z.string(),
  validFrom: dateSchema,
  validTo: dateSchema,
  expiresAt: instantSchema,
  status: voucherStatusSchema,
  usedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Voucher = z.infer<typeof voucherSchema>;

const voucherQuerySchema = pageQuerySchema.extend({
  status: voucherStatusSchema.optional(),
  orderId: idSchema.optional(),
});
export type VoucherQuery = z.output<typeof voucherQuerySchema>;

export const redemptionSchema = z.object({
  code: z
    .string()
    .max(100)
    .transform(normalizeCode)
    .refine((code) => code.length === VOUCHER_CODE_LENGTH, {
      message: `must have ${VOUCHER_CODE_LENGTH} characters`,
      params: { rule: 'codeLength', length: VOUCHER_CODE_LENGTH },
    }),
});

export const voucherEndpoints = {
  listVouchers: {
    method: 'get',
    path: '/vouchers',
    access: 'user',
    query: voucherQuerySchema,
    response: createPageSchema(voucherSchema),
  },
  getVoucher: { method: 'get', path: '/vouchers/:voucherId', access: 'user', response: voucherSchema },
  redeemVoucher: {
    method: 'post',
    path: '/merchants/:merchantId/redemptions',
    access: 'staff',
    body: redemptionSchema,
    response: voucherSchema,
  },
} as const satisfies Record<string, Endpoint>;
