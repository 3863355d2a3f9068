import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { guest, readErrorCode } from '../../../testing/http';
import { getTestContext } from '../../../testing/testServer';

/** The source has only tile 10/4/6, which is white with a black top right quarter. */
async function stubTileSource() {
  const svg =
    '<svg width="512" height="512"><path d="M0 0h512v512H0z" fill="#fff"/><path d="M256 0h256v256H256z"/></svg>';
  const bytes = await sharp(Buffer.from(svg)).png().toBuffer();
  vi.spyOn(getTestContext().gateways.tiles, 'readTile').mockImplementation(async ({ zoom, x, y }) =>
    `${zoom}/${x}/${y}` === '10/4/6' ? { bytes, contentType: 'image/png' } : undefined,
  );
  return bytes;
}

async function fetchTileStatistics(path) {
  const image = sharp((await guest.get(path)).body);
  const [redChannel] = (await image.stats()).channels;
  return { width: (await image.metadata()).width, min: redChannel.min, max: redChannel.max };
}

it('serves a stored tile unchanged, with cache headers', async () => {
  const bytes = await stubTileSource();

  const response = await guest.get('/tiles/10/4/6');

  expect(response.body).toEqual(bytes);
  expect(response.headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': expect.stringContaining('public, max-age='),
  });
});

it('answers 304 to a matching ETag', async () => {
  const { headers } = await guest.get('/tiles/15/4/6');

  expect((await guest.get('/tiles/15/4/6').set('If-None-Match', headers.etag)).status).toBe(304);
});

it.each([
  ['11/9/12', 0],
  ['11/8/12', 255],
  ['11/9/13', 255],
  ['14/79/96', 0],
])('scales missing tile %s from its part of the ancestor', async (address, expectedValue) => {
  await stubTileSource();

  expect(await fetchTileStatistics(`/tiles/${address}`)).toEqual({
    width: 512,
    min: expectedValue,
    max: expectedValue,
  });
});

it('serves a uniform tile for an uncovered area', async () => {
  await stubTileSource();

  const { min, max } = await fetchTileStatistics('/tiles/10/100/100');

  expect(min).toBe(max);
});

it('darkens a tile for the dark theme', async () => {
  await stubTileSource();

  expect((await fetchTileStatistics('/tiles/11/8/12?theme=dark')).max).toBeLessThan(50);
});

it.each(['23/0/0', '2/4/0', '2/0/-1', 'a/0/0'])('refuses address %s', async (address) => {
  expect(await readErrorCode(guest.get(`/tiles/${address}`))).toBe('invalid_input');
});
