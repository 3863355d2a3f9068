import { accountEndpoints } from '@tandian/contracts';
import { createApiClient } from '@/http/apiClient';
import { getSession, setSession } from '@/stores/sessionStore';
import { server } from './support/server';

async function createClientWithExpiredToken() {
  setSession((await server.createUser()).session);
  await server.expireAccessTokens();
  const apiClient = createApiClient(server.getTestServer().url, { getSession, setSession });
  return { fetchProfile: () => apiClient.callEndpoint(accountEndpoints.getProfile, {}) };
}

afterEach(() => jest.restoreAllMocks());

it('shares one refresh between five concurrent 401 responses', async () => {
  const { fetchProfile } = await createClientWithExpiredToken();
  const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open');

  await server.runConcurrently(5, fetchProfile);

  expect(openRequest.mock.calls.filter(([, url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

it('signs out when the server rejects the refresh token', async () => {
  const { fetchProfile } = await createClientWithExpiredToken();
  await server.advanceClock({ days: 90 });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(getSession()).toBeNull();
});

it('stays signed in when the refresh times out', async () => {
  const { fetchProfile } = await createClientWithExpiredToken();
  const sendRequest = XMLHttpRequest.prototype.send;
  jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(function (body) {
    return body?.includes('refreshToken') ? this.ontimeout() : sendRequest.call(this, body);
  });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'timeout' });
  expect(getSession()).not.toBeNull();
});
