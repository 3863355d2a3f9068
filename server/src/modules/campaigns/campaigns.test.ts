import { sumAmounts } from '@tandian/contracts';
import { describe, expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import { CAMPAIGN_INPUT, createCampaign, postDraw, postVote } from '../../../testing/campaigns';
import { createDeal, postDealOrder } from '../../../testing/deals';
import { countSuccesses, guest, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { setClock } from '../../../testing/testServer';

async function putCampaign(campaign, changes) {
  return (await createAdmin()).put(`/admin/campaigns/${campaign.id}`, { ...campaign, ...changes });
}

describe('votes', () => {
  it('counts 20 concurrent votes by one user once', async () => {
    const [user, campaign] = [await createUser(), await createCampaign()];

    await runConcurrently(20, () => postVote(user, campaign));

    expect(await readBody(guest.get(`/campaigns/${campaign.id}`))).toMatchObject({ votesA: 1, votesB: 0 });
  });

  it.each(['2027-02-28T23:59:00Z', '2027-03-04T00:00:00Z'])(
    'refuses a vote at %s, outside the campaign',
    async (instant) => {
      const campaign = await createCampaign();
      setClock(instant);

      expect(await readErrorCode(postVote(await createUser(), campaign))).toBe('campaign_not_active');
    },
  );

  it('continues after the budget is spent', async () => {
    expect(await readBody(postVote(await createUser(), await createCampaign({ poolBudget: 0 }), 'B'))).toMatchObject({
      votesB: 1,
      isPoolExhausted: true,
    });
  });
});

describe('draws', () => {
  it('requires a vote in a debate', async () => {
    expect(await readErrorCode(postDraw(await createUser(), await createCampaign()))).toBe('vote_required');
  });

  it('counts 20 concurrent draws by one user once', async () => {
    const [user, campaign] = [await createUser(), await createCampaign({ kind: 'event' })];

    expect(countSuccesses(await runConcurrently(20, () => postDraw(user, campaign)))).toBe(1);
  });

  it('refuses a second draw with the packet already won', async () => {
    const [user, campaign] = [await createUser(), await createCampaign({ kind: 'event' })];
    const { id } = await readBody(postDraw(user, campaign));

    expect((await postDraw(user, campaign)).body.error).toMatchObject({
      code: 'already_drawn',
      details: { redPacket: { id } },
    });
  });

  it('pays out exactly the budget to 200 concurrent draws', async () => {
    const campaign = await createCampaign({ kind: 'event', poolBudget: 5003, minAmount: 100, maxAmount: 800 });
    const users = await runConcurrently(200, () => createUser());

    const responses = await Promise.all(users.map((user) => postDraw(user, campaign)));

    expect(sumAmounts(responses.map(({ body }) => body.amount ?? 0))).toBe(5003);
  });
});

describe('editing', () => {
  it('locks the sides at the first vote', async () => {
    const campaign = await createCampaign();
    await postVote(await createUser(), campaign);

    expect(await readErrorCode(putCampaign(campaign, { sideA: 'Spicy' }))).toBe('campaign_locked');
  });

  it('refuses a budget below the amount already drawn', async () => {
    const campaign = await createCampaign({ kind: 'event' });
    await postDraw(await createUser(), campaign);

    expect(await readErrorCode(putCampaign(campaign, { poolBudget: 799 }))).toBe('budget_below_spent');
  });

  it('refuses a minSpend under five times the largest packet', async () => {
    expect(
      await readErrorCode((await createAdmin()).post('/admin/campaigns', { ...CAMPAIGN_INPUT, minSpend: 3999 })),
    ).toBe('invalid_input');
  });
});

it.each([
  ['04:59', 'deal_not_on_sale'],
  ['05:00', undefined],
  ['06:00', 'deal_not_on_sale'],
])('at %s, an order in a 05:00–06:00 sale gives error %s', async (time, expectedErrorCode) => {
  const deal = await createDeal({ saleStartsAt: '2027-03-01T05:00:00Z', saleEndsAt: '2027-03-01T06:00:00Z' });
  setClock(`2027-03-01T${time}:00Z`);

  expect(await readErrorCode(postDealOrder(await createUser(), deal))).toBe(expectedErrorCode);
});
