import { z } from 'zod';
import { categoryIdSchema } from './categories';
import {
  cityIdSchema,
  createListSchema,
  createPageSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_AMOUNT,
  optionalPositionSchema,
  pageQuerySchema,
  queryBooleanSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';

export const MAX_SEARCH_QUERY_LENGTH = 100;

const spendSchema = z.coerce.number<number>().int().min(0).max(MAX_AMOUNT);

/** What the list and the map share. The position is the origin of distances, and defaults to the city centre. */
const searchFiltersSchema = optionalPositionSchema.safeExtend({
  cityId: cityIdSchema,
  query: createTextSchema(0, MAX_SEARCH_QUERY_LENGTH).optional(),
  categoryId: categoryIdSchema.optional(),
  radiusMeters: z.coerce.number<number>().min(1).max(1_000_000).optional(),
  minRating: z.coerce.number<number>().min(0).max(5).optional(),
  minSpend: spendSchema.optional(),
  maxSpend: spendSchema.optional(),
  openNow: queryBooleanSchema.optional(),
  hasDeals: queryBooleanSchema.optional(),
});
export type SearchFilters = z.output<typeof searchFiltersSchema>;

export const searchSortSchema = z.enum(['relevance', 'distance', 'rating', 'spend']);
export type SearchSort = z.infer<typeof searchSortSchema>;

const searchQuerySchema = searchFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  sort: searchSortSchema.default('relevance'),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const boundsSchema = z.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});

const mapClusterSchema = z.object({
  count: z.int(),
  /** The smallest box around the cluster's merchants. */
  bounds: boundsSchema,
  /** Set when `count` is 1. */
  merchant: merchantSummarySchema
    .pick({ id: true, name: true, nameEn: true, categoryIds: true, rating: true })
    .nullable(),
});
export type MapCluster = z.infer<typeof mapClusterSchema>;

export const searchEndpoints = {
  searchMerchants: {
    method: 'get',
    path: '/merchants',
    access: 'public',
    query: searchQuerySchema,
    response: createPageSchema(merchantSummarySchema),
  },
  listMapClusters: {
    method: 'get',
    path: '/map/clusters',
    access: 'public',
    query: searchFiltersSchema.safeExtend(boundsSchema.shape),
    response: createListSchema(mapClusterSchema),
  },
  listMapMerchants: {
    method: 'get',
    path: '/map/merchants',
    access: 'public',
    query: searchQuerySchema.safeExtend(boundsSchema.shape),
    response: createPageSchema(merchantSummarySchema),
  },
} as const satisfies Record<string, Endpoint>;
