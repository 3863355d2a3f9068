import { createHash } from 'node:crypto';
import { payMethodSchema } from '@tandian/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getNotificationPath } from '../../src/gateways/payment/paymentGateway';
import { createUser } from '../accounts';
import { createImage, readSampleClip, startUpload, uploadPhoto } from '../media';
import { getEndpoint, prepareRequest, REQUEST_CATALOGUE } from '../requests/catalogue';
import { createRequestFixture } from '../requests/fixture';
import { type ApiRequest, sendRequest } from '../requests/sendRequest';
import { getTestServer } from '../testServer';
import { FORMATTED_STRINGS, NUMBERS, STRINGS } from './extremeValues';
import { applyMutation, createMutationArbitrary, type Field, listRequestFields } from './mutations';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 8);

const AUTHORIZATION_FIELD = defineField(
  'headers.authorization',
  STRINGS.map((token) => `Bearer ${token}`),
);
const ENCODING_FIELDS = [
  defineField('headers.content-encoding', ['gzip', 'br', 'deflate']),
  defineField('headers.content-type', [
    'text/plain',
    'application/json; charset=utf-16',
    'application/json; charset=',
    ';',
  ]),
];

/** Each test has its own sequence, so endpoints with the same fields receive different values. */
function getTestSeed(): number {
  return createHash('sha256').update(`${SEED}:${expect.getState().currentTestName}`).digest().readInt32BE();
}

function defineField(path: string, ...valueGroups: unknown[][]): Field {
  return { path: path.split('.'), valueGroups };
}

function buildRawRequest(method: string, path: string, parts): ApiRequest {
  return { method, path, params: {}, query: {}, headers: {}, ...parts };
}

/** Copies of `bytes`, each with four bytes overwritten. */
function listCorruptedFiles(bytes: Buffer): Buffer[] {
  const offsets = fc.sample(fc.noBias(fc.nat(Math.min(bytes.length - 4, 5000))), { seed: SEED, numRuns: 50 });
  return offsets.map((offset) => Buffer.from(bytes).fill(0xff, offset, offset + 4));
}

async function expectNoServerError(fields: Field[], prepareValidRequest: () => ApiRequest | Promise<ApiRequest>) {
  const mutation = createMutationArbitrary(fields);
  const mutationLists = fc.oneof({ weight: 3, arbitrary: fc.tuple(mutation) }, fc.tuple(mutation, mutation));
  let validRequest: ApiRequest | undefined;

  await fc.assert(
    fc.asyncProperty(mutationLists, async (mutations) => {
      validRequest ??= await prepareValidRequest();
      const { status } = await sendRequest(getTestServer().url, mutations.reduce(applyMutation, validRequest));
      // A successful write uses up its prepared data, and preparing again also resets the rate limits.
      if (status === 429 || (status === 200 && validRequest.method !== 'get')) {
        validRequest = undefined;
      }

      expect(status).toBeLessThan(500);
    }),
    { seed: getTestSeed(), numRuns: RUNS_PER_FIELD * fields.length, unbiased: true, endOnFailure: true },
  );
}

describe('malformed and extreme values cause no server error', () => {
  it.each(Object.keys(REQUEST_CATALOGUE))('in %s', async (name) => {
    const fixture = await createRequestFixture();
    const fields = listRequestFields(getEndpoint(name), await prepareRequest(name, fixture));

    await expectNoServerError(fields.length > 0 ? fields : [AUTHORIZATION_FIELD], () => prepareRequest(name, fixture));
  });

  it('in the encoding of a JSON body', async () => {
    const fixture = await createRequestFixture();

    await expectNoServerError(ENCODING_FIELDS, () => prepareRequest('updateProfile', fixture));
  });

  it.each([
    ['photo', () => createImage().toBuffer()],
    ['video', readSampleClip],
  ])('in a %s upload', async (kind, readFile) => {
    const bytes = await readFile();
    const ranges = NUMBERS.flatMap((number) => [
      `bytes ${number}-${bytes.length - 1}/${bytes.length}`,
      `bytes 0-${number}/${bytes.length}`,
      `bytes 0-${bytes.length - 1}/${number}`,
    ]);
    const fields = [
      AUTHORIZATION_FIELD,
      ...ENCODING_FIELDS,
      defineField('params.mediaId', FORMATTED_STRINGS.uuid),
      defineField('headers.content-range', ranges),
      defineField('body', listCorruptedFiles(bytes)),
    ];

    await expectNoServerError(fields, async () => {
      const user = await createUser();
      return buildRawRequest('put', '/media/:mediaId', {
        params: { mediaId: (await startUpload(user, bytes, kind)).id },
        headers: {
          authorization: `Bearer ${user.session.accessToken}`,
          'content-range': `bytes 0-${bytes.length - 1}/${bytes.length}`,
        },
        body: bytes,
      });
    });
  });

  it('in a media download', async () => {
    const { id, url } = await uploadPhoto(await createUser());
    const parts = { params: { mediaId: id, variant: 'full' }, query: Object.fromEntries(new URL(url).searchParams) };
    const fields = [
      defineField('params.mediaId', FORMATTED_STRINGS.uuid),
      defineField('query.expires', NUMBERS),
      defineField(
        'headers.range',
        NUMBERS.flatMap((number) => [`bytes=${number}-`, `bytes=0-${number},5-6`]),
      ),
      ...['params.variant', 'query.signature', 'headers.if-match', 'headers.if-range', 'headers.if-modified-since'].map(
        (path) => defineField(path, STRINGS),
      ),
    ];

    await expectNoServerError(fields, () => buildRawRequest('get', '/media/:mediaId/:variant', parts));
  });

  it('in a tile request', async () => {
    const fields = [
      ...['params.zoom', 'params.x', 'params.y'].map((path) => defineField(path, NUMBERS, [22, 23, 4095, 4096])),
      defineField('query.theme', STRINGS, ['dark']),
    ];

    await expectNoServerError(fields, () =>
      buildRawRequest('get', '/tiles/:zoom/:x/:y', { params: { zoom: 12, x: 0, y: 0 } }),
    );
  });

  it.each(payMethodSchema.options)('in a %s payment notification', async (method) => {
    const bodies = [...STRINGS, 'a'.repeat(200_000)].map((text) => Buffer.from(text));

    await expectNoServerError([...ENCODING_FIELDS, defineField('body', bodies)], () =>
      buildRawRequest('post', getNotificationPath(method), { body: Buffer.from('{}') }),
    );
  });
});
