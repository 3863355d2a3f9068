import { allEndpoints } from '@tandian/contracts';
import { expect, it } from 'vitest';
import { createUser } from '../accounts';
import { getTestServer, queryDatabase } from '../testServer';
import { prepareRequest } from './catalogue';
import { createRequestFixture } from './fixture';
import { sendRequest } from './sendRequest';

/** An idempotent deletion and a filtered list succeed without finding anything. */
const EMPTY_BODIES = ['{}', '{"items":[],"nextCursor":null}'];

function listEndpointNames(accessLevels: string[], pathPattern: RegExp) {
  return allEndpoints
    .filter(([, { access, path }]) => accessLevels.includes(access) && pathPattern.test(path))
    .map(([name]) => name);
}

/** Every path id is taken to be private, except those of the entities that any user can act on. */
const USER_REQUEST_NAMES = [
  ...listEndpointNames(['user'], /:(?!merchantId|campaignId|productId|userId|reviewId\/vote)/),
  'listVouchers:ofOrder',
  'createOrder:takeout',
];

const MERCHANT_REQUEST_NAMES = [
  ...listEndpointNames(['staff', 'owner'], /:(?!merchantId)/),
  'createShowtime',
  'lookUpMember',
  'redeemVoucher',
];

async function dumpDatabase() {
  const tables = await queryDatabase(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  return queryDatabase(
    tables.map(({ tablename }) => `SELECT stored::text FROM ${tablename} stored`).join(' UNION ALL '),
  );
}

async function expectNoAccess(request, caller) {
  const headers = { ...request.headers, authorization: `Bearer ${caller.session.accessToken}` };
  const expectedRows = await dumpDatabase();

  const { status, text } = await sendRequest(getTestServer().url, { ...request, headers });

  expect(status, text).toBe(EMPTY_BODIES.includes(text) ? 200 : 404);
  expect(await dumpDatabase()).toEqual(expectedRows);
}

it.each(USER_REQUEST_NAMES)("%s neither reads nor changes another user's entity", async (name) => {
  const request = await prepareRequest(name, await createRequestFixture());

  await expectNoAccess(request, await createUser());
});

it.each(MERCHANT_REQUEST_NAMES)("%s neither reads nor changes another merchant's entity", async (name) => {
  const request = await prepareRequest(name, await createRequestFixture());
  const { merchant } = await createRequestFixture();

  await expectNoAccess({ ...request, params: { ...request.params, merchantId: merchant.id } }, merchant.owner);
});
