import { accountDataEndpoints } from './accountData';
import { accountEndpoints } from './accounts';
import { addressEndpoints } from './addresses';
import { administrationEndpoints } from './administration';
import { adminOrderEndpoints } from './adminOrders';
import { blockEndpoints } from './blocks';
import { bookingEndpoints } from './bookings';
import { campaignEndpoints } from './campaigns';
import { cityEndpoints } from './cities';
import { claimEndpoints } from './claims';
import { dealEndpoints } from './deals';
import type { Endpoint } from './endpoint';
import { filmEndpoints } from './films';
import { guideEndpoints } from './guides';
import { hotelEndpoints } from './hotels';
import { mediaEndpoints } from './media';
import { membershipEndpoints } from './memberships';
import { menuEndpoints } from './menus';
import { merchantPageEndpoints } from './merchantPage';
import { merchantProfileEndpoints } from './merchantProfiles';
import { merchantEndpoints } from './merchants';
import { moderationEndpoints } from './moderation';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { productEndpoints } from './products';
import { promotionEndpoints } from './promotions';
import { queueEndpoints } from './queues';
import { rankingEndpoints } from './rankings';
import { recommendationEndpoints } from './recommendations';
import { redPacketEndpoints } from './redPackets';
import { reviewEndpoints } from './reviews';
import { saveEndpoints } from './saves';
import { scanPayEndpoints } from './scanPay';
import { searchEndpoints } from './search';
import { staffEndpoints } from './staff';
import { statementEndpoints } from './statements';
import { systemEndpoints } from './system';
import { takeoutOrderEndpoints } from './takeoutOrders';
import { vehicleEndpoints } from './vehicles';
import { videoEndpoints } from './videos';
import { voucherEndpoints } from './vouchers';
import { watchEndpoints } from './watch';

const endpointGroups: Record<string, Endpoint>[] = [
  accountDataEndpoints,
  accountEndpoints,
  addressEndpoints,
  adminOrderEndpoints,
  administrationEndpoints,
  blockEndpoints,
  bookingEndpoints,
  campaignEndpoints,
  cityEndpoints,
  claimEndpoints,
  dealEndpoints,
  filmEndpoints,
  guideEndpoints,
  hotelEndpoints,
  mediaEndpoints,
  membershipEndpoints,
  menuEndpoints,
  merchantPageEndpoints,
  merchantProfileEndpoints,
  merchantEndpoints,
  moderationEndpoints,
  notificationEndpoints,
  orderEndpoints,
  productEndpoints,
  promotionEndpoints,
  queueEndpoints,
  rankingEndpoints,
  recommendationEndpoints,
  redPacketEndpoints,
  reviewEndpoints,
  saveEndpoints,
  scanPayEndpoints,
  searchEndpoints,
  staffEndpoints,
  statementEndpoints,
  systemEndpoints,
  takeoutOrderEndpoints,
  vehicleEndpoints,
  videoEndpoints,
  voucherEndpoints,
  watchEndpoints,
];

/** Every endpoint with its operation name. The OpenAPI document and the access tests derive from this list. */
export const allEndpoints = endpointGroups.flatMap((group) => Object.entries(group));
