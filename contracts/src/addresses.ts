import { z } from 'zod';
import { createListSchema, createTextSchema, emptySchema, idSchema, phoneSchema } from './common';
import type { Endpoint } from './endpoint';

export const addressInputSchema = z.object({
  text: createTextSchema(1, 200),
  contactName: createTextSchema(1, 40),
  contactPhone: phoneSchema,
  pin: z.object({ lat: z.number().min(-85).max(85), lng: z.number().min(-180).max(180) }),
});
export type AddressInput = z.output<typeof addressInputSchema>;

export const addressSchema = addressInputSchema.extend({ id: idSchema, contactPhone: z.string() });
export type Address = z.infer<typeof addressSchema>;

export const addressEndpoints = {
  listAddresses: { method: 'get', path: '/me/addresses', access: 'user', response: createListSchema(addressSchema) },
  createAddress: {
    method: 'post',
    path: '/me/addresses',
    access: 'user',
    body: addressInputSchema,
    response: addressSchema,
  },
  updateAddress: {
    method: 'put',
    path: '/me/addresses/:addressId',
    access: 'user',
    body: addressInputSchema,
    response: addressSchema,
  },
  deleteAddress: { method: 'delete', path: '/me/addresses/:addressId', access: 'user', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
