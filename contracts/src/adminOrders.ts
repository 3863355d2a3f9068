import { z } from 'zod';
import { createPageSchema, createTextSchema, emptySchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { orderSchema, payMethodSchema } from './orders';
import { refundSchema } from './refunds';

/** `failureCode` is the provider's. */
const adminRefundSchema = refundSchema.extend({ refundNumber: z.string(), failureCode: z.string().nullable() });
export type AdminRefund = z.infer<typeof adminRefundSchema>;

const paymentAttemptSchema = z.object({
  tradeNumber: z.string(),
  method: payMethodSchema,
  amount: z.int(),
  currency: z.string(),
  status: z.enum(['open', 'paid', 'closed']),
  payRef: z.string().nullable(),
  createdAt: instantSchema,
});
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>;

const adminOrderSchema = orderSchema.extend({
  attempts: z.array(paymentAttemptSchema),
  refunds: z.array(adminRefundSchema),
  /** What `refundOrder` would return to the buyer, or null when no unit is left. */
  refundableAmount: z.int().nullable(),
});
export type AdminOrder = z.infer<typeof adminOrderSchema>;

/** `query` is a phone number, an order id, or a provider's payment or trade number. */
const orderSearchSchema = pageQuerySchema.extend({ query: createTextSchema(1, 100) });
export type OrderSearch = z.output<typeof orderSearchSchema>;

export const adminOrderEndpoints = {
  searchOrders: {
    method: 'get',
    path: '/admin/orders',
    access: 'admin',
    query: orderSearchSchema,
    response: createPageSchema(orderSchema),
  },
  getAdminOrder: { method: 'get', path: '/admin/orders/:orderId', access: 'admin', response: adminOrderSchema },
  refundOrder: { method: 'post', path: '/admin/orders/:orderId/refund', access: 'admin', response: emptySchema },
  listFailedRefunds: {
    method: 'get',
    path: '/admin/failed-refunds',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(adminRefundSchema),
  },
  retryRefund: { method: 'post', path: '/admin/refunds/:refundId/retry', access: 'admin', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
