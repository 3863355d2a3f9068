import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

describe('For you', () => {
  async function viewMerchantAsGuest() {
    const merchant = await server.createMerchant();
    await server.createMerchant({ nameEn: 'Little Chengdu' });
    await renderApp(`/merchants/${merchant.id}`);
    await screen.findByRole('button', { name: 'Review' });
    await pressButton('Back');
  }

  it("follows a guest's viewed merchant", async () => {
    await viewMerchantAsGuest();

    expect(await screen.findByText('Because you viewed Pepper House')).toBeOnTheScreen();
  });

  it('removes a card after "Not interested"', async () => {
    await viewMerchantAsGuest();

    await pressButton('Not interested in Little Chengdu');

    expect(await screen.findByText(/Explore a few places/)).toBeOnTheScreen();
  });

  it.each([
    ['a guest', () => null],
    ['an account', () => server.createUser()],
  ])('can be switched off by %s', async (_label, createViewer) => {
    await renderApp('/settings/personalization', { user: await createViewer() });

    fireEvent(await screen.findByLabelText('Personalized suggestions'), 'valueChange', false);
    await pressButton('Back');

    expect(await screen.findByText('Personalized suggestions are off.')).toBeOnTheScreen();
  });
});

it('switches the city from the overseas section', async () => {
  await renderApp('/');

  await pressButton('Overseas');
  await pressControl('radio', 'Japan');
  await pressButton('Explore Kyoto');

  expect(await screen.findByText('Popular in Kyoto')).toBeOnTheScreen();
});

it('drafts, previews and publishes a wedding guide', async () => {
  await server.createMerchant({ nameEn: 'Rose Hall' });
  await renderApp('/admin/guides', { user: await server.createAdmin() });
  await pressButton('New guide');
  await pressButton('Shanghai');
  await pressButton('Add a place');
  await pressButton(/Rose Hall/);
  const fields = {
    Title: 'Banquet halls',
    Author: 'Shen Yu',
    Text: 'Count your tables first.',
    'Author’s note': 'Book early.',
    'Number of tables': '42',
    'Price per table': '6888',
    Strengths: 'No pillars',
    Weaknesses: 'Shared lobby',
  };
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }

  await pressButton('Save draft and preview');
  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Unpublish' })).toBeOnTheScreen();
  expect(screen.getByText('¥6,888')).toBeOnTheScreen();
});

it('creates a ranking', async () => {
  await server.createMerchant({ nameEn: 'Silk Hair Studio' });
  await renderApp('/admin/rankings', { user: await server.createAdmin() });
  await pressButton('New ranking');
  await pressButton('Shanghai');
  await fillField('Title', 'Best stylists');
  await fillField('Criteria', 'Three visits each.');
  await pressButton('Add from a salon');
  await pressButton(/Silk Hair Studio/);
  await fillField('Name', 'Kevin');

  await pressButton('Save');

  expect(await screen.findByText('Best stylists')).toBeOnTheScreen();
});

it.each(['Near me', '静安区'])('narrows the stylists to %s', async (areaLabel) => {
  const centralSalon = await server.createMerchant();
  const distantSalon = await server.createMerchant({ district: '青浦区', lng: 121.1 });
  await server.putRanking([
    { merchantId: centralSalon.id, personLabel: 'Kevin' },
    { merchantId: distantSalon.id, personLabel: 'Mia' },
  ]);
  await renderApp('/rankings');

  await pressControl('radio', areaLabel);

  expect(screen.getByText('Kevin')).toBeOnTheScreen();
  expect(screen.queryByText('Mia')).toBeNull();
});

it('adds a product and posts its first review', async () => {
  await renderApp('/cosmetics', { user: await server.createUser() });
  await pressButton('Review a product');
  await pressButton('Add a product');
  await fillField('Brand', 'Dewmoss');
  await fillField('Product name', 'Barrier Cream');
  await pressButton('Continue to review');
  await pressControl('radio', 'Overall: 4 out of 5 stars');
  await fillField('Your review', 'Rich enough for the winter.');

  await pressButton('Post review');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
