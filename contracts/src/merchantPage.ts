import { z } from 'zod';
import { dealSchema } from './deals';
import type { Endpoint } from './endpoint';
import { merchantSchema } from './merchants';
import { reviewOverviewSchema } from './reviews';

/** Everything that the merchant page shows, so that it loads in one request. */
const merchantPageSchema = merchantSchema.extend({ ...reviewOverviewSchema.shape, deals: z.array(dealSchema) });
export type MerchantPage = z.infer<typeof merchantPageSchema>;

export const merchantPageEndpoints = {
  getMerchantPage: { method: 'get', path: '/merchants/:merchantId', access: 'public', response: merchantPageSchema },
} as const satisfies Record<string, Endpoint>;
