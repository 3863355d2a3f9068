import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

async function requestCode() {
  await fillField('Phone number', '138 0013 8000');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return server.getSignInCode('+8613800138000');
}

it('returns a guest to checkout after sign-in', async () => {
  const deal = await server.createDeal();
  await renderApp(`/deals/${deal.id}`);
  await pressButton('Buy');

  await fillField('6-digit code', await requestCode());
  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Pay ¥168.00' })).toBeOnTheScreen();
});

it('shows the attempts left after an incorrect code', async () => {
  await renderApp('/sign-in');

  await fillField('6-digit code', (await requestCode()) === '000000' ? '111111' : '000000');
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong code. Attempts left: 4')).toBeOnTheScreen();
});
