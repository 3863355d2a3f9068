import { z } from 'zod';
import { categoryIdSchema } from './categories';
import {
  cityIdSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  positiveAmountSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { dishSchema, merchantSchema } from './merchants';
import { openingHoursSchema } from './rules/openingHours';

export const MAX_MERCHANT_PHOTO_COUNT = 12;
export const MAX_DISH_COUNT = 12;

/** Empty text becomes null. */
function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(0, maxLength)
    .nullable()
    .transform((text) => text || null);
}

/** A merchant's number can be a local landline or a short service number, so only its characters are checked. */
const listedPhoneSchema = createOptionalTextSchema(40)
  .transform((phone) => phone?.normalize('NFKC') ?? null)
  .refine((phone) => phone === null || /^\+?[\d ()-]{5,}$/.test(phone), {
    message: 'must be a phone number',
    params: { rule: 'phone' },
  });

/** What identifies a merchant, and where it is. */
export const merchantBasicsSchema = z.object({
  name: createTextSchema(1, 200),
  nameEn: createOptionalTextSchema(300),
  categoryIds: z.array(categoryIdSchema).min(1).max(5),
  address: createOptionalTextSchema(300),
  district: createOptionalTextSchema(300),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const newMerchantSchema = merchantBasicsSchema.extend({ cityId: cityIdSchema });
export type NewMerchant = z.output<typeof newMerchantSchema>;

export const merchantProfileInputSchema = merchantBasicsSchema.extend({
  tags: z.array(createTextSchema(1, 100)).max(20),
  phone: listedPhoneSchema,
  listedSpend: positiveAmountSchema.nullable(),
  photoMediaIds: z.array(idSchema).max(MAX_MERCHANT_PHOTO_COUNT),
  dishes: z.array(dishSchema).max(MAX_DISH_COUNT),
  hours: openingHoursSchema.nullable(),
});

/** A field that is absent keeps its value. */
const merchantProfileUpdateSchema = merchantProfileInputSchema.partial();
export type MerchantProfileUpdate = z.output<typeof merchantProfileUpdateSchema>;

const editableMerchantSchema = merchantSchema
  .omit({ phoneMasked: true })
  .extend({ phone: z.string().nullable(), listedSpend: z.int().nullable() });
export type EditableMerchant = z.infer<typeof editableMerchantSchema>;

export const merchantProfileEndpoints = {
  getMerchantProfile: {
    method: 'get',
    path: '/merchants/:merchantId/profile',
    access: 'owner',
    response: editableMerchantSchema,
  },
  updateMerchantProfile: {
    method: 'patch',
    path: '/merchants/:merchantId/profile',
    access: 'owner',
    body: merchantProfileUpdateSchema,
    response: editableMerchantSchema,
  },
  createMerchant: {
    method: 'post',
    path: '/admin/merchants',
    access: 'admin',
    body: newMerchantSchema,
    response: z.object({ id: idSchema }),
  },
  getAdminMerchant: {
    method: 'get',
    path: '/admin/merchants/:merchantId',
    access: 'admin',
    response: editableMerchantSchema,
  },
  updateAdminMerchant: {
    method: 'patch',
    path: '/admin/merchants/:merchantId',
    access: 'admin',
    body: merchantProfileUpdateSchema,
    response: editableMerchantSchema,
  },
  closeMerchant: { method: 'post', path: '/admin/merchants/:merchantId/close', access: 'admin', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
