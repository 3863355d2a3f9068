import { createPageSchema, emptySchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';

export const saveEndpoints = {
  listSavedMerchants: {
    method: 'get',
    path: '/me/saved-merchants',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(merchantSummarySchema),
  },
  saveMerchant: { method: 'put', path: '/me/saved-merchants/:merchantId', access: 'user', response: emptySchema },
  unsaveMerchant: { method: 'delete', path: '/me/saved-merchants/:merchantId', access: 'user', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
