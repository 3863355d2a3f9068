import { createUser } from '../accounts';
import { readBody } from '../http';
import { postVideo } from '../media';
import { createPublishedReview, createReview, postReport } from '../reviews';
import { queryDatabase } from '../testServer';
import { defineRequest } from './fixture';
import { ensurePublishedReview } from './reviews';

async function createPendingReview({ merchant }) {
  return createReview(await createUser(), merchant);
}

async function createPendingVideo({ merchant }) {
  return readBody(postVideo(await createUser(), merchant));
}

async function createOpenReport(fixture) {
  const reporter = await createUser();
  await readBody(postReport(reporter, 'review', (await ensurePublishedReview(fixture)).id));
  const [report] = await queryDatabase('SELECT id FROM reports WHERE user_id = $1', [reporter.id]);
  return report;
}

async function createSuspension({ admin }) {
  const { id } = await createUser();
  await readBody(admin.post(`/admin/users/${id}/suspension`, { reason: 'abuse' }));
  const [suspension] = await queryDatabase('SELECT id FROM suspensions WHERE user_id = $1', [id]);
  return suspension;
}

async function buildSanctionRequest({ merchant }) {
  return { body: { subjectType: 'review', subjectId: (await createPublishedReview(merchant)).id, reason: 'abuse' } };
}

export const moderationRequests = {
  listPendingReviews: defineRequest({}, createPendingReview),
  moderateReview: async (fixture) => ({
    params: { reviewId: (await createPendingReview(fixture)).id },
    body: { status: 'published', revision: 1 },
  }),
  listPendingVideos: defineRequest({}, createPendingVideo),
  moderateVideo: async (fixture) => ({
    params: { videoId: (await createPendingVideo(fixture)).id },
    body: { status: 'rejected', reason: 'abuse' },
  }),
  createReport: async (fixture) => ({
    body: { subjectType: 'review', subjectId: (await ensurePublishedReview(fixture)).id, reason: 'abuse' },
  }),
  listOpenReports: defineRequest({}, createOpenReport),
  closeReport: async (fixture) => ({ params: { reportId: (await createOpenReport(fixture)).id } }),
  takeDownContent: buildSanctionRequest,
  suspendAuthor: buildSanctionRequest,
  listSuspensions: defineRequest({}, createSuspension),
  revokeSuspension: async (fixture) => ({ params: { suspensionId: (await createSuspension(fixture)).id } }),

  getQueueCounts: defineRequest(),
  searchUsers: defineRequest({ query: { query: '探友A' } }),
  suspendUser: async () => ({ params: { userId: (await createUser()).id }, body: { reason: 'abuse' } }),
  listAuditRecords: defineRequest({}, createSuspension),
};
