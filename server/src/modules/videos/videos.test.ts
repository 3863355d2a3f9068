import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import {
  createPublishedVideo,
  postVideo,
  postVideoDecision,
  putFile,
  readSampleClip,
  uploadPhoto,
  uploadVideo,
} from '../../../testing/media';
import { createMerchant, createStaff, fetchMerchant } from '../../../testing/merchants';

it('stores the measured duration', async () => {
  expect(await readBody(postVideo(await createUser(), await createMerchant()))).toMatchObject({ durationSec: 5 });
});

it('measures a truncated file by its remaining packets, not by its header', async () => {
  const user = await createUser();
  const { id: mediaId } = await readBody(putFile(user, (await readSampleClip()).subarray(0, -5000), 'video'));

  expect(await readBody(postVideo(user, await createMerchant(), { mediaId }))).toMatchObject({ durationSec: 4 });
});

it('hides a pending video from others', async () => {
  const merchant = await createMerchant();
  const video = await readBody(postVideo(await createUser(), merchant));

  expect(await readErrorCode(guest.get(`/videos/${video.id}`))).toBe('not_found');
  expect((await fetchMerchant(merchant.id)).videos).toEqual([]);
});

it('serves a published video and its poster from the merchant page', async () => {
  const [author, merchant] = [await createUser(), await createMerchant()];
  await createPublishedVideo(merchant, { author, posterMediaId: (await uploadPhoto(author)).id });

  const [{ url, posterUrl }] = (await fetchMerchant(merchant.id)).videos;

  expect((await fetch(url)).headers.get('content-type')).toBe('video/mp4');
  expect((await fetch(posterUrl)).headers.get('content-type')).toBe('image/jpeg');
});

it('returns the same video for a repeated request', async () => {
  const [user, merchant] = [await createUser(), await createMerchant()];
  const { id: mediaId } = await uploadVideo(user);
  const { id } = await readBody(postVideo(user, merchant, { mediaId }));

  expect(await readBody(postVideo(user, merchant, { mediaId }))).toMatchObject({ id });
});

it('shows the author the rejection reason', async () => {
  const user = await createUser();
  await postVideoDecision(await readBody(postVideo(user, await createMerchant())), {
    status: 'rejected',
    reason: 'off_topic',
  });

  expect((await readBody(user.get('/me/videos'))).items).toMatchObject([
    { status: 'rejected', rejectionReason: 'off_topic' },
  ]);
});

it('stops serving a deleted video', async () => {
  const { id, url, author } = await createPublishedVideo(await createMerchant());

  await author.delete(`/videos/${id}`);

  expect((await fetch(url)).status).toBe(404);
});

it("refuses to delete another user's video", async () => {
  const { id } = await createPublishedVideo(await createMerchant());

  expect(await readErrorCode((await createUser()).delete(`/videos/${id}`))).toBe('not_found');
});

describe('class recordings', () => {
  it("lists a recording by an education merchant's staff separately", async () => {
    const merchant = await createMerchant({ categoryIds: ['education'] });
    const { id } = await createPublishedVideo(merchant, { author: await createStaff(merchant), kind: 'class_record' });

    expect(await fetchMerchant(merchant.id)).toMatchObject({ videos: [], classVideos: [{ id }] });
  });

  it('refuses a consumer', async () => {
    const merchant = await createMerchant({ categoryIds: ['education'] });

    expect(await readErrorCode(postVideo(await createUser(), merchant, { kind: 'class_record' }))).toBe('forbidden');
  });

  it('refuses the staff of a restaurant', async () => {
    const merchant = await createMerchant();

    expect(await readErrorCode(postVideo(await createStaff(merchant), merchant, { kind: 'class_record' }))).toBe(
      'forbidden',
    );
  });
});
