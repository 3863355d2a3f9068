import { createUser } from '../accounts';
import { CAMPAIGN_INPUT, createCampaign, createRedPacket, postVote } from '../campaigns';
import { createDeal } from '../deals';
import { readBody } from '../http';
import { defineRequest, memoizeByFixture } from './fixture';

const LEVELS = [
  { name: 'Member', minPoints: 0, benefits: '' },
  { name: 'Gold', minPoints: 500, benefits: 'Free tea' },
];

const ensureCampaign = memoizeByFixture(() => createCampaign({ poolBudget: 10_000_000 }));
const ensureTimeLimitedDeal = memoizeByFixture(({ merchant }) =>
  createDeal({ merchant, saleEndsAt: CAMPAIGN_INPUT.endsAt }),
);

async function buildCampaignRequest(fixture) {
  return { params: { campaignId: (await ensureCampaign(fixture)).id } };
}

async function buildCampaignInput(fixture) {
  return { ...CAMPAIGN_INPUT, dealIds: [(await ensureTimeLimitedDeal(fixture)).id] };
}

function joinMembership({ user, merchant }) {
  return readBody(user.post(`/merchants/${merchant.id}/membership-cards`));
}

export const campaignRequests = {
  listActiveCampaigns: defineRequest({}, ensureCampaign),
  getCampaign: buildCampaignRequest,
  castVote: async (fixture) => ({
    ...(await buildCampaignRequest(fixture)),
    caller: await createUser(),
    body: { side: 'A' },
  }),
  async drawRedPacket(fixture) {
    const caller = await createUser();
    await readBody(postVote(caller, await ensureCampaign(fixture)));
    return { ...(await buildCampaignRequest(fixture)), caller };
  },
  listManagedCampaigns: defineRequest({}, ensureCampaign),
  getManagedCampaign: buildCampaignRequest,
  createCampaign: async (fixture) => ({ body: await buildCampaignInput(fixture) }),
  updateCampaign: async (fixture) => ({
    params: { campaignId: (await createCampaign()).id },
    body: await buildCampaignInput(fixture),
  }),
  searchTimeLimitedDeals: defineRequest({ query: { query: 'set' } }, ensureTimeLimitedDeal),
  listRedPackets: defineRequest({}, ({ user }) => createRedPacket(user)),

  getPromotions: defineRequest(),
  updatePromotions: defineRequest({
    body: { scanDiscountBasisPoints: 1200, isSecondHalfPrice: true, freeDeliveryMinSubtotal: 9900 },
  }),

  getMembership: defineRequest({}, joinMembership),
  joinMembership: async () => ({ caller: await createUser() }),
  listMembershipCards: defineRequest({}, joinMembership),
  updateMembershipLevels: defineRequest({ body: { levels: LEVELS } }),
  lookUpMember: async (fixture) => ({ body: { code: (await joinMembership(fixture)).card.code } }),
};
