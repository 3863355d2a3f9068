import { createAdmin } from './accounts';
import { readBody } from './http';

export const CAMPAIGN_INPUT = {
  kind: 'debate',
  topic: 'Zongzi: sweet or savoury?',
  sideA: 'Sweet',
  sideB: 'Savoury',
  rules: 'One vote and one draw for each person.',
  startsAt: '2027-03-01T00:00:00Z',
  endsAt: '2027-03-04T00:00:00Z',
  poolBudget: 100_000,
  minAmount: 800,
  maxAmount: 800,
  minSpend: 5000,
  validityDays: 7,
};

export async function createCampaign(overrides = {}) {
  const admin = await createAdmin();
  return readBody(admin.post('/admin/campaigns', { ...CAMPAIGN_INPUT, ...overrides }));
}

export function postVote(user, campaign, side = 'A') {
  return user.post(`/campaigns/${campaign.id}/votes`, { side });
}

export function postDraw(user, campaign) {
  return user.post(`/campaigns/${campaign.id}/draws`);
}

export async function createRedPacket(user, { amount = 800, minSpend = 5 * amount } = {}) {
  return readBody(
    postDraw(user, await createCampaign({ kind: 'event', minAmount: amount, maxAmount: amount, minSpend })),
  );
}

export async function fetchRedPackets(user) {
  return (await readBody(user.get('/red-packets'))).items;
}
