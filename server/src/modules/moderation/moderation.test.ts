import { describe, expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import { buyDeal, createDeal } from '../../../testing/deals';
import { readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createPublishedVideo } from '../../../testing/media';
import { createMerchant, fetchMerchant } from '../../../testing/merchants';
import { fetchVouchers } from '../../../testing/orders';
import {
  createPublishedReview,
  createReview,
  fetchModerationQueue,
  fetchReviews,
  postReport,
  postReview,
  suspendAuthor,
  takeDownContent,
} from '../../../testing/reviews';
import { queryDatabase } from '../../../testing/testServer';

describe('reports', () => {
  it('lists reports oldest first, with their subjects', async () => {
    const [user, merchant] = [await createUser(), await createMerchant()];
    const [review, video] = [await createPublishedReview(merchant), await createPublishedVideo(merchant)];
    await postReport(user, 'review', review.id);
    await postReport(user, 'video', video.id);
    await postReport(user, 'merchant', merchant.id, 'bought_reviews');

    expect(await fetchModerationQueue('reports')).toMatchObject([
      { review: { id: review.id } },
      { video: { id: video.id } },
      { subjectType: 'merchant', merchant: { id: merchant.id } },
    ]);
  });

  it('keeps one open report for each user and subject', async () => {
    const [user, review] = [await createUser(), await createPublishedReview(await createMerchant())];

    await runConcurrently(3, () => postReport(user, 'review', review.id));

    expect(await fetchModerationQueue('reports')).toHaveLength(1);
  });

  it('refuses a report of unpublished content', async () => {
    const review = await createReview(await createUser(), await createMerchant());

    expect(await readErrorCode(postReport(await createUser(), 'review', review.id))).toBe('not_found');
  });

  it('closes a report without removing the review', async () => {
    const merchant = await createMerchant();
    await postReport(await createUser(), 'review', (await createPublishedReview(merchant)).id);
    const [report] = await fetchModerationQueue('reports');

    await (await createAdmin()).post(`/admin/reports/${report.id}/close`);

    expect(await fetchModerationQueue('reports')).toEqual([]);
    expect(await fetchReviews(merchant)).toHaveLength(1);
  });
});

describe('takedown', () => {
  it('removes the review from the rating', async () => {
    const merchant = await createMerchant();

    await takeDownContent('review', (await createPublishedReview(merchant)).id);

    expect(await fetchMerchant(merchant.id)).toMatchObject({ rating: null, starCounts: [0, 0, 0, 0, 0] });
  });

  it('stops serving a video', async () => {
    const { id, url } = await createPublishedVideo(await createMerchant());

    await takeDownContent('video', id);

    expect((await fetch(url)).status).toBe(404);
  });

  it('notifies the author of the reason', async () => {
    const { id, author } = await createPublishedReview(await createMerchant());

    await takeDownContent('review', id);

    expect(await queryDatabase(`SELECT * FROM notifications WHERE kind = 'content_removed'`)).toMatchObject([
      { user_id: author.id, params: { reason: 'abuse' } },
    ]);
  });

  it('closes every report of the subject', async () => {
    const { id } = await createPublishedReview(await createMerchant());
    await runConcurrently(2, async () => readBody(postReport(await createUser(), 'review', id)));

    await takeDownContent('review', id);

    expect(await fetchModerationQueue('reports')).toEqual([]);
  });

  it('writes an audit record', async () => {
    const { id } = await createPublishedReview(await createMerchant());

    await takeDownContent('review', id);

    expect(await queryDatabase(`SELECT * FROM audit_records WHERE action = 'review_removed'`)).toMatchObject([
      { subject_id: id, details: { reason: 'abuse' } },
    ]);
  });
});

describe('suspension', () => {
  async function suspendUser(user) {
    await suspendAuthor('review', (await createReview(user, await createMerchant())).id);
    return user;
  }

  it('refuses a new review', async () => {
    const user = await suspendUser(await createUser());

    expect(await readErrorCode(postReview(user, await createMerchant()))).toBe('account_suspended');
  });

  it('applies to a new account with the same phone number', async () => {
    const { id, phone } = await suspendUser(await createUser());
    await queryDatabase('UPDATE users SET phone = NULL WHERE id = $1', [id]);

    expect(await readErrorCode(postReview(await createUser({ phone }), await createMerchant()))).toBe(
      'account_suspended',
    );
  });

  it('keeps paid vouchers available', async () => {
    const user = await createUser();
    await buyDeal(user, await createDeal());
    await suspendUser(user);

    expect(await fetchVouchers(user)).toMatchObject([{ status: 'unused' }]);
  });

  it('allows the refund of a voucher', async () => {
    const user = await createUser();
    const [voucher] = await buyDeal(user, await createDeal());
    await suspendUser(user);

    expect((await user.post(`/vouchers/${voucher.id}/refund`)).status).toBe(200);
  });

  it('ends when an admin revokes it', async () => {
    const user = await suspendUser(await createUser());
    const [suspension] = await fetchModerationQueue('suspensions');

    await (await createAdmin()).delete(`/admin/suspensions/${suspension.id}`);

    expect((await postReview(user, await createMerchant())).status).toBe(200);
  });
});
