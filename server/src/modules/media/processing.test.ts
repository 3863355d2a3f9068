import { MAX_VIDEO_SIZE } from '@tandian/contracts';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { readBody, readErrorCode } from '../../../testing/http';
import {
  buildSyntheticVideo,
  createImage,
  downloadBytes,
  putChunk,
  putFile,
  readSampleClip,
  uploadVideo,
} from '../../../testing/media';

describe('photos', () => {
  it('serves a 400×300 JPEG with orientation 6 and GPS tags as 300×400 without EXIF', async () => {
    const bytes = await createImage(400, 300)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 13/1 30/1' } })
      .toBuffer();

    const { url } = await readBody(putFile(await createUser(), bytes));

    const { width, height, exif } = await sharp(await downloadBytes(url)).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  it('writes a thumbnail', async () => {
    const { thumbnailUrl } = await readBody(putFile(await createUser(), await createImage(1120, 840).toBuffer()));

    expect(await sharp(await downloadBytes(thumbnailUrl)).metadata()).toMatchObject({ width: 560, height: 420 });
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an SVG image', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage().toBuffer()).subarray(0, 500)],
    ['an image above the pixel limit', () => createImage(7100, 7100).toBuffer()],
  ])('refuses %s', async (_label, buildFile) => {
    expect(await readErrorCode(putFile(await createUser(), await buildFile()))).toBe('media_invalid');
  });
});

describe('videos', () => {
  it.each([{ size: MAX_VIDEO_SIZE + 1 }, { size: 1000, duration: 61 }])(
    'refuses the declaration %j',
    async (fields) => {
      expect(await readErrorCode((await createUser()).post('/media', { kind: 'video', ...fields }))).toBe(
        'invalid_input',
      );
    },
  );

  it('accepts 60 seconds', async () => {
    expect((await putFile(await createUser(), await buildSyntheticVideo(60), 'video')).status).toBe(200);
  });

  it('refuses 61 seconds that were declared as 10', async () => {
    const [user, bytes] = [await createUser(), await buildSyntheticVideo(61)];
    const upload = await readBody(user.post('/media', { kind: 'video', size: bytes.length, duration: 10 }));

    expect(await readErrorCode(putChunk(user, upload, bytes))).toBe('video_too_long');
  });

  it.each([
    ['an image', () => createImage().toBuffer()],
    ['a file that ends inside its header', async () => (await readSampleClip()).subarray(0, 600)],
  ])('refuses %s', async (_label, buildFile) => {
    expect(await readErrorCode(putFile(await createUser(), await buildFile(), 'video'))).toBe('media_invalid');
  });

  it('removes the location', async () => {
    const { url } = await uploadVideo(await createUser());

    expect((await readSampleClip()).includes('+121.4431')).toBe(true);
    expect((await downloadBytes(url)).includes('+121.4431')).toBe(false);
  });

  it('keeps the video and audio tracks', async () => {
    const { url } = await uploadVideo(await createUser());

    const tracks = await new Input({ source: new BufferSource(await downloadBytes(url)), formats: [MP4] }).getTracks();
    expect(tracks.map((track) => track.type)).toEqual(['video', 'audio']);
  });

  it.each([
    ['bytes=0-1', 206],
    ['bytes=99999999-', 416],
  ])('answers Range %s with status %i', async (range, expectedStatus) => {
    const { url } = await uploadVideo(await createUser());

    expect((await fetch(url, { headers: { Range: range } })).status).toBe(expectedStatus);
  });
});
