import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatCode } from '@tandian/contracts';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { waitUntilStored } from '../support/storage';

const THREE_DAYS_MS = 3 * 24 * 60 * 60_000;

afterEach(() => jest.restoreAllMocks());

/** A buyer who has seen the merchant page, has never opened the wallet, and then loses the network. */
async function goOfflineWithVoucher() {
  const [user, deal] = [await server.createUser(), await server.createDeal()];
  const [voucher] = await server.buyDeal(user, deal);
  const app = await renderApp(`/merchants/${deal.merchantId}`, { user });
  await waitUntilStored(voucher.code);
  await screen.findByRole('button', { name: 'Buy' });
  app.services.network.setOnline(false);
  return { ...app, deal, voucher };
}

it('shows the wallet as cached', async () => {
  const { restartApp } = await goOfflineWithVoucher();

  restartApp('/wallet');

  expect(await screen.findByText('Signature set for two')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · cached/)).toBeOnTheScreen();
});

it('disables Buy on a cached deal, and says why', async () => {
  const { restartApp, deal } = await goOfflineWithVoucher();

  restartApp(`/deals/${deal.id}`);

  expect(await screen.findByRole('button', { name: 'Buy' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

it('shows the QR code after a cold start days later, with an expired access token and no request', async () => {
  const { restartApp, voucher } = await goOfflineWithVoucher();
  await server.expireAccessTokens();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + THREE_DAYS_MS);
  const sendRequest = jest.spyOn(XMLHttpRequest.prototype, 'send');

  restartApp('/wallet');
  await pressButton('Signature set for two');

  expect(await screen.findByLabelText('Voucher QR code')).toBeOnTheScreen();
  expect(screen.getByText(formatCode(voucher.code))).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

it('refreshes on reconnection without a tap', async () => {
  const { restartApp, services, deal, voucher } = await goOfflineWithVoucher();
  restartApp('/wallet');
  await screen.findByText('Signature set for two');
  await server.postRedemption(deal.merchant, voucher.code);

  services.network.setOnline(true);

  expect(await screen.findByText('No vouchers here')).toBeOnTheScreen();
});

it('caches a voucher at purchase', async () => {
  const [user, deal] = [await server.createUser(), await server.createDeal()];
  await renderApp(`/deals/${deal.id}/checkout`, { user });

  await pressButton('Pay ¥168.00');
  await screen.findByLabelText('Voucher QR code');

  await waitUntilStored((await server.fetchVouchers(user))[0].code);
});

it('caches unused vouchers beyond the first page', async () => {
  const [user, deal] = [await server.createUser(), await server.createDeal({ perUserLimit: 30 })];
  const [oldestVoucher] = await server.buyDeal(user, deal);
  await server.runConcurrently(2, () => server.buyDeal(user, deal, 10));

  await renderApp('/me', { user });

  await waitUntilStored(oldestVoucher.code);
});

it.each(['{"state":', '{"version":1,"queries":[7],"state":{"city":7}}'])(
  'launches when every stored value is %s',
  async (corruptText) => {
    const { restartApp, services } = await goOfflineWithVoucher();
    await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, corruptText]));

    restartApp('/');
    services.network.setOnline(true);

    expect(await screen.findByRole('heading', { name: /Choose your city|Popular/ })).toBeOnTheScreen();
  },
);
