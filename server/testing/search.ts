import { guest, readBody } from './http';
import { CITY_IDS, createMerchant } from './merchants';
import { queryDatabase } from './testServer';

export function getSearchResponse(query, path = '/merchants') {
  return guest.get(path, { cityId: CITY_IDS.shanghai, ...query });
}

/** The items of every page. */
export async function fetchSearchResults(query, path?) {
  const { items, nextCursor } = await readBody(getSearchResponse(query, path));
  return nextCursor ? [...items, ...(await fetchSearchResults({ ...query, cursor: nextCursor }, path))] : items;
}

export async function searchMerchantNames(query) {
  return (await fetchSearchResults(query)).map((merchant) => merchant.name);
}

/** Sets the aggregate directly, without review rows. */
export async function createMerchantWithRating({ rating, reviewCount = 10, ...overrides }) {
  const merchant = await createMerchant(overrides);
  await queryDatabase('UPDATE merchants SET rating = $2, review_count = $3 WHERE id = $1', [
    merchant.id,
    rating,
    reviewCount,
  ]);
  return merchant;
}
