import { allEndpoints } from '@tandian/contracts';
import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { guest, readBody, readErrorCode } from '../../../testing/http';

it('reports health when the database answers', async () => {
  expect(await readBody(guest.get('/health'))).toEqual({ status: 'ok' });
});

it('describes every endpoint once in the OpenAPI document', async () => {
  const { paths } = await readBody(guest.get('/openapi.json'));
  const operationIds = Object.values(paths).flatMap((operations) =>
    Object.values(operations).map(({ operationId }) => operationId),
  );

  expect(new Set(operationIds).size).toBe(allEndpoints.length);
});

it.each([
  ['malformed JSON', '{"nickname":'],
  ['a NUL character', '{"nickname":"a\\u0000"}'],
  ['a lone surrogate', '{"nickname":"a\\ud800"}'],
  ['deep nesting', `{"extra":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
])('rejects a body with %s', async (_label, body) => {
  const user = await createUser();

  expect(await readErrorCode(user.patch('/me').type('json').send(body))).toBe('invalid_input');
});

it('rejects a body with more than 2,000 values before validating them', async () => {
  const phone = Array(100).fill(Array(100).fill(0));

  expect(await readErrorCode(guest.post('/auth/code/request', { phone }))).toBe('payload_too_large');
});

it('rejects a body over 256 KiB', async () => {
  expect(await readErrorCode(guest.post('/auth/code/request', { phone: '1'.repeat(300_000) }))).toBe(
    'payload_too_large',
  );
});

it.each([
  '/merchants/123',
  '/merchants/%E0%A4%A',
  '/merchants?cityId=2147483648',
  '/merchants?cityId=1796236&cursor=abc',
])('rejects GET %s', async (path) => {
  expect(await readErrorCode(guest.get(path))).toBe('invalid_input');
});
