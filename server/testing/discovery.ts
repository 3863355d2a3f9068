import { createAdmin, createUser } from './accounts';
import { guest, readBody } from './http';
import { CITY_IDS } from './merchants';
import { postDecision, REVIEW_INPUT } from './reviews';
import { getTestContext } from './testServer';

export const PRODUCT_INPUT = { brand: 'Dewmoss', name: 'Barrier Cream', category: 'skincare' };
export const VEHICLE_INPUT = { plate: 'A12345', engineSuffix: '123456' };
export const VENUE_INPUT = {
  tableCapacity: 30,
  tablePrice: 688800,
  strengths: 'No pillars',
  weaknesses: 'Little parking',
};

export async function createUserWithSaves(...merchants) {
  const user = await createUser();
  for (const merchant of merchants) {
    await readBody(user.put(`/me/saved-merchants/${merchant.id}`));
  }
  return user;
}

export async function fetchRecommendations(viewer, query = {}) {
  return (await readBody(viewer.get('/recommendations', { cityId: CITY_IDS.shanghai, ...query }))).items;
}

export function buildGuideInput({ entries, ...overrides }) {
  return {
    section: 'wedding',
    cityId: CITY_IDS.shanghai,
    title: 'Banquet halls',
    authorName: 'Shen Yu',
    text: 'We attended a banquet at each.',
    isPublished: true,
    entries: entries.map((entry) => ({ note: 'Book early.', ...entry })),
    ...overrides,
  };
}

export async function postGuide(overrides) {
  return (await createAdmin()).post('/admin/guides', buildGuideInput(overrides));
}

export function createGuide(overrides) {
  return readBody(postGuide(overrides));
}

export function buildRankingInput(entries) {
  return {
    title: 'Best of Shanghai',
    criteria: 'Three unannounced visits.',
    rankedOn: '2027-02-01',
    entries: entries.map((entry) => ({ personLabel: 'Kevin', score: 90, stars: 5, ...entry })),
  };
}

export async function putRanking(entries, kind = 'stylist') {
  return (await createAdmin()).put(`/admin/rankings/${CITY_IDS.shanghai}/${kind}`, buildRankingInput(entries));
}

export async function fetchRanking(kind = 'stylist') {
  return (await readBody(guest.get(`/rankings/${CITY_IDS.shanghai}/${kind}`))).ranking;
}

export async function createProduct(overrides = {}) {
  const user = await createUser();
  return readBody(user.post('/products', { ...PRODUCT_INPUT, ...overrides }));
}

export function postProductReview(user, product, overrides = {}) {
  return user.post(`/products/${product.id}/reviews`, { ...REVIEW_INPUT, ...overrides });
}

export async function createPublishedProductReview(product, overrides = {}) {
  const author = await createUser();
  const review = await readBody(postProductReview(author, product, overrides));
  return { ...(await readBody(postDecision(review))), author };
}

export function createVehicle(user, overrides = {}) {
  return readBody(user.post('/me/vehicles', { ...VEHICLE_INPUT, ...overrides }));
}

export function failNextViolationLookup() {
  getTestContext().gateways.violations.failNextLookup();
}
