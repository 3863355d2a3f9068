import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';
import { orderSelectionSchema, orderTypeSchema } from './orderSelection';
import { redPacketOptionSchema } from './redPackets';
import { refundSchema } from './refunds';

export const payMethodSchema = z.enum(['wechat', 'alipay']);
export type PayMethod = z.infer<typeof payMethodSchema>;

const orderStatusSchema = z.enum(['created', 'paid', 'cancelled', 'refunded', 'completed']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const orderItemSchema = z.object({ title: z.string(), unitPrice: z.int(), quantity: z.int() });
export type OrderItem = z.infer<typeof orderItemSchema>;

/** `total = subtotal + deliveryFee − discount`. */
const orderAmountsSchema = z.object({
  currency: z.string(),
  subtotal: z.int(),
  deliveryFee: z.int(),
  discount: z.int(),
  redPacketId: idSchema.nullable(),
  /** The part of `discount` that the red packet pays. */
  redPacketAmount: z.int(),
  total: z.int(),
});
export type OrderAmounts = z.infer<typeof orderAmountsSchema>;

const quoteSchema = orderAmountsSchema.extend({
  items: z.array(orderItemSchema),
  redPackets: z.array(redPacketOptionSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const orderSchema = orderAmountsSchema.extend({
  id: idSchema,
  userId: idSchema,
  type: orderTypeSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  title: z.string(),
  items: z.array(orderItemSchema),
  payMethod: payMethodSchema.nullable(),
  payRef: z.string().nullable(),
  status: orderStatusSchema,
  createdAt: instantSchema,
  /** The payment deadline. */
  expiresAt: instantSchema,
  paidAt: instantSchema.nullable(),
  /** When the order became cancelled, refunded or completed. */
  closedAt: instantSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

const orderDetailSchema = orderSchema.extend({ refunds: z.array(refundSchema) });
export type OrderDetail = z.infer<typeof orderDetailSchema>;

/** Without `redPacketId` the best packet is applied. Null, or a packet that does not apply, gives a quote with none. */
const quoteRequestSchema = z.intersection(orderSelectionSchema, z.object({ redPacketId: idSchema.nullish() }));
export type QuoteRequest = z.output<typeof quoteRequestSchema>;

const orderRequestSchema = z.intersection(
  orderSelectionSchema,
  z.object({ expectedTotal: z.int32(), redPacketId: idSchema.nullish() }),
);
export type OrderRequest = z.output<typeof orderRequestSchema>;

const paymentParametersSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('wechat'),
    appId: z.string(),
    partnerId: z.string(),
    prepayId: z.string(),
    package: z.string(),
    nonceStr: z.string(),
    timeStamp: z.string(),
    sign: z.string(),
  }),
  z.object({ method: z.literal('alipay'), orderString: z.string() }),
]);
export type PaymentParameters = z.infer<typeof paymentParametersSchema>;

export const orderEndpoints = {
  listPayMethods: {
    method: 'get',
    path: '/pay-methods',
    access: 'public',
    response: z.object({ items: z.array(payMethodSchema) }),
  },
  quoteOrder: {
    method: 'post',
    path: '/orders/quote',
    access: 'user',
    body: quoteRequestSchema,
    response: quoteSchema,
  },
  createOrder: {
    method: 'post',
    path: '/orders',
    access: 'user',
    headers: z.object({ 'idempotency-key': z.string().min(1).max(128) }),
    body: orderRequestSchema,
    response: orderSchema,
  },
  listOrders: {
    method: 'get',
    path: '/orders',
    access: 'user',
    query: pageQuerySchema.extend({ status: orderStatusSchema.optional() }),
    response: createPageSchema(orderSchema),
  },
  getOrder: { method: 'get', path: '/orders/:orderId', access: 'user', response: orderDetailSchema },
  cancelOrder: { method: 'post', path: '/orders/:orderId/cancel', access: 'user', response: orderSchema },
  payOrder: {
    method: 'post',
    path: '/orders/:orderId/pay',
    access: 'user',
    body: z.object({ method: payMethodSchema }),
    response: paymentParametersSchema,
  },
} as const satisfies Record<string, Endpoint>;
