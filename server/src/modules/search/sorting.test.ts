import { expect, it } from 'vitest';
import { readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createMerchant } from '../../../testing/merchants';
import {
  createMerchantWithRating,
  fetchSearchResults,
  getSearchResponse,
  searchMerchantNames,
} from '../../../testing/search';

const ORIGIN = { lat: 31.2, lng: 121.44 };

it('ranks a name match above nearer street and tag matches', async () => {
  await createMerchant({ name: 'Street', address: '四川北路', lat: 31.2 });
  await createMerchant({ name: 'Tag', tags: ['四川菜'], lat: 31.21 });
  await createMerchant({ name: '四川饭店', lat: 31.3 });

  expect(await searchMerchantNames({ query: '四川', ...ORIGIN })).toEqual(['四川饭店', 'Street', 'Tag']);
});

it('sorts by distance from the given position', async () => {
  await createMerchant({ name: 'Far', lat: 31.23 });
  await createMerchant({ name: 'Near', lat: 31.19 });

  expect(await searchMerchantNames({ sort: 'distance', ...ORIGIN })).toEqual(['Near', 'Far']);
});

it('ranks 500 reviews at 4.8 above one 5.0', async () => {
  await createMerchantWithRating({ name: 'One review', rating: 5, reviewCount: 1 });
  await createMerchantWithRating({ name: '500 reviews', rating: 4.8, reviewCount: 500 });

  expect(await searchMerchantNames({ sort: 'rating' })).toEqual(['500 reviews', 'One review']);
});

it('ranks unrated merchants last, nearest first', async () => {
  await createMerchant({ name: 'Far', lat: 31.3 });
  await createMerchant({ name: 'Near', lat: 31.2 });
  await createMerchantWithRating({ name: 'Rated', rating: 1 });

  expect(await searchMerchantNames({ sort: 'rating', ...ORIGIN })).toEqual(['Rated', 'Near', 'Far']);
});

it('sorts by ascending spend, with unknown spend last', async () => {
  for (const listedSpend of [null, 9000, 3000]) {
    await createMerchant({ name: String(listedSpend), listedSpend });
  }

  expect(await searchMerchantNames({ sort: 'spend' })).toEqual(['3000', '9000', 'null']);
});

it.each(['relevance', 'distance', 'rating', 'spend'])(
  'pages through equal keys of sort %s exactly once',
  async (sort) => {
    const merchants = [
      ...(await runConcurrently(6, () => createMerchantWithRating({ name: '面馆', rating: 4.3, listedSpend: 3000 }))),
      ...(await runConcurrently(7, () => createMerchant({ tags: ['面'] }))),
    ];
    const listIds = (items) => items.map((item) => item.id).sort();

    for (const limit of [3, 4]) {
      expect(listIds(await fetchSearchResults({ query: '面', sort, limit }))).toEqual(listIds(merchants));
    }
  },
);

it('refuses the cursor of another sort', async () => {
  await runConcurrently(2, () => createMerchant());
  const { nextCursor } = await readBody(getSearchResponse({ sort: 'distance', limit: 1 }));

  expect(await readErrorCode(getSearchResponse({ sort: 'spend', cursor: nextCursor }))).toBe('invalid_input');
});
