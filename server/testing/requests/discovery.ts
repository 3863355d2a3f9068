import { buildGuideInput, buildRankingInput, createGuide, putRanking, VENUE_INPUT } from '../discovery';
import { readBody } from '../http';
import { CITY_IDS, createMerchant } from '../merchants';
import { queryDatabase } from '../testServer';
import { defineRequest, POSITION } from './fixture';

const CITY_QUERY = { cityId: CITY_IDS.shanghai, ...POSITION };
const MAP_QUERY = { ...CITY_QUERY, south: 31.2, west: 121.42, north: 31.25, east: 121.46 };
const RANKING_KEY = { cityId: CITY_IDS.shanghai, kind: 'stylist' };
const CITY_INPUT = {
  name: 'Wuzhen',
  nameZh: '乌镇',
  countryCode: 'CN',
  lat: 30.74,
  lng: 120.49,
  currency: 'CNY',
  timeZone: 'Asia/Shanghai',
};

function buildWeddingGuide({ merchant }) {
  return buildGuideInput({ entries: [{ merchantId: merchant.id, venue: VENUE_INPUT }] });
}

async function buildGuideRequest(fixture, body?) {
  return { params: { guideId: (await createGuide(buildWeddingGuide(fixture))).id }, body };
}

function saveRanking({ merchant }) {
  return readBody(putRanking([{ merchantId: merchant.id }]));
}

export const discoveryRequests = {
  listCities: defineRequest(),
  async createCity() {
    const [{ id }] = await queryDatabase(
      'SELECT min(id) + 1 AS id FROM cities WHERE id + 1::bigint NOT IN (SELECT id FROM cities)',
    );
    return { body: { ...CITY_INPUT, id } };
  },

  searchMerchants: defineRequest({ query: { ...CITY_QUERY, query: 'pepper' } }),
  listMapClusters: defineRequest({ query: MAP_QUERY }),
  listMapMerchants: defineRequest({ query: MAP_QUERY }),

  listRecommendations: ({ merchant }) => ({ query: { ...CITY_QUERY, viewedIds: merchant.id } }),
  getPersonalization: defineRequest(),
  setPersonalization: defineRequest({ body: { isEnabled: true } }),
  dismissMerchant: async () => ({ params: { merchantId: (await createMerchant()).id } }),
  clearDismissals: defineRequest(),

  listGuides: defineRequest({ query: { cityId: CITY_IDS.shanghai } }, buildGuideRequest),
  getGuide: buildGuideRequest,
  listGuideEntries: defineRequest({ query: { section: 'wedding', cityId: CITY_IDS.shanghai } }, buildGuideRequest),
  listManagedGuides: defineRequest({}, buildGuideRequest),
  createGuide: (fixture) => ({ body: buildWeddingGuide(fixture) }),
  updateGuide(fixture) {
    const entries = [{ merchantId: fixture.merchant.id, activity: { minAge: 3, maxAge: 8, setting: 'indoor' } }];
    return buildGuideRequest(fixture, buildGuideInput({ section: 'family', entries }));
  },
  deleteGuide: buildGuideRequest,

  getRanking: defineRequest({ params: RANKING_KEY }),
  listManagedRankings: defineRequest({}, saveRanking),
  saveRanking: ({ merchant }) => ({ params: RANKING_KEY, body: buildRankingInput([{ merchantId: merchant.id }]) }),
  deleteRanking: defineRequest({ params: RANKING_KEY }, saveRanking),
};
