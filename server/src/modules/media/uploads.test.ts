import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { MAX_VIDEO_SIZE } from '@tandian/contracts';
import { describe, expect, it, vi } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { countSuccesses, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createImage, fetchMediaStatus, putChunk, startUpload, uploadPhoto } from '../../../testing/media';
import { createMerchant } from '../../../testing/merchants';
import { createPublishedReview } from '../../../testing/reviews';
import { advanceClock, getTestContext } from '../../../testing/testServer';

async function startPhotoUpload() {
  const [user, bytes] = [await createUser(), await createImage().toBuffer()];
  return { user, bytes, upload: await startUpload(user, bytes) };
}

async function fetchOffset(user, upload) {
  return (await readBody(user.get(`/media/${upload.id}`))).offset;
}

function hasUploadedFile(upload) {
  return existsSync(getTestContext().gateways.mediaStorage.getUploadPath(upload.id));
}

describe('chunks', () => {
  it('resumes after a connection is lost inside a chunk', async () => {
    const { user, bytes, upload } = await startPhotoUpload();
    const headers = {
      Authorization: `Bearer ${user.session.accessToken}`,
      'Content-Range': `bytes 0-${bytes.length - 1}/${bytes.length}`,
      'Content-Length': bytes.length,
    };
    const partialRequest = request(upload.uploadUrl, { method: 'PUT', headers });
    partialRequest.write(bytes.subarray(0, 100));
    await vi.waitUntil(async () => (await fetchOffset(user, upload)) === 100, { timeout: 10_000 });
    await once(partialRequest.destroy(), 'error');

    expect(await readBody(putChunk(user, upload, bytes, 100))).toMatchObject({ url: expect.any(String) });
  });

  it('keeps the offset when a chunk is repeated', async () => {
    const { user, bytes, upload } = await startPhotoUpload();
    await putChunk(user, upload, bytes, 0, 100);
    await putChunk(user, upload, bytes, 100, 200);

    expect(await readBody(putChunk(user, upload, bytes, 0, 100))).toMatchObject({ offset: 200, url: null });
  });

  it('returns the URL to every concurrent copy of the last chunk', async () => {
    const { user, bytes, upload } = await startPhotoUpload();

    const responses = await runConcurrently(5, () => putChunk(user, upload, bytes));

    expect(responses.map(({ body }) => body.url)).toEqual(Array(5).fill(expect.any(String)));
  });

  it('refuses a chunk that leaves a gap, and names the offset', async () => {
    const { user, bytes, upload } = await startPhotoUpload();
    await putChunk(user, upload, bytes, 0, 100);

    expect((await putChunk(user, upload, bytes, 101)).body.error).toMatchObject({
      code: 'upload_offset_mismatch',
      details: { offset: 100 },
    });
  });

  it('refuses more bytes than were declared', async () => {
    const { user, bytes, upload } = await startPhotoUpload();

    expect(await readErrorCode(putChunk(user, upload, Buffer.concat([bytes, bytes])))).toBe('invalid_input');
  });

  it.each(['', 'bytes 0-9/SIZE', 'bytes 9-0/SIZE', 'bytes */SIZE'])(
    'refuses the whole file with Content-Range "%s"',
    async (range) => {
      const { user, bytes, upload } = await startPhotoUpload();

      expect(
        await readErrorCode(putChunk(user, upload, bytes).set('Content-Range', range.replace('SIZE', bytes.length))),
      ).toBe('invalid_input');
    },
  );

  it("refuses a chunk for another user's upload", async () => {
    const { bytes, upload } = await startPhotoUpload();

    expect(await readErrorCode(putChunk(await createUser(), upload, bytes))).toBe('not_found');
  });
});

describe('quota', () => {
  const LARGEST_VIDEO = { kind: 'video', size: MAX_VIDEO_SIZE };

  it('admits ten 100 MB uploads from concurrent requests', async () => {
    const user = await createUser();

    expect(countSuccesses(await runConcurrently(12, () => user.post('/media', LARGEST_VIDEO)))).toBe(10);
  });

  it('is available again after 24 hours', async () => {
    const user = await createUser();
    await runConcurrently(10, () => user.post('/media', LARGEST_VIDEO));
    await advanceClock({ days: 1 });

    expect((await user.post('/media', LARGEST_VIDEO)).status).toBe(200);
  });
});

describe('retention', () => {
  it('deletes the original file once it is converted', async () => {
    expect(hasUploadedFile(await uploadPhoto(await createUser()))).toBe(false);
  });

  it('deletes an abandoned upload after three days', async () => {
    const { user, bytes, upload } = await startPhotoUpload();
    await putChunk(user, upload, bytes, 0, 100);

    await advanceClock({ days: 3 });

    expect(hasUploadedFile(upload)).toBe(false);
    expect(await readErrorCode(user.get(`/media/${upload.id}`))).toBe('not_found');
  });

  it('keeps attached media', async () => {
    const author = await createUser();
    const { id } = await uploadPhoto(author);
    await createPublishedReview(await createMerchant(), { author, mediaIds: [id] });

    await advanceClock({ days: 3 });

    expect(await fetchMediaStatus(id)).toBe(200);
  });
});
