import { z } from 'zod';
import { createListSchema } from './common';
import type { Endpoint } from './endpoint';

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

export const cityEndpoints = {
  listCities: { method: 'get', path: '/cities', access: 'public', response: createListSchema(citySchema) },
} as const satisfies Record<string, Endpoint>;
