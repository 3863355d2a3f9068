import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('counts a vote for side A', async () => {
  await server.createCampaign();
  await renderApp('/', { user: await server.createUser() });

  await pressButton('Zongzi: sweet or savoury?');
  await pressButton('Vote Sweet');

  expect(await screen.findByText('1 vote')).toBeOnTheScreen();
  expect(await server.queryDatabase('SELECT votes_a, votes_b FROM campaigns')).toEqual([{ votes_a: 1, votes_b: 0 }]);
});

it('draws one packet after the vote, and no second one', async () => {
  const [user, campaign] = [await server.createUser(), await server.createCampaign()];
  await server.postVote(user, campaign);
  await renderApp(`/campaigns/${campaign.id}`, { user });

  await pressButton('Draw a red packet');

  expect(await screen.findByText('¥8')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Draw a red packet' })).toBeNull();
  expect(await server.readErrorCode(server.postDraw(user, campaign))).toBe('already_drawn');
});

it('shows "All packets claimed" when the budget is spent', async () => {
  const campaign = await server.createCampaign({ kind: 'event', poolBudget: 800 });
  await server.postDraw(await server.createUser(), campaign);

  await renderApp(`/campaigns/${campaign.id}`);

  expect(await screen.findByText('All packets claimed')).toBeOnTheScreen();
});

it('removes a packet at checkout, with a notice, when the order falls below its minimum', async () => {
  const [user, deal] = [await server.createUser(), await server.createDeal({ price: 3000 })];
  await server.createRedPacket(user, { amount: 800, minSpend: 5000 });
  await renderApp(`/deals/${deal.id}/checkout`, { user });
  await pressButton('Increase Quantity');
  await screen.findByRole('button', { name: 'Pay ¥52.00' });

  await pressButton('Decrease Quantity');

  expect(await screen.findByText(/red packet was removed/)).toBeOnTheScreen();
});
