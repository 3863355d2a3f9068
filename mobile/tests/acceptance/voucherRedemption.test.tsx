import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, scanCode } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function createPaidVoucher() {
  const [buyer, deal] = [await server.createUser(), await server.createDeal()];
  const [voucher] = await server.buyDeal(buyer, deal);
  return { buyer, voucher, merchant: deal.merchant };
}

it('shows an unused voucher with a 12-character code in the wallet', async () => {
  const { buyer } = await createPaidVoucher();
  await renderApp('/wallet', { user: buyer });

  await pressButton('Signature set for two');

  expect(await screen.findByText(/^\w{4} \w{4} \w{4}$/)).toBeOnTheScreen();
  expect(screen.getByText('Unused · valid to 31 Mar')).toBeOnTheScreen();
});

it('marks a voucher used when the merchant scans it', async () => {
  const { buyer, voucher, merchant } = await createPaidVoucher();
  await renderApp(`/console/${merchant.id}`, { user: await server.createStaff(merchant) });

  await pressButton('Redeem a voucher');
  await scanCode(voucher.code);

  expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
  expect(await server.fetchVouchers(buyer)).toMatchObject([{ status: 'used' }]);
});

it('sends one request for five scanner callbacks', async () => {
  const { voucher, merchant } = await createPaidVoucher();
  await renderApp(`/console/${merchant.id}/redeem`, { user: merchant.owner });
  const viewfinder = await screen.findByTestId('viewfinder');
  const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open');

  for (let index = 0; index < 5; index += 1) {
    fireEvent(viewfinder, 'scan', voucher.code);
  }
  await screen.findByText('Redeemed');

  expect(openRequest.mock.calls.filter(([, url]) => url.endsWith('/redemptions'))).toHaveLength(1);
});

it('refuses a typed code that was already used, with the time', async () => {
  const { voucher, merchant } = await createPaidVoucher();
  await server.postRedemption(merchant, voucher.code);
  await renderApp(`/console/${merchant.id}/redeem`, { user: merchant.owner });

  await fillField('Voucher code', voucher.code.toLowerCase());
  await pressButton('Redeem');

  expect(await screen.findByText(/Already used · Today 12:0\d/)).toBeOnTheScreen();
});
