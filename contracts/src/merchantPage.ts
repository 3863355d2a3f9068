import { z } from 'zod';
import { dealSchema } from './deals';
import type { Endpoint } from './endpoint';
import { photoLinkSchema } from './media';
import { merchantSchema } from './merchants';
import { promotionsSchema } from './promotions';
import { rankedPersonSchema } from './rankings';
import { reviewOverviewSchema } from './reviews';
import { videoSchema } from './videos';

/** Everything that the merchant page shows, so that it loads in one request. */
const merchantPageSchema = merchantSchema.extend({
  ...reviewOverviewSchema.shape,
  deals: z.array(dealSchema),
  promotions: promotionsSchema,
  /** The merchant's own photos. */
  photos: z.array(photoLinkSchema),
  videos: z.array(videoSchema),
  classVideos: z.array(videoSchema),
  rankedPeople: z.array(rankedPersonSchema),
  isSaved: z.boolean(),
});
export type MerchantPage = z.infer<typeof merchantPageSchema>;

export const merchantPageEndpoints = {
  getMerchantPage: { method: 'get', path: '/merchants/:merchantId', access: 'public', response: merchantPageSchema },
} as const satisfies Record<string, Endpoint>;
