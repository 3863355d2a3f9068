import { z } from 'zod';
import {
  cityIdSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';

export const MAX_RANKING_ENTRIES = 50;

export const rankingKindSchema = z.enum(['stylist', 'designer']);
export type RankingKind = z.infer<typeof rankingKindSchema>;

/** A city has at most one ranking of each kind. */
const rankingKeySchema = z.object({ cityId: cityIdSchema, kind: rankingKindSchema });
export type RankingKey = z.output<typeof rankingKeySchema>;

const entryInputSchema = z.object({
  merchantId: idSchema,
  personLabel: createTextSchema(1, 40),
  specialty: createTextSchema(0, 60).default(''),
  /** Stored with one decimal. */
  score: z.number().min(0).max(100),
  stars: z.int().min(1).max(5),
});

export const rankingInputSchema = z.object({
  title: createTextSchema(1, 60),
  criteria: createTextSchema(1, 500),
  rankedOn: dateSchema,
  entries: z.array(entryInputSchema).min(1).max(MAX_RANKING_ENTRIES),
});
export type RankingInput = z.output<typeof rankingInputSchema>;

/** `rank` follows the score, and equal scores share one. */
export const rankedPersonSchema = entryInputSchema.extend({ id: idSchema, kind: rankingKindSchema, rank: z.int() });
export type RankedPerson = z.infer<typeof rankedPersonSchema>;

const rankingSummarySchema = rankingInputSchema.omit({ entries: true }).extend({
  ...rankingKeySchema.shape,
  id: idSchema,
  cityName: z.string(),
  cityNameZh: z.string(),
  createdAt: instantSchema,
});
export type RankingSummary = z.infer<typeof rankingSummarySchema>;

const rankingSchema = rankingSummarySchema.extend({
  entries: z.array(rankedPersonSchema.extend({ merchant: merchantSummarySchema })),
});
export type Ranking = z.infer<typeof rankingSchema>;

export const rankingEndpoints = {
  getRanking: {
    method: 'get',
    path: '/rankings/:cityId/:kind',
    access: 'public',
    params: rankingKeySchema,
    response: z.object({ ranking: rankingSchema.nullable() }),
  },
  listManagedRankings: {
    method: 'get',
    path: '/admin/rankings',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(rankingSummarySchema),
  },
  saveRanking: {
    method: 'put',
    path: '/admin/rankings/:cityId/:kind',
    access: 'admin',
    params: rankingKeySchema,
    body: rankingInputSchema,
    response: emptySchema,
  },
  deleteRanking: {
    method: 'delete',
    path: '/admin/rankings/:cityId/:kind',
    access: 'admin',
    params: rankingKeySchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
