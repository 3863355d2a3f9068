import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('asks for a city, then shows the category grid and an empty "For you"', async () => {
  await server.createPublishedReview(await server.createMerchant());
  await renderApp('/', { cityId: null });
  expect(await screen.findByText('Choose your city')).toBeOnTheScreen();

  await pressButton('Shanghai');

  expect(await screen.findByRole('button', { name: 'Food' })).toBeOnTheScreen();
  expect(await screen.findByText(/Explore a few places/)).toBeOnTheScreen();
});

it.each(['Kyoto', '京都', 'jingdu', 'kyotto'])('finds Kyoto by "%s"', async (searchText) => {
  await renderApp('/', { cityId: null });

  await fillField('Search cities', searchText);

  expect(await screen.findByRole('button', { name: 'Kyoto' })).toBeOnTheScreen();
});

it('picks the nearest city with "Locate me"', async () => {
  await renderApp('/', {
    cityId: null,
    services: { location: { getPosition: async () => ({ lat: 35, lng: 135.77 }) } },
  });

  await pressButton('Locate me');

  expect(await screen.findByText('Popular in Kyoto')).toBeOnTheScreen();
});

it('offers the list when location is denied', async () => {
  await renderApp('/', { cityId: null });

  await pressButton('Locate me');

  expect(await screen.findByText(/couldn’t get your location/)).toBeOnTheScreen();
});
