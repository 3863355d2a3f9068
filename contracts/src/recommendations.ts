import { z } from 'zod';
import { cityIdSchema, emptySchema, idSchema, optionalPositionSchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';

export const MAX_VIEWED_MERCHANTS = 20;
export const MAX_GUEST_DISMISSALS = 100;

/** Comma-separated ids. */
function createIdListSchema(maxCount: number) {
  return z
    .string()
    .default('')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(maxCount));
}

const recommendationQuerySchema = optionalPositionSchema.safeExtend({
  cityId: cityIdSchema,
  /** Newest first. The server stores neither list. */
  viewedIds: createIdListSchema(MAX_VIEWED_MERCHANTS),
  dismissedIds: createIdListSchema(MAX_GUEST_DISMISSALS),
});
export type RecommendationQuery = z.output<typeof recommendationQuerySchema>;

const signalKindSchema = z.enum(['ordered', 'booked', 'saved', 'reviewed', 'viewed']);
export type SignalKind = z.infer<typeof signalKindSchema>;

const recommendationSchema = merchantSummarySchema.extend({
  /** The caller's own action that contributed most to the score. */
  reason: z.object({
    kind: signalKindSchema,
    merchant: merchantSummarySchema.pick({ id: true, name: true, nameEn: true }),
  }),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

const recommendationFeedSchema = z.object({ items: z.array(recommendationSchema), isPersonalized: z.boolean() });
export type RecommendationFeed = z.infer<typeof recommendationFeedSchema>;

const personalizationSchema = z.object({ isEnabled: z.boolean(), dismissalCount: z.int() });
export type Personalization = z.infer<typeof personalizationSchema>;

export const recommendationEndpoints = {
  listRecommendations: {
    method: 'get',
    path: '/recommendations',
    access: 'public',
    query: recommendationQuerySchema,
    response: recommendationFeedSchema,
  },
  getPersonalization: { method: 'get', path: '/me/personalization', access: 'user', response: personalizationSchema },
  setPersonalization: {
    method: 'put',
    path: '/me/personalization',
    access: 'user',
    body: personalizationSchema.pick({ isEnabled: true }),
    response: emptySchema,
  },
  dismissMerchant: {
    method: 'put',
    path: '/me/dismissed-merchants/:merchantId',
    access: 'user',
    response: emptySchema,
  },
  clearDismissals: { method: 'delete', path: '/me/dismissed-merchants', access: 'user', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
