import { z } from 'zod';
import type { Locale } from './accounts';
import { categoryIdSchema } from './categories';
import { createListSchema, createTextSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';
import { openingHoursSchema } from './rules/openingHours';

export const merchantServiceSchema = z.enum([
  'deals',
  'booking',
  'queue',
  'takeout',
  'scan_pay',
  'membership',
  'film',
  'hotel',
]);
export type MerchantService = z.infer<typeof merchantServiceSchema>;
/** Services that take payment, and so need a city whose currency is `PAYMENT_CURRENCY`. */
export const PAID_SERVICES: readonly MerchantService[] = ['deals', 'takeout', 'scan_pay', 'film', 'hotel'];

export const staffRoleSchema = z.enum(['owner', 'staff']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const dishSchema = z.object({ name: createTextSchema(1, 40), mediaId: idSchema.nullable() });
export type Dish = z.infer<typeof dishSchema>;

const merchantBaseSchema = z.object({
  id: idSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  categoryIds: z.array(categoryIdSchema),
  cityId: z.int(),
  address: z.string().nullable(),
  district: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  hours: openingHoursSchema.nullable(),
  timeZone: z.string(),
  currency: z.string(),
  avgSpend: z.int().nullable(),
  rating: z.number().nullable(),
  reviewCount: z.int(),
  services: z.array(merchantServiceSchema),
});

/** A merchant as lists and cards show it. */
export const merchantSummarySchema = merchantBaseSchema.extend({
  coverMediaId: idSchema.nullable(),
  topDish: z.string().nullable(),
  topDeal: z.object({ title: z.string(), price: z.int() }).nullable(),
  scanDiscountBasisPoints: z.int().nullable(),
  distanceMeters: z.int().nullable(),
});
export type MerchantSummary = z.infer<typeof merchantSummarySchema>;

export const merchantSchema = merchantBaseSchema.extend({
  tags: z.array(z.string()),
  phoneMasked: z.string().nullable(),
  subScores: z.object({ taste: z.number().nullable(), env: z.number().nullable(), service: z.number().nullable() }),
  photoMediaIds: z.array(idSchema),
  dishes: z.array(dishSchema),
  ownerUserId: idSchema.nullable(),
  status: z.enum(['active', 'closed']),
});
export type Merchant = z.infer<typeof merchantSchema>;

const managedMerchantSchema = merchantBaseSchema
  .pick({
    id: true,
    name: true,
    nameEn: true,
    address: true,
    categoryIds: true,
    services: true,
    currency: true,
    timeZone: true,
  })
  .extend({ role: staffRoleSchema });
export type ManagedMerchant = z.infer<typeof managedMerchantSchema>;

/** Identifies the merchant inside another entity, such as an order or a booking. */
export const merchantReferenceSchema = merchantSummarySchema.pick({
  id: true,
  name: true,
  nameEn: true,
  address: true,
  timeZone: true,
  coverMediaId: true,
});
export type MerchantReference = z.infer<typeof merchantReferenceSchema>;

export function getMerchantName(merchant: { name: string; nameEn: string | null }, locale: Locale): string {
  return locale === 'en' ? (merchant.nameEn ?? merchant.name) : merchant.name;
}

const servicesSchema = z.object({ services: z.array(merchantServiceSchema) });

export const merchantEndpoints = {
  getMerchantPhone: {
    method: 'get',
    path: '/merchants/:merchantId/phone',
    access: 'user',
    response: z.object({ phone: z.string() }),
  },
  listManagedMerchants: {
    method: 'get',
    path: '/me/merchants',
    access: 'user',
    response: createListSchema(managedMerchantSchema),
  },
  setMerchantService: {
    method: 'patch',
    path: '/merchants/:merchantId/services',
    access: 'owner',
    body: z.object({ service: merchantServiceSchema, isEnabled: z.boolean() }),
    response: servicesSchema,
  },
} as const satisfies Record<string, Endpoint>;
