import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../testing/http';
import { createMerchantWithRating, searchMerchantNames } from '../../../testing/search';
import { queryDatabase } from '../../../testing/testServer';

/** This many matches in the sample select the scan in sort order. */
const MATCH_COUNT = 20;
const ORIGIN = { lat: 31.2, lng: 121.4 };
const EXPECTED_NAMES = Array(MATCH_COUNT).fill('面馆');

async function createSampledMerchant(overrides = {}) {
  const { id } = await createMerchantWithRating({
    name: '面馆',
    rating: 4,
    listedSpend: 3000,
    ...ORIGIN,
    ...overrides,
  });
  await queryDatabase('UPDATE merchants SET id = $2 WHERE id = $1', [id, randomUUID().replace(/..$/, '00')]);
}

describe.each(['relevance', 'distance', 'rating', 'spend'])('with many matches in the sample, sort %s', (sort) => {
  it('applies the keyword on every page', async () => {
    await runConcurrently(MATCH_COUNT, () => createSampledMerchant());
    await createSampledMerchant({ name: '火锅' });

    expect(await searchMerchantNames({ query: '面馆', sort, limit: 7 })).toEqual(EXPECTED_NAMES);
  });

  it('applies the radius on every page', async () => {
    await runConcurrently(MATCH_COUNT, () => createSampledMerchant());
    await createSampledMerchant({ name: '1010 m', lat: 31.2091 });

    expect(await searchMerchantNames({ ...ORIGIN, radiusMeters: 1000, sort, limit: 7 })).toEqual(EXPECTED_NAMES);
  });
});
