import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';

export const redPacketStatusSchema = z.enum(['unused', 'used', 'expired']);
export type RedPacketStatus = z.infer<typeof redPacketStatusSchema>;

export const redPacketSchema = z.object({
  id: idSchema,
  campaignId: idSchema,
  campaignTopic: z.string(),
  amount: z.int(),
  currency: z.string(),
  minSpend: z.int(),
  expiresAt: instantSchema,
  status: redPacketStatusSchema,
  createdAt: instantSchema,
});
export type RedPacket = z.infer<typeof redPacketSchema>;

/** A packet as checkout offers it. `refusalReason` is null when it applies to the order. */
export const redPacketOptionSchema = redPacketSchema.extend({
  refusalReason: z.enum(['expired', 'own_merchant', 'below_min_spend']).nullable(),
});
export type RedPacketOption = z.infer<typeof redPacketOptionSchema>;

export const redPacketEndpoints = {
  listRedPackets: {
    method: 'get',
    path: '/red-packets',
    access: 'user',
    query: pageQuerySchema.extend({ status: redPacketStatusSchema.optional() }),
    response: createPageSchema(redPacketSchema),
  },
} as const satisfies Record<string, Endpoint>;
