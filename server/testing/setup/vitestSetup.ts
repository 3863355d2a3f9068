import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { resetTestServer, startTestServer, stopTestServer } from '../testServer';

beforeAll(startTestServer);
beforeEach(async () => {
  vi.restoreAllMocks();
  await resetTestServer();
});
afterAll(stopTestServer);
