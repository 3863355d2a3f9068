import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/actions';
import { createPaymentLauncher } from './support/createTestServices';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

async function renderCheckout(paymentLauncher = createPaymentLauncher()) {
  const deal = await server.createDeal();
  await renderApp(`/deals/${deal.id}/checkout`, { user: await server.createUser(), services: { paymentLauncher } });
  await screen.findByRole('button', { name: 'Pay ¥168.00', disabled: false });
  return deal;
}

it('shows "Payment failed" after a declined payment', async () => {
  await renderCheckout(createPaymentLauncher('declined', 'failed'));

  await pressButton('Pay ¥168.00');

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
});

it('finds the payment by polling when the payment app never returns', async () => {
  const launchPayment = jest.fn(() => new Promise(() => {}));
  await renderCheckout({ launchPayment });
  await pressButton('Pay ¥168.00');
  await screen.findByText(/Waiting for the payment/);
  await waitFor(() => expect(launchPayment).toHaveBeenCalled());

  await server.settlePayment(launchPayment.mock.calls[0][0]);

  expect(await screen.findByLabelText('Voucher QR code')).toBeOnTheScreen();
});

it('shows the new total when the price changed during checkout', async () => {
  const deal = await renderCheckout();
  await server.putDeal(deal, { price: 18800 });

  await pressButton('Pay ¥168.00');

  expect(await screen.findByText(/The price has changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay ¥188.00' })).toBeOnTheScreen();
});

it('continues the payment of an order from an earlier launch', async () => {
  const user = await server.createUser();
  await server.createDealOrder(user, await server.createDeal());
  await renderApp('/wallet', { user });

  await pressButton('Continue payment');
  await screen.findByText('WeChat Pay');
  await pressButton('Continue payment');

  expect(await screen.findByLabelText('Voucher QR code')).toBeOnTheScreen();
});

it('refunds an unused voucher after confirmation', async () => {
  const user = await server.createUser();
  const [voucher] = await server.buyDeal(user, await server.createDeal());
  await renderApp(`/vouchers/${voucher.id}`, { user });

  await pressButton('Refund ¥168.00');
  await pressButton('Yes, refund');

  expect(await screen.findByText(/refund is on its way/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Voucher QR code')).toBeNull();
});

it('cancels an unpaid order from the orders list', async () => {
  const user = await server.createUser();
  await server.createDealOrder(user, await server.createDeal());
  await renderApp('/orders', { user });

  await pressButton('Signature set for two');
  await pressButton('Cancel');
  await pressButton('Cancel order');

  expect(await screen.findAllByText('Cancelled')).not.toHaveLength(0);
});
