import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

async function openReviewList() {
  const merchant = await server.createMerchant();
  await server.createPublishedReview(merchant, { author: await server.createUser({ nickname: 'Priya' }) });
  return renderApp(`/merchants/${merchant.id}/reviews`, { user: await server.createUser() });
}

it('counts a helpful vote', async () => {
  await openReviewList();

  await pressControl('checkbox', 'Helpful');

  expect(await screen.findByRole('checkbox', { name: 'Helpful · 1' })).toBeChecked();
});

it('sends a report to the moderation queue', async () => {
  await openReviewList();

  await pressButton('Review options');
  await pressButton('Report review');
  await pressControl('radio', 'Advertising');
  await pressButton('Send report');

  await screen.findAllByText('Thanks. A moderator will look at it.');
  expect(await server.fetchModerationQueue('reports')).toMatchObject([{ reason: 'advertising' }]);
});

it('opens the menu that a guest pressed after they sign in', async () => {
  const { merchantId } = await server.createPublishedReview(await server.createMerchant());
  await renderApp(`/merchants/${merchantId}/reviews`);
  await pressButton('Review options');

  await fillField('Phone number', '138 0013 8000');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', server.getSignInCode('+8613800138000'));
  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Report review' })).toBeOnTheScreen();
});

it('lists a blocked author in settings', async () => {
  const { restartApp } = await openReviewList();

  await pressButton('Review options');
  await pressButton('Block Priya');
  await pressButton('Block');
  await screen.findAllByText('Blocked');
  restartApp('/settings/blocked-users');

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

it('publishes a reply from the console', async () => {
  const merchant = await server.createClaimedMerchant();
  await server.createPublishedReview(merchant);
  await renderApp(`/console/${merchant.id}/reviews`, { user: merchant.owner });

  await pressButton('Reply');
  await fillField('Your reply', 'Come again soon.');
  await pressButton('Post reply');

  expect(await screen.findByText('Come again soon.')).toBeOnTheScreen();
});

it('takes down a reported review from the queue', async () => {
  const merchant = await server.createMerchant();
  await server.postReport(await server.createUser(), 'review', (await server.createPublishedReview(merchant)).id);
  await renderApp('/admin/moderation', { user: await server.createAdmin() });

  await pressControl('radio', 'Reports 1');
  await pressButton('Take down');
  await pressControl('radio', 'Off topic');
  await pressButton('Take down and notify');

  await screen.findByText('Nothing is waiting.');
  expect(await server.fetchReviews(merchant)).toHaveLength(0);
});

it('shows the reason for a takedown in My reviews', async () => {
  const { id, author } = await server.createPublishedReview(await server.createMerchant());
  await server.takeDownContent('review', id);

  await renderApp('/reviews', { user: author });

  expect(await screen.findByText(/^Not published: Abusive or offensive/)).toBeOnTheScreen();
});

it('lists a saved merchant', async () => {
  const merchant = await server.createMerchant();
  const { restartApp } = await renderApp(`/merchants/${merchant.id}`, { user: await server.createUser() });

  await pressButton('Save this place');
  await screen.findByRole('button', { name: 'Remove from Saved' });
  restartApp('/saved');

  expect(await screen.findByText(/Pepper House/)).toBeOnTheScreen();
});
