import type { Endpoint } from './endpoint';
import { accountEndpoints } from './accounts';
import { cityEndpoints } from './cities';
import { dealEndpoints } from './deals';
import { merchantPageEndpoints } from './merchantPage';
import { merchantEndpoints } from './merchants';
import { moderationEndpoints } from './moderation';
import { orderEndpoints } from './orders';
import { reviewEndpoints } from './reviews';
import { searchEndpoints } from './search';
import { systemEndpoints } from './system';
import { voucherEndpoints } from './vouchers';

const endpointGroups: Record<string, Endpoint>[] = [
  accountEndpoints,
  cityEndpoints,
  dealEndpoints,
  merchantPageEndpoints,
  merchantEndpoints,
  moderationEndpoints,
  orderEndpoints,
  reviewEndpoints,
  searchEndpoints,
  systemEndpoints,
  voucherEndpoints,
];

/** Every endpoint with its operation name. The OpenAPI document and the access tests derive from this list. */
export const allEndpoints = endpointGroups.flatMap((group) => Object.entries(group));
