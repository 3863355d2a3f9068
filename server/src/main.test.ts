import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '../../dev/server/database';
import { getTestContext, getTestServer, queryDatabase } from '../testing/testServer';

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

function spawnServer(environment) {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], { env: environment });
  onTestFinished(() => childProcess.kill('SIGKILL'));
  return childProcess;
}

async function startProductionServer(overrides = {}) {
  const { url: testServerUrl, databaseUrl, mediaDirectory } = getTestServer();
  const childProcess = spawnServer({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    METRICS_PORT: '0',
    PUBLIC_URL: 'https://api.example',
    AUTH_SECRET: 's'.repeat(32),
    MEDIA_DIRECTORY: mediaDirectory,
    SMS_URL: testServerUrl,
    SMS_FIELDS: '{}',
    ...overrides,
  });
  const logRecords = [];
  createInterface(childProcess.stdout).on('line', (line) => logRecords.push(JSON.parse(line)));
  const waitForLog = (message) =>
    vi.waitUntil(() => logRecords.find(({ msg }) => msg === message), { timeout: 50_000 });
  const { address, metricsAddress } = await waitForLog('listening');
  return {
    childProcess,
    waitForLog,
    url: `http://127.0.0.1:${address.port}`,
    metricsUrl: `http://127.0.0.1:${metricsAddress.port}/metrics`,
  };
}

it('exits with a message that names each missing setting', async () => {
  const childProcess = spawnServer({});

  const [message, [exitCode]] = await Promise.all([text(childProcess.stderr), once(childProcess, 'exit')]);

  expect(exitCode).toBe(1);
  expect(message.match(/\w+(?= is required)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'AUTH_SECRET',
    'SMS_URL',
    'SMS_FIELDS',
    'MEDIA_DIRECTORY',
  ]);
});

it('migrates an empty database when two instances start together', async () => {
  const databaseName = `tandian_test_empty_${process.pid}`;
  await ensureDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const settings = { DATABASE_URL: buildDatabaseUrl(databaseName) };

  const servers = await Promise.all([startProductionServer(settings), startProductionServer(settings)]);

  expect(await Promise.all(servers.map(({ url }) => fetch(`${url}/cities`)))).toMatchObject([
    { ok: true },
    { ok: true },
  ]);
});

it('finishes a running request after SIGTERM, then exits', async () => {
  const { url, childProcess, waitForLog } = await startProductionServer();
  const lockHolder = await getTestContext().pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE cities');
  const [response, exit] = [fetch(`${url}/cities`), once(childProcess, 'exit')];
  await vi.waitUntil(
    async () =>
      (await queryDatabase(`SELECT FROM pg_locks WHERE NOT granted AND relation = 'cities'::regclass`)).length,
    { timeout: 20_000 },
  );

  childProcess.kill('SIGTERM');
  await waitForLog('draining');
  lockHolder.release(true);

  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

it('logs a request with its id and without its query string', async () => {
  const { url, waitForLog } = await startProductionServer();

  const { headers } = await fetch(`${url}/health?plate=A12345`);

  expect((await waitForLog('request completed')).req).toEqual({
    id: headers.get('x-request-id'),
    method: 'GET',
    path: '/health',
  });
});

it('reports request metrics by route on the metrics port', async () => {
  const { url, metricsUrl } = await startProductionServer();
  await fetch(`${url}/deals/123`);

  expect(await (await fetch(metricsUrl)).text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/deals/:dealId",status="400"} 1',
  );
});
