import { expect, it } from 'vitest';
import { guest, readBody } from '../../../testing/http';
import { CITY_IDS, createMerchant } from '../../../testing/merchants';

async function searchNames(query) {
  const { items } = await readBody(guest.get('/merchants', { cityId: CITY_IDS.shanghai, ...query }));
  return items.map((merchant) => merchant.name);
}

it('finds a keyword inside a name', async () => {
  await createMerchant({ name: '红灯笼火锅店' });
  await createMerchant({ name: '小成都面馆' });

  expect(await searchNames({ query: '火锅' })).toEqual(['红灯笼火锅店']);
});

it('lists one category', async () => {
  await createMerchant({ name: '青丝造型', categoryIds: ['hair'] });
  await createMerchant({ name: '小成都面馆' });

  expect(await searchNames({ categoryId: 'hair' })).toEqual(['青丝造型']);
});

it('sorts by distance from the given position', async () => {
  await createMerchant({ name: 'Far', lat: 31.3 });
  await createMerchant({ name: 'Near', lat: 31.21 });

  expect(await searchNames({ sort: 'distance', lat: 31.2, lng: 121.44 })).toEqual(['Near', 'Far']);
});
