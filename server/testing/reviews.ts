import { createAdmin, createUser } from './accounts';
import { guest, readBody } from './http';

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

export async function fetchReviews(merchant, query = {}, viewer = guest) {
  return (await readBody(viewer.get(`/merchants/${merchant.id}/reviews`, query))).items;
}

export function putHelpfulVote(user, review, isHelpful = true) {
  return user.put(`/reviews/${review.id}/vote`, { isHelpful });
}

export function putReply(merchant, review, text = 'Thank you for coming.') {
  return merchant.owner.put(`/merchants/${merchant.id}/reviews/${review.id}/reply`, { text });
}

export function postReport(user, subjectType, subjectId, reason = 'abuse') {
  return user.post('/reports', { subjectType, subjectId, reason });
}

/** `queueName` is `reviews`, `videos`, `reports` or `suspensions`. */
export async function fetchModerationQueue(queueName) {
  return (await readBody((await createAdmin()).get(`/admin/${queueName}`))).items;
}

export async function takeDownContent(subjectType, subjectId) {
  await readBody((await createAdmin()).post('/admin/takedowns', { subjectType, subjectId, reason: 'abuse' }));
}

export async function suspendAuthor(subjectType, subjectId) {
  await readBody((await createAdmin()).post('/admin/suspensions', { subjectType, subjectId, reason: 'abuse' }));
}
