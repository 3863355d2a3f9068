import { z } from 'zod';
import { createCodeSchema, createPageSchema, emptySchema, idSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { orderSchema } from './orders';

export const PAY_CODE_LENGTH = 8;
const PAY_LINK_PREFIX = 'tandian://pay/';

export const payCodeSchema = z.object({ code: createCodeSchema(PAY_CODE_LENGTH) });

/** The text of a merchant's payment QR code. */
export function buildPayLink(code: string): string {
  return PAY_LINK_PREFIX + code;
}

/** Returns the code of a payment link, or undefined for any other text. */
export function parsePayLink(text: string): string | undefined {
  const code = text.slice(PAY_LINK_PREFIX.length);
  return text.startsWith(PAY_LINK_PREFIX) && /^\w+$/.test(code) && code.length === PAY_CODE_LENGTH ? code : undefined;
}

/** The short number that both phones show for one payment. */
export function getReceiptNumber(orderId: string): string {
  return orderId.slice(-6).toUpperCase();
}

/** It omits the buyer's id, which would identify the author of a review. */
const receiptSchema = orderSchema.omit({ userId: true, redPacketId: true });
export type Receipt = z.infer<typeof receiptSchema>;

export const scanPayEndpoints = {
  resolvePayCode: {
    method: 'get',
    path: '/pay-codes/:code',
    access: 'public',
    params: payCodeSchema,
    response: z.object({ merchantId: idSchema }),
  },
  getPayCode: {
    method: 'get',
    path: '/merchants/:merchantId/pay-code',
    access: 'staff',
    response: z.object({ code: z.string() }),
  },
  listReceipts: {
    method: 'get',
    path: '/merchants/:merchantId/receipts',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(receiptSchema),
  },
  refundReceipt: {
    method: 'post',
    path: '/merchants/:merchantId/receipts/:orderId/refund',
    access: 'owner',
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
