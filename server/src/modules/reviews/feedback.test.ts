import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createClaimedMerchant } from '../../../testing/merchants';
import {
  createPublishedReview,
  fetchModerationQueue,
  fetchReviews,
  postReport,
  putHelpfulVote,
  putReply,
  suspendAuthor,
  takeDownContent,
} from '../../../testing/reviews';
import { queryDatabase } from '../../../testing/testServer';

async function createReviewedMerchant() {
  const merchant = await createClaimedMerchant();
  return { merchant, review: await createPublishedReview(merchant) };
}

async function createReply(text = 'First text') {
  const { merchant, review } = await createReviewedMerchant();
  await readBody(putReply(merchant, review, text));
  const [{ reply }] = await fetchReviews(merchant);
  return { merchant, review, reply };
}

describe('helpful votes', () => {
  it('counts concurrent votes of one user once', async () => {
    const [{ merchant, review }, voter] = [await createReviewedMerchant(), await createUser()];

    await runConcurrently(5, () => putHelpfulVote(voter, review));

    expect(await fetchReviews(merchant, {}, voter)).toMatchObject([{ helpfulCount: 1, hasVoted: true }]);
  });

  it('removes a vote', async () => {
    const [{ merchant, review }, voter] = [await createReviewedMerchant(), await createUser()];
    await readBody(putHelpfulVote(voter, review));

    await putHelpfulVote(voter, review, false);

    expect(await fetchReviews(merchant, {}, voter)).toMatchObject([{ helpfulCount: 0, hasVoted: false }]);
  });

  it('refuses the author', async () => {
    const { review } = await createReviewedMerchant();

    expect(await readErrorCode(putHelpfulVote(review.author, review))).toBe('forbidden');
  });

  it("refuses the merchant's staff", async () => {
    const { merchant, review } = await createReviewedMerchant();

    expect(await readErrorCode(putHelpfulVote(merchant.owner, review))).toBe('forbidden');
  });
});

describe('replies', () => {
  it('replaces the text of the one reply', async () => {
    const { merchant, review, reply } = await createReply();

    await putReply(merchant, review, 'Second text');

    expect(await fetchReviews(merchant)).toMatchObject([{ reply: { id: reply.id, text: 'Second text' } }]);
  });

  it('notifies the author once', async () => {
    const { merchant, review } = await createReviewedMerchant();

    await runConcurrently(3, () => putReply(merchant, review));

    expect(await queryDatabase(`SELECT user_id FROM notifications WHERE kind = 'review_replied'`)).toEqual([
      { user_id: review.author.id },
    ]);
  });

  it('refuses the owner of another merchant', async () => {
    const { review } = await createReviewedMerchant();

    expect(await readErrorCode(putReply(await createClaimedMerchant(), review))).toBe('not_found');
  });

  it('keeps the reported text after an edit', async () => {
    const { merchant, review, reply } = await createReply('Abusive text');
    await postReport(review.author, 'reply', reply.id);

    await putReply(merchant, review, 'Polite text');

    expect(await fetchModerationQueue('reports')).toMatchObject([
      { reportedText: 'Abusive text', review: { reply: { text: 'Polite text' } } },
    ]);
  });

  it('shows a removed reply to staff only', async () => {
    const { merchant, reply } = await createReply();

    await takeDownContent('reply', reply.id);

    expect(await fetchReviews(merchant)).toMatchObject([{ reply: null }]);
    expect(await fetchReviews(merchant, {}, merchant.owner)).toMatchObject([{ reply: { removalReason: 'abuse' } }]);
  });

  it('refuses to replace a removed reply', async () => {
    const { merchant, review, reply } = await createReply();
    await takeDownContent('reply', reply.id);

    expect(await readErrorCode(putReply(merchant, review))).toBe('reply_removed');
  });

  it('refuses a suspended staff member', async () => {
    const { merchant, review, reply } = await createReply();
    await suspendAuthor('reply', reply.id);

    expect(await readErrorCode(putReply(merchant, review))).toBe('account_suspended');
  });
});
