import { z } from 'zod';
import {
  amountSchema,
  cityIdSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  positiveAmountSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';
import { promotionsSchema } from './promotions';

export const MAX_VARIANT_COUNT = 8;

export const variantNameSchema = createTextSchema(0, 30);

/** A cart refers to a variant by name, so only an item's sole variant can be unnamed. */
const variantsSchema = z
  .array(z.object({ name: variantNameSchema, price: positiveAmountSchema }))
  .min(1)
  .max(MAX_VARIANT_COUNT)
  .superRefine((variants, context) => {
    const names = variants.map((variant) => variant.name);
    for (const [index, name] of names.entries()) {
      if (names.indexOf(name) < index || (name === '' && names.length > 1)) {
        context.addIssue({
          code: 'custom',
          input: name,
          path: [index, 'name'],
          message: 'name must be unique and not empty when there are several variants',
          params: { rule: 'duplicateName' },
        });
      }
    }
  });

export const menuItemInputSchema = z.object({
  section: createTextSchema(1, 30),
  name: createTextSchema(1, 60),
  description: createTextSchema(0, 200),
  mediaId: idSchema.nullable(),
  variants: variantsSchema,
  isSoldOut: z.boolean(),
});
export type MenuItemInput = z.output<typeof menuItemInputSchema>;

const menuItemSchema = menuItemInputSchema.extend({ id: idSchema });
export type MenuItem = z.infer<typeof menuItemSchema>;

export const deliverySettingsSchema = z.object({
  minSubtotal: amountSchema,
  deliveryFee: amountSchema,
  radiusMeters: z.int().min(100).max(50_000),
  /** From the order to the door. */
  leadMinutes: z.int().min(10).max(180),
});
export type DeliverySettings = z.infer<typeof deliverySettingsSchema>;

const deliveryTermsSchema = promotionsSchema
  .pick({ isSecondHalfPrice: true, freeDeliveryMinSubtotal: true })
  .extend(deliverySettingsSchema.shape);
export type DeliveryTerms = z.infer<typeof deliveryTermsSchema>;

const menuSchema = z.object({
  merchant: merchantSummarySchema.pick({
    id: true,
    name: true,
    nameEn: true,
    lat: true,
    lng: true,
    hours: true,
    timeZone: true,
    currency: true,
  }),
  terms: deliveryTermsSchema,
  items: z.array(menuItemSchema),
});
export type Menu = z.infer<typeof menuSchema>;

const takeoutMerchantSchema = merchantSummarySchema.extend({ terms: deliveryTermsSchema });
export type TakeoutMerchant = z.infer<typeof takeoutMerchantSchema>;

const takeoutMerchantQuerySchema = pageQuerySchema.extend({
  cityId: cityIdSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type TakeoutMerchantQuery = z.output<typeof takeoutMerchantQuerySchema>;

export const menuEndpoints = {
  listTakeoutMerchants: {
    method: 'get',
    path: '/takeout-merchants',
    access: 'public',
    query: takeoutMerchantQuerySchema,
    response: createPageSchema(takeoutMerchantSchema),
  },
  getMenu: { method: 'get', path: '/merchants/:merchantId/menu', access: 'public', response: menuSchema },
  createMenuItem: {
    method: 'post',
    path: '/merchants/:merchantId/menu-items',
    access: 'owner',
    body: menuItemInputSchema,
    response: menuItemSchema,
  },
  updateMenuItem: {
    method: 'put',
    path: '/merchants/:merchantId/menu-items/:itemId',
    access: 'owner',
    body: menuItemInputSchema,
    response: menuItemSchema,
  },
  setMenuItemSoldOut: {
    method: 'patch',
    path: '/merchants/:merchantId/menu-items/:itemId',
    access: 'owner',
    body: menuItemInputSchema.pick({ isSoldOut: true }),
    response: emptySchema,
  },
  deleteMenuItem: {
    method: 'delete',
    path: '/merchants/:merchantId/menu-items/:itemId',
    access: 'owner',
    response: emptySchema,
  },
  updateDeliverySettings: {
    method: 'put',
    path: '/merchants/:merchantId/delivery-settings',
    access: 'owner',
    body: deliverySettingsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
