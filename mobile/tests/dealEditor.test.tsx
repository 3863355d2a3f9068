import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

async function fillNewDeal({ originalPrice }) {
  const merchant = await server.createClaimedMerchant();
  await renderApp(`/console/${merchant.id}/deals`, { user: merchant.owner });
  await pressButton('New deal');
  await fillField('Title', 'Lunch for one');
  await fillField('Price', '38.5');
  await fillField('Original price', originalPrice);
  return merchant;
}

it('puts a new deal on sale', async () => {
  const merchant = await fillNewDeal({ originalPrice: '52' });

  await pressButton('Save');

  expect(await screen.findByText('¥38.50')).toBeOnTheScreen();
  expect((await server.fetchMerchant(merchant.id)).deals).toMatchObject([{ title: 'Lunch for one', price: 3850 }]);
});

it('shows a field error when the original price is below the price', async () => {
  await fillNewDeal({ originalPrice: '20' });

  await pressButton('Save');

  expect(await screen.findByText('This can’t be less than the price.')).toBeOnTheScreen();
});

it('asks before discarding unsaved input', async () => {
  await fillNewDeal({ originalPrice: '52' });

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No deals yet')).toBeOnTheScreen();
});
