import {
  campaignEndpoints,
  cityEndpoints,
  type Endpoint,
  guideEndpoints,
  membershipEndpoints,
  merchantPageEndpoints,
  recommendationEndpoints,
  redPacketEndpoints,
  searchEndpoints,
  voucherEndpoints,
} from '@tandian/contracts';

export interface OfflineQuery {
  endpoint: Endpoint;
  /** How many of the endpoint's most recent queries are stored. */
  maxCount: number;
  /** The default is the first page. */
  maxPageCount?: number;
}

/** The only responses that are stored on the phone. */
export const OFFLINE_QUERIES: OfflineQuery[] = [
  { endpoint: cityEndpoints.listCities, maxCount: 1 },
  { endpoint: campaignEndpoints.listActiveCampaigns, maxCount: 1 },
  { endpoint: recommendationEndpoints.listRecommendations, maxCount: 3 },
  { endpoint: guideEndpoints.listGuides, maxCount: 4 },
  { endpoint: searchEndpoints.searchMerchants, maxCount: 20 },
  { endpoint: merchantPageEndpoints.getMerchantPage, maxCount: 25 },
  { endpoint: voucherEndpoints.listVouchers, maxCount: 10, maxPageCount: 20 },
  { endpoint: redPacketEndpoints.listRedPackets, maxCount: 3 },
  { endpoint: membershipEndpoints.listMembershipCards, maxCount: 1 },
  { endpoint: membershipEndpoints.getMembership, maxCount: 20 },
];
