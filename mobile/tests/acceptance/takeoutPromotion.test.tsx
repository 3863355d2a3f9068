import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function addTwoItemsPriced30() {
  await server.setPromotions(await server.createTakeoutMerchant(), { isSecondHalfPrice: true });
  const app = await renderApp('/takeout', { user: await server.createUser() });
  await pressButton(/Pepper House/);
  await pressButton('Add Mapo tofu');
  await pressButton('Increase Mapo tofu');
  return app;
}

it('shows a subtotal of 45 for two identical items priced 30', async () => {
  await addTwoItemsPriced30();

  expect(await screen.findByText('¥45')).toBeOnTheScreen();
  expect(screen.getByText('You save ¥15')).toBeOnTheScreen();
});

it('keeps the cart after a restart', async () => {
  const { restartApp } = await addTwoItemsPriced30();

  restartApp();
  await pressButton(/Pepper House/);

  expect(await screen.findByText('2 items')).toBeOnTheScreen();
});

it('pays for the cart at a new address and opens tracking', async () => {
  await addTwoItemsPriced30();
  await pressButton('Check out');
  await pressButton('Add an address');
  await fillField('Address', '88 Changde Road');
  await fillField('Contact name', 'Lin');
  await fillField('Phone number', '138 0013 8000');
  await pressButton('Save');
  await fillField('Note (optional)', 'No cutlery');

  await pressButton('Pay ¥50.00');

  expect(await screen.findByText('Waiting for the shop')).toBeOnTheScreen();
  expect(screen.getByText('No cutlery')).toBeOnTheScreen();
  expect(await server.queryDatabase('SELECT status, subtotal FROM orders')).toEqual([
    { status: 'paid', subtotal: 4500 },
  ]);
});

it('moves an order that staff accept to In progress', async () => {
  const { merchant } = await server.buyTakeout(await server.createTakeoutMerchant());
  await renderApp(`/console/${merchant.id}/takeout-orders`, { user: merchant.owner });

  await pressButton('Accept');
  await pressControl('tab', 'In progress');

  expect(await screen.findByText('Start preparing')).toBeOnTheScreen();
});

it('saves a dish with two variants', async () => {
  const merchant = await server.createTakeoutMerchant();
  await renderApp(`/console/${merchant.id}/menu`, { user: merchant.owner });
  await pressButton('Edit Mapo tofu');
  await pressButton('Add a size or option');
  await fillField('Option 1', 'Mild');
  await fillField('Option 2', 'Hot');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'New dish' });
  expect(await server.queryDatabase('SELECT variants FROM menu_items')).toEqual([
    {
      variants: [
        { name: 'Mild', price: 3000 },
        { name: 'Hot', price: 3000 },
      ],
    },
  ]);
});
