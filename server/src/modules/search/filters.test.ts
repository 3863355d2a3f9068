import { describe, expect, it } from 'vitest';
import { createDeal } from '../../../testing/deals';
import { readErrorCode } from '../../../testing/http';
import { createClaimedMerchant, createMerchant } from '../../../testing/merchants';
import { createMerchantWithRating, getSearchResponse, searchMerchantNames } from '../../../testing/search';
import { setClock } from '../../../testing/testServer';

it('lists one category', async () => {
  await createMerchant({ name: '青丝造型', categoryIds: ['hair'] });
  await createMerchant({ name: 'Angel Hair Pasta' });

  expect(await searchMerchantNames({ categoryId: 'hair' })).toEqual(['青丝造型']);
});

it.each(['relevance', 'distance', 'rating', 'spend'])('applies the radius under sort %s', async (sort) => {
  await createMerchantWithRating({ name: '990 m', lat: 31.2089, lng: 121.4, rating: 4, listedSpend: 100 });
  await createMerchantWithRating({ name: '1010 m', lat: 31.2091, lng: 121.4, rating: 4, listedSpend: 100 });

  expect(await searchMerchantNames({ sort, lat: 31.2, lng: 121.4, radiusMeters: 1000 })).toEqual(['990 m']);
});

it('applies an inclusive minimum rating', async () => {
  await createMerchantWithRating({ name: '4.5', rating: 4.5 });
  await createMerchantWithRating({ name: '4.4', rating: 4.4 });
  await createMerchant({ name: 'Unrated' });

  expect(await searchMerchantNames({ minRating: 4.5 })).toEqual(['4.5']);
});

it('applies an inclusive spend range', async () => {
  for (const listedSpend of [4999, 5000, 10000, 10001, null]) {
    await createMerchant({ name: String(listedSpend), listedSpend });
  }

  expect(await searchMerchantNames({ minSpend: 5000, maxSpend: 10000, sort: 'spend' })).toEqual(['5000', '10000']);
});

it('refuses lat without lng', async () => {
  expect(await readErrorCode(getSearchResponse({ lat: 31.2 }))).toBe('invalid_input');
});

describe('hasDeals', () => {
  it('lists only merchants with a deal', async () => {
    const { merchant } = await createDeal();
    await createClaimedMerchant({ name: 'No deal' });

    expect(await searchMerchantNames({ hasDeals: true })).toEqual([merchant.name]);
  });

  it('ignores a sold-out deal', async () => {
    await createDeal({ stock: 0 });

    expect(await searchMerchantNames({ hasDeals: true })).toEqual([]);
  });

  it('ignores an expired deal', async () => {
    await createDeal({ validTo: '2027-03-31' });
    setClock('2027-04-01T00:00:00+08:00');

    expect(await searchMerchantNames({ hasDeals: true })).toEqual([]);
  });
});

describe('openNow', () => {
  const FRIDAY = '2027-03-05';
  const SATURDAY = '2027-03-06';
  const weekly = [[], [], [], [], [{ open: '18:00', close: '02:00' }], [], []];

  it.each([
    [`${FRIDAY}T01:00`, [], 0],
    [`${FRIDAY}T18:00`, [], 1],
    [`${SATURDAY}T01:00`, [], 1],
    [`${SATURDAY}T02:00`, [], 0],
    [`${FRIDAY}T19:00`, [FRIDAY], 0],
    [`${SATURDAY}T01:00`, [FRIDAY], 0],
    [`${FRIDAY}T19:00`, [SATURDAY], 1],
    [`${SATURDAY}T01:00`, [SATURDAY], 1],
  ])('for Friday 18:00–02:00, at %s with closed dates %j, lists %i', async (localTime, closedDates, expectedCount) => {
    await createMerchant({ hours: { weekly, closedDates } });
    setClock(`${localTime}:00+08:00`);

    expect(await searchMerchantNames({ openNow: true })).toHaveLength(expectedCount);
  });

  it('excludes unknown hours', async () => {
    await createMerchant({ hours: null });

    expect(await searchMerchantNames({ openNow: true })).toEqual([]);
  });
});
