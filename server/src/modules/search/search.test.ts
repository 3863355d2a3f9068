import { describe, expect, it } from 'vitest';
import { CITY_IDS, createMerchant } from '../../../testing/merchants';
import { searchMerchantNames } from '../../../testing/search';
import { queryDatabase } from '../../../testing/testServer';

const HAIDILAO = { name: '海底捞火锅', nameEn: null };
const MCDONALDS = { name: '麦当劳', nameEn: "McDonald's" };

it.each([
  ['面', { name: '兰州拉面馆' }],
  ['火锅', HAIDILAO],
  ['海底撈', HAIDILAO],
  ['haidilao', HAIDILAO],
  ['hai di lao', HAIDILAO],
  ['hdl', HAIDILAO],
  ['huoguo', HAIDILAO],
  ['chongqing', { name: '重慶小麵' }],
  ['mcdonalds', MCDONALDS],
  ["McDonald's", MCDONALDS],
  ['McDonald’s', MCDONALDS],
  ['ＭｃＤｏｎａｌｄｓ', MCDONALDS],
  ['mcd', MCDONALDS],
  ['creme', { name: 'Crème' }],
  ['ラーメン', { name: '京都ラーメン横丁' }],
  ['美发', { name: '青丝', categoryIds: ['hair'] }],
  ['hair', { name: '青丝', categoryIds: ['hair'] }],
  ['pharmacy', { name: '益丰', categoryIds: ['pharmacy'] }],
  ['hotpot', { name: '红灯笼', tags: ['hot_pot'] }],
  ['小笼包', { name: '佳家', dishes: [{ name: '蟹粉小笼包', mediaId: null }] }],
  ['淮海', { name: '光明邨', address: '淮海中路588号' }],
  ['huaihai', { name: '光明邨', address: '淮海中路588号' }],
])('finds by %s the merchant %j', async (query, profile) => {
  await createMerchant(profile);
  await createMerchant();

  expect(await searchMerchantNames({ query })).toEqual([profile.name]);
});

it('requires every term', async () => {
  await createMerchant({ name: '星巴克一店', address: '淮海中路' });
  await createMerchant({ name: '星巴克二店', address: '南京西路' });
  await createMerchant({ name: '光明邨', address: '淮海中路' });

  expect(await searchMerchantNames({ query: '星巴克 淮海' })).toEqual(['星巴克一店']);
});

it('requires the characters of a term to be adjacent', async () => {
  await createMerchant({ name: '海底世界锅底捞面' });

  expect(await searchMerchantNames({ query: '海底捞' })).toEqual([]);
});

it('finds a word that is longer than a token', async () => {
  const name = 'a'.repeat(90);
  await createMerchant({ name });

  expect(await searchMerchantNames({ query: name })).toEqual([name]);
});

it('omits closed merchants', async () => {
  await createMerchant();
  await queryDatabase(`UPDATE merchants SET status = 'closed'`);

  expect(await searchMerchantNames({})).toEqual([]);
});

it('omits merchants of other cities', async () => {
  await createMerchant({ cityId: CITY_IDS.kyoto });

  expect(await searchMerchantNames({ query: '椒舍' })).toEqual([]);
});

describe('special characters', () => {
  it.each([
    ['%', '% Arabica'],
    ['&', 'H&M'],
    ['h&m', 'H&M'],
    ['\\', 'A\\B'],
    ['🍜', '🍜小馆'],
  ])('matches %s as text', async (query, name) => {
    await createMerchant({ name });
    await createMerchant({ name: 'Happy Mart' });

    expect(await searchMerchantNames({ query })).toEqual([name]);
  });

  it.each(["'", '_', ':*', '!x', '椒 | 舍', "'); --"])('gives %s no meaning as an operator', async (query) => {
    await createMerchant();

    expect(await searchMerchantNames({ query })).toEqual([]);
  });
});
