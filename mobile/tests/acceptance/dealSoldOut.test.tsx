import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('takes the buyer of the last unit to the voucher', async () => {
  const deal = await server.createDeal({ stock: 1 });
  await renderApp(`/deals/${deal.id}`, { user: await server.createUser() });

  await pressButton('Buy');
  await pressButton('Pay ¥168.00');

  expect(await screen.findByLabelText('Voucher QR code')).toBeOnTheScreen();
});

it('shows "Sold out" to a buyer who was in checkout when the last unit sold', async () => {
  const deal = await server.createDeal({ stock: 1 });
  await renderApp(`/deals/${deal.id}/checkout`, { user: await server.createUser() });
  await screen.findByRole('button', { name: 'Pay ¥168.00', disabled: false });
  await server.buyDeal(await server.createUser(), deal);

  await pressButton('Pay ¥168.00');

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});
