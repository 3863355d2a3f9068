import { z } from 'zod';
import { amountSchema } from './common';
import type { Endpoint } from './endpoint';

/** A merchant's promotions. Null switches one off. */
export const promotionsSchema = z.object({
  scanDiscountBasisPoints: z.int().min(1).max(9900).nullable(),
  isSecondHalfPrice: z.boolean(),
  freeDeliveryMinSubtotal: amountSchema.nullable(),
});
export type Promotions = z.infer<typeof promotionsSchema>;

export const promotionEndpoints = {
  getPromotions: {
    method: 'get',
    path: '/merchants/:merchantId/promotions',
    access: 'owner',
    response: promotionsSchema,
  },
  updatePromotions: {
    method: 'put',
    path: '/merchants/:merchantId/promotions',
    access: 'owner',
    body: promotionsSchema,
    response: promotionsSchema,
  },
} as const satisfies Record<string, Endpoint>;
