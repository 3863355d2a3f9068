import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('blocks a second review within 30 days, and shows the next allowed date', async () => {
  const merchant = await server.createMerchant();
  const { author } = await server.createPublishedReview(merchant);
  await server.advanceClock({ days: 10 });
  await renderApp(`/merchants/${merchant.id}`, { user: author });

  await pressButton('Review');

  expect(await screen.findByText(/Next review allowed: 31 Mar/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your review')).toBeNull();
});
