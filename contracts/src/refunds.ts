import { z } from 'zod';
import { idSchema, instantSchema } from './common';

const refundReasonSchema = z.enum([
  'user_request',
  'voucher_expired',
  'late_payment',
  'duplicate_payment',
  'merchant_request',
  'merchant_closed',
  'operator_request',
]);
export type RefundReason = z.infer<typeof refundReasonSchema>;

export const refundStatusSchema = z.enum(['pending', 'succeeded', 'failed']);

export const refundSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  amount: z.int(),
  currency: z.string(),
  reason: refundReasonSchema,
  status: refundStatusSchema,
  createdAt: instantSchema,
  succeededAt: instantSchema.nullable(),
});
export type Refund = z.infer<typeof refundSchema>;
