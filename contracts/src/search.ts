import { z } from 'zod';
import { categoryIdSchema } from './categories';
import {
  cityIdSchema,
  createPageSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';

const searchQuerySchema = pageQuerySchema.extend({
  cityId: cityIdSchema,
  query: createTextSchema(0, 100).optional(),
  categoryId: categoryIdSchema.optional(),
  /** The origin of distances. The default is the city centre. */
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  sort: z.enum(['distance', 'rating']).default('rating'),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchEndpoints = {
  searchMerchants: {
    method: 'get',
    path: '/merchants',
    access: 'public',
    query: searchQuerySchema,
    response: createPageSchema(merchantSummarySchema),
  },
} as const satisfies Record<string, Endpoint>;
