import { z } from 'zod';
import {
  cityIdSchema,
  createListSchema,
  createTextSchema,
  emptySchema,
  latitudeSchema,
  longitudeSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { isTimeZone } from './rules/time';

export const citySchema = z.object({
  /** GeoNames id. */
  id: z.int(),
  name: z.string(),
  nameZh: z.string(),
  /** Toneless syllables separated by spaces. */
  pinyin: z.string(),
  countryCode: z.string(),
  countryName: z.string(),
  countryNameZh: z.string(),
  lat: z.number(),
  lng: z.number(),
  currency: z.string(),
  timeZone: z.string(),
});
export type City = z.infer<typeof citySchema>;

export const cityInputSchema = z.object({
  id: z.number().pipe(cityIdSchema),
  name: createTextSchema(1, 60),
  nameZh: createTextSchema(1, 30),
  countryCode: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  lat: z.number().pipe(latitudeSchema),
  lng: z.number().pipe(longitudeSchema),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  timeZone: z.string().trim().refine(isTimeZone, 'must be an IANA time zone such as Asia/Shanghai'),
});
export type CityInput = z.output<typeof cityInputSchema>;

export const cityEndpoints = {
  listCities: { method: 'get', path: '/cities', access: 'public', response: createListSchema(citySchema) },
  createCity: { method: 'post', path: '/admin/cities', access: 'admin', body: cityInputSchema, response: emptySchema },
} as const satisfies Record<string, Endpoint>;
