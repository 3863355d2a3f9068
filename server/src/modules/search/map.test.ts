import { expect, it } from 'vitest';
import { readErrorCode, runConcurrently } from '../../../testing/http';
import { createMerchant } from '../../../testing/merchants';
import { fetchSearchResults, getSearchResponse } from '../../../testing/search';

const VIEWPORT = { south: 31.1, west: 121.3, north: 31.4, east: 121.6 };

function fetchClusters(query = {}) {
  return fetchSearchResults({ ...VIEWPORT, ...query }, '/map/clusters');
}

function sumCounts(clusters) {
  return clusters.reduce((sum, cluster) => sum + cluster.count, 0);
}

it('counts every match in the viewport, beyond one page', async () => {
  await runConcurrently(70, (index) => createMerchant({ lat: 31.11 + index * 0.004 }));
  await createMerchant({ lat: 31.41 });

  expect(sumCounts(await fetchClusters())).toBe(70);
});

it('describes the only match at a shared coordinate', async () => {
  await createMerchant();
  const { id } = await createMerchant({ name: '小成都面馆' });

  expect(await fetchClusters({ query: '面' })).toMatchObject([{ count: 1, merchant: { id, name: '小成都面馆' } }]);
});

it('applies the radius', async () => {
  await createMerchant({ lat: 31.2, lng: 121.4 });
  await createMerchant({ lat: 31.3, lng: 121.4 });

  expect(sumCounts(await fetchClusters({ lat: 31.2, lng: 121.4, radiusMeters: 1000 }))).toBe(1);
});

it('joins close merchants on both sides of a cell edge', async () => {
  await createMerchant({ lng: 121.4999 });
  await createMerchant({ lng: 121.5001 });

  expect(await fetchClusters()).toMatchObject([
    { count: 2, merchant: null, bounds: { west: 121.4999, east: 121.5001 } },
  ]);
});

it('lists the 12 merchants at one coordinate by the bounds of their cluster', async () => {
  await runConcurrently(12, () => createMerchant());
  await createMerchant({ lat: 31.39 });
  const [{ bounds }] = await fetchClusters();

  expect(await fetchSearchResults({ ...bounds, limit: 5 }, '/map/merchants')).toHaveLength(12);
});

it('refuses inverted bounds', async () => {
  expect(await readErrorCode(getSearchResponse({ ...VIEWPORT, south: 32 }, '/map/clusters'))).toBe('invalid_input');
});

it('accepts an origin that is too close to zero for a float8 product', async () => {
  await createMerchant();

  expect(await fetchSearchResults({ lat: 5e-324, lng: 5e-324 })).toHaveLength(1);
});
