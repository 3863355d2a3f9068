import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './common';
import { variantNameSchema } from './menus';

export const MAX_CART_QUANTITY = 99;

export const cartLineSchema = z.object({
  itemId: idSchema,
  variantName: variantNameSchema,
  quantity: z.int().min(1).max(MAX_CART_QUANTITY),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const takeoutSelectionSchema = z.object({
  type: z.literal('takeout'),
  merchantId: idSchema,
  lines: z.array(cartLineSchema).min(1).max(100),
  addressId: idSchema,
  /** One of the times of `getDeliveryOptions`. Null is as soon as possible. */
  deliveryAt: instantSchema.nullable().default(null),
  note: createTextSchema(0, 200).default(''),
});
export type TakeoutSelection = z.output<typeof takeoutSelectionSchema>;
