import { buildPayLink } from '@tandian/contracts';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, scanCode } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function enterBill(text) {
  const merchant = await server.createScanPayMerchant(1200);
  await renderApp('/scan', { user: await server.createUser() });
  await scanCode(buildPayLink(merchant.payCode));
  await fillField('Bill amount', text);
  await pressButton('Continue');
}

it('charges 88.00 for a bill of 100 with a 12% discount', async () => {
  await enterBill('100');

  await pressButton('Pay ¥88.00');

  expect(await screen.findByText('Paid to Pepper House')).toBeOnTheScreen();
  expect(await server.queryDatabase('SELECT total FROM orders')).toEqual([{ total: 8800 }]);
});

it.each([
  ['1.234', /Enter an amount such as/],
  ['0', /too small/],
])('shows a field error for a bill of %s', async (text, expectedMessage) => {
  await enterBill(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('does not open a QR code that is not ours', async () => {
  await renderApp('/scan');

  await scanCode('https://example.com/pay/ABCD2345');

  expect(await screen.findByText('That isn’t a Tandian payment code.')).toBeOnTheScreen();
});

it('offers manual code entry when the camera is denied', async () => {
  const merchant = await server.createScanPayMerchant();
  await renderApp('/scan', {
    user: await server.createUser(),
    services: { camera: { requestPermission: async () => false } },
  });
  await screen.findByText(/needs the camera/);

  await fillField('Merchant code', merchant.payCode.toLowerCase());
  await pressButton('Continue');

  expect(await screen.findByText('12% off the bill')).toBeOnTheScreen();
});
