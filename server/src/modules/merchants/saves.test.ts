import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createMerchant, fetchMerchant } from '../../../testing/merchants';

it('lists a merchant once after repeated saves', async () => {
  const [user, { id }] = [await createUser(), await createMerchant()];

  await runConcurrently(3, () => readBody(user.put(`/me/saved-merchants/${id}`)));

  expect((await readBody(user.get('/me/saved-merchants'))).items).toMatchObject([{ id }]);
});

it('marks the merchant page as saved for that user only', async () => {
  const [user, { id }] = [await createUser(), await createMerchant()];

  await user.put(`/me/saved-merchants/${id}`);

  expect((await fetchMerchant(id, user)).isSaved).toBe(true);
  expect((await fetchMerchant(id, await createUser())).isSaved).toBe(false);
});

it('removes a save', async () => {
  const [user, { id }] = [await createUser(), await createMerchant()];
  await readBody(user.put(`/me/saved-merchants/${id}`));

  await user.delete(`/me/saved-merchants/${id}`);

  expect((await readBody(user.get('/me/saved-merchants'))).items).toEqual([]);
});

it('refuses an unknown merchant', async () => {
  expect(await readErrorCode((await createUser()).put(`/me/saved-merchants/${randomUUID()}`))).toBe('not_found');
});
