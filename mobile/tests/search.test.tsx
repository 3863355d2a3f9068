import { createBounds } from '@tandian/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { usePositionStore } from '@/stores/positionStore';
import { fillField, pressButton, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CITY_CENTER = { lat: 31.22222, lng: 121.45806 };
const SUBURB = { lat: 31.4, lng: 121.3 };

beforeEach(() => usePositionStore.setState({ position: null }));

function createNamedMerchant(name, overrides = {}) {
  return server.createMerchant({ name, nameEn: null, ...CITY_CENTER, ...overrides });
}

async function submitSearch(text) {
  await fillField('Search places', text);
  fireEvent(screen.getByLabelText('Search places'), 'submitEditing');
}

async function moveMap(center) {
  fireEvent(await screen.findByTestId('map'), 'boundsChange', createBounds(center, 500));
}

describe('list', () => {
  it('suggests merchants while typing', async () => {
    await createNamedMerchant('海底捞');
    await renderApp('/search');

    await fillField('Search places', 'haid');

    expect(await screen.findByText('Search for “haid”')).toBeOnTheScreen();
    expect(await screen.findByText('海底捞')).toBeOnTheScreen();
  });

  it('offers a recent search after a restart', async () => {
    const { restartApp } = await renderApp('/search');
    await submitSearch('火锅');
    restartApp();

    fireEvent(await screen.findByLabelText('Search places'), 'focus');
    await pressButton('火锅');

    expect(await screen.findByDisplayValue('火锅')).toBeOnTheScreen();
  });

  it('widens the distance from the empty state', async () => {
    await createNamedMerchant('海底捞', { lat: CITY_CENTER.lat + 0.007 });
    await renderApp('/search');
    await pressButton('Distance');
    await pressControl('radio', '500 m');
    await screen.findByText('No places match. Widen distance.');

    await pressButton('Widen distance');

    expect(await screen.findByText('海底捞')).toBeOnTheScreen();
  });

  it('filters by a spend range', async () => {
    await createNamedMerchant('面馆', { listedSpend: 3000 });
    await createNamedMerchant('海底捞', { listedSpend: 12000 });
    await renderApp('/search');

    await pressButton('Average spend');
    await pressControl('radio', '¥100–¥200');

    await screen.findByText('海底捞');
    expect(screen.queryByText('面馆')).toBeNull();
  });

  it.each([
    [null, 0],
    [CITY_CENTER, 1],
  ])('with position %j offers %i distance sorts', async (position, expectedCount) => {
    await renderApp('/search', { services: { location: { getPosition: async () => position } } });

    await pressButton('Best match');

    await screen.findByRole('radio', { name: 'Top rated' });
    await waitFor(() => expect(screen.queryAllByRole('radio', { name: 'Nearest' })).toHaveLength(expectedCount));
  });

  it('measures distances from a picked point', async () => {
    await createNamedMerchant('海底捞', { ...SUBURB, lat: SUBURB.lat + 0.0018 });
    await renderApp('/search');
    await pressButton('Search area');

    await moveMap(SUBURB);
    await pressButton('Search around here');

    expect(await screen.findByText('200 m')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('shares the keyword with the list', async () => {
    await createNamedMerchant('海底捞');
    await createNamedMerchant('面馆');
    await renderApp('/search');
    await submitSearch('hdl');

    await pressButton('Show map');

    expect(await screen.findByLabelText('海底捞')).toBeOnTheScreen();
  });

  it('shows the card of a pressed marker', async () => {
    await createNamedMerchant('海底捞');
    await renderApp('/search');
    await pressButton('Show map');

    await pressButton('海底捞');

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });

  it('zooms in on a pressed cluster', async () => {
    await createNamedMerchant('海底捞');
    await createNamedMerchant('面馆', { lng: CITY_CENTER.lng + 0.001 });
    await renderApp('/search');
    await pressButton('Show map');

    await pressButton('2 places here');

    expect(await screen.findByLabelText('面馆')).toBeOnTheScreen();
  });

  it('lists 12 merchants that share a coordinate', async () => {
    await server.runConcurrently(12, (index) => createNamedMerchant(`Stall ${index}`));
    await renderApp('/search');
    await pressButton('Show map');

    await pressButton('12 places here');

    expect(await screen.findByRole('heading', { name: '12 places here' })).toBeOnTheScreen();
    // The list is virtualized, and renders 10 rows before it scrolls.
    expect(await screen.findAllByText(/^Stall/)).toHaveLength(10);
  });

  it('returns to the results from an empty viewport', async () => {
    await createNamedMerchant('海底捞');
    await renderApp('/search');
    await pressButton('Show map');
    await moveMap(SUBURB);

    await pressButton('Go to results');

    expect(await screen.findByLabelText('海底捞')).toBeOnTheScreen();
  });

  it('opens a finder on the nearest merchants of its category', async () => {
    await createNamedMerchant('益丰大药房', { ...SUBURB, categoryIds: ['pharmacy'] });
    await createNamedMerchant('面馆', SUBURB);
    await renderApp('/life-tools');

    await pressButton('Pharmacies');

    expect(await screen.findByLabelText('益丰大药房')).toBeOnTheScreen();
  });
});

it('copies the address from the merchant page', async () => {
  await renderApp(`/merchants/${(await server.createMerchant()).id}`);

  await pressButton('Copy address');

  expect(setStringAsync).toHaveBeenCalledWith('静安区 愚园路218号 椒舍');
});
