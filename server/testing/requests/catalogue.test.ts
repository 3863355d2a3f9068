import { allEndpoints } from '@tandian/contracts';
import { expect, it } from 'vitest';
import { getTestServer } from '../testServer';
import { prepareRequest, REQUEST_CATALOGUE } from './catalogue';
import { createRequestFixture } from './fixture';
import { sendRequest } from './sendRequest';

it('has a request for every endpoint', () => {
  expect(allEndpoints.map(([name]) => name).filter((name) => !REQUEST_CATALOGUE[name])).toEqual([]);
});

it('receives status 200 for every request', async () => {
  const fixture = await createRequestFixture();

  for (const name of Object.keys(REQUEST_CATALOGUE)) {
    const { status, text } = await sendRequest(getTestServer().url, await prepareRequest(name, fixture));

    expect.soft(status, `${name}: ${text}`).toBe(200);
  }
});
