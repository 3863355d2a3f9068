import { createDailyHours } from '@tandian/contracts';
import { beforeEach, expect, it } from 'vitest';
import { createUserWithSaves, fetchRecommendations } from '../../../testing/discovery';
import { guest } from '../../../testing/http';
import { CITY_IDS, createMerchant } from '../../../testing/merchants';
import { createPublishedReview } from '../../../testing/reviews';
import { runDueWork } from '../../../testing/testServer';

let source;

beforeEach(async () => {
  source = await createMerchant();
});

async function fetchNames(query = {}) {
  await runDueWork();
  return (await fetchRecommendations(guest, { viewedIds: source.id, ...query })).map((item) => item.name);
}

async function createNeighbor(overrides) {
  const neighbor = await createMerchant(overrides);
  await createUserWithSaves(source, neighbor);
  return neighbor;
}

it('ranks the merchant with more co-visits first', async () => {
  await createNeighbor({ name: 'Once' });
  await createUserWithSaves(source, await createNeighbor({ name: 'Twice' }));

  expect(await fetchNames()).toEqual(['Twice', 'Once']);
});

it('ranks the nearer of two equally similar merchants first', async () => {
  await createNeighbor({ name: 'Far', lat: 31.4 });
  await createNeighbor({ name: 'Near' });

  expect(await fetchNames({ lat: source.lat, lng: source.lng })).toEqual(['Near', 'Far']);
});

it('ranks an open merchant before a closed one', async () => {
  await createNeighbor({ name: 'Closed', hours: createDailyHours({ open: '18:00', close: '22:00' }) });
  await createNeighbor({ name: 'Open' });

  expect(await fetchNames()).toEqual(['Open', 'Closed']);
});

it('alternates categories among equally similar merchants', async () => {
  for (const categoryId of ['cafe', 'cafe', 'cafe', 'bar']) {
    await createNeighbor({ name: categoryId, categoryIds: [categoryId] });
  }

  expect((await fetchNames()).slice(0, 2).sort()).toEqual(['bar', 'cafe']);
});

it('falls back to category and rating for a merchant without co-visits', async () => {
  await createPublishedReview(await createMerchant({ name: 'Fair' }), { stars: 3 });
  await createPublishedReview(await createMerchant({ name: 'Good' }), { stars: 5 });
  await createMerchant({ name: 'Salon', categoryIds: ['hair'] });

  expect(await fetchNames()).toEqual(['Good', 'Fair']);
});

it('leaves out a merchant of another city', async () => {
  await createNeighbor({ cityId: CITY_IDS.kyoto });

  expect(await fetchNames()).toEqual([]);
});

it('names the source that contributed most', async () => {
  const neighbor = await createNeighbor({});
  const weakSource = await createMerchant();
  await createUserWithSaves(source, weakSource, neighbor);
  await runDueWork();

  const items = await fetchRecommendations(guest, { viewedIds: `${weakSource.id},${source.id}` });

  expect(items).toMatchObject([{ id: neighbor.id, reason: { merchant: { id: source.id } } }]);
});

it("prefers the reviewers' dish to the merchant's own pick", async () => {
  const neighbor = await createMerchant({ dishes: [{ name: 'Rice', mediaId: null }] });
  await createPublishedReview(neighbor, { dishes: ['Mapo tofu'] });

  expect(await fetchRecommendations(guest, { viewedIds: source.id })).toMatchObject([{ topDish: 'Mapo tofu' }]);
});
