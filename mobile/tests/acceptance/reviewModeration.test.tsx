import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('shows a posted review as pending', async () => {
  const merchant = await server.createMerchant();
  await renderApp(`/merchants/${merchant.id}`, { user: await server.createUser() });

  await pressButton('Review');
  await pressControl('radio', 'Overall: 4 out of 5 stars');
  await fillField('Your review', 'Great noodles here!!');
  await pressButton('Post review');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('shows 4.0 from 1 review after the admin approves it', async () => {
  const merchant = await server.createMerchant();
  await server.createReview(await server.createUser(), merchant, { stars: 4 });
  const { restartApp } = await renderApp('/admin/moderation', { user: await server.createAdmin() });

  await pressButton('Approve');
  await screen.findByText('Nothing is waiting.');
  restartApp(`/merchants/${merchant.id}`);

  expect(await screen.findByText('4.0')).toBeOnTheScreen();
  expect(screen.getByText(/^1 review\b/)).toBeOnTheScreen();
});

it('shows the length error beside a short text', async () => {
  const merchant = await server.createMerchant();
  await renderApp(`/merchants/${merchant.id}/write-review`, { user: await server.createUser() });

  await fillField('Your review', '👍'.repeat(8));
  await pressButton('Post review');

  expect(await screen.findByText('Write at least 15 characters.')).toBeOnTheScreen();
});
