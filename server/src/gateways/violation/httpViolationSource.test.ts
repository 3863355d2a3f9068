import { expect, it, vi } from 'vitest';
import { startHttpStub } from '../../../testing/httpStub';
import { createHttpViolationSource, violationSettingsSchema } from './httpViolationSource';

const RECORD = {
  plate: '沪A12345',
  time: '2024-05-01T17:30:00+08:00',
  place: 'Ring Rd',
  reason: 'Speeding',
  fine: 200,
  points: 3,
  handled: false,
};

function fetchViolations(stub, settings = {}) {
  const source = createHttpViolationSource(violationSettingsSchema.parse({ VIOLATION_URL: stub.url, ...settings }));
  return source.fetchViolations({ plate: '沪A12345', engineSuffix: '123456' });
}

it('is null without VIOLATION_URL', () => {
  expect(createHttpViolationSource(violationSettingsSchema.parse({}))).toBeNull();
});

it('sends the plate, the engine suffix and the configured headers', async () => {
  const stub = await startHttpStub({ body: '[]' });

  await fetchViolations(stub, { VIOLATION_HEADERS: '{"Authorization":"Bearer secret"}' });

  expect(stub.requests).toMatchObject([
    { url: '/?plate=%E6%B2%AAA12345&engineSuffix=123456', headers: { authorization: 'Bearer secret' } },
  ]);
});

it('returns the records', async () => {
  expect(await fetchViolations(await startHttpStub({ body: JSON.stringify([RECORD]) }))).toEqual([RECORD]);
});

it('rejects an error status even with an empty array', async () => {
  await expect(fetchViolations(await startHttpStub({ status: 500, body: '[]' }))).rejects.toThrow('status 500');
});

it.each(['', '<html>', '{}', '[{"plate":"A12345"}]'])('rejects the body "%s"', async (body) => {
  await expect(fetchViolations(await startHttpStub({ body }))).rejects.toThrow('not a JSON array of violations');
});

it('follows no redirect', async () => {
  const target = await startHttpStub({ body: '[]' });
  const stub = await startHttpStub({ status: 302, headers: { Location: target.url } });

  await expect(fetchViolations(stub)).rejects.toThrow('fetch failed');
});

it('rejects when the timeout fires', async () => {
  const stub = await startHttpStub({ body: '[]' });
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort(new Error('timeout')));

  await expect(fetchViolations(stub)).rejects.toThrow('timeout');
});
