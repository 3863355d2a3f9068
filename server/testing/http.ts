import supertest from 'supertest';
import { getTestServer } from './testServer';

/** Each method returns a supertest request. */
export function createHttpClient(accessToken?: string) {
  function buildRequest(method, path, body?) {
    const request = supertest(getTestServer().url)[method](path).send(body);
    return accessToken ? request.auth(accessToken, { type: 'bearer' }) : request;
  }
  return {
    get: (path, query = {}) => buildRequest('get', path).query(query),
    post: (path, body?) => buildRequest('post', path, body),
    put: (path, body?) => buildRequest('put', path, body),
    patch: (path, body?) => buildRequest('patch', path, body),
    delete: (path, body?) => buildRequest('delete', path, body),
  };
}

export const guest = createHttpClient();

/** The body of a request that must succeed. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(`Expected a 2xx status, received ${response.status}: ${response.text}`);
  }
  return response.body;
}

/** The error code of a request, or undefined when it succeeded. */
export async function readErrorCode(request) {
  return (await request).body.error?.code;
}

export function runConcurrently(count, runOperation) {
  return Promise.all(Array.from({ length: count }, (_value, index) => runOperation(index)));
}

export function countSuccesses(responses) {
  return responses.filter((response) => response.ok).length;
}
