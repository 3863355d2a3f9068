import { createAdmin, createUser } from './accounts';
import { readBody } from './http';

export const REVIEW_INPUT = { stars: 4, text: 'The mapo tofu was excellent.' };

export function postReview(user, merchant, overrides = {}) {
  return user.post(`/merchants/${merchant.id}/reviews`, { ...REVIEW_INPUT, ...overrides });
}

export function createReview(user, merchant, overrides = {}) {
  return readBody(postReview(user, merchant, overrides));
}

export async function postDecision(review, decision = { status: 'published' }) {
  const admin = await createAdmin();
  return admin.post(`/admin/reviews/${review.id}/decision`, { revision: review.revision, ...decision });
}

export async function createPublishedReview(merchant, { author = undefined, ...overrides } = {}) {
  const user = author ?? (await createUser());
  const review = await readBody(postDecision(await createReview(user, merchant, overrides)));
  return { ...review, author: user };
}
