import type { DevServer } from '../../dev/server/startDevServer';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';

/** Monday 12:00 in Shanghai. Every test starts at this time, and the clock then runs. */
export const START_TIME = '2027-03-01T04:00:00Z';
const REFERENCE_TABLES = ['cities', 'migrations'];

let server: DevServer;

export function getTestServer() {
  return server;
}

export function getTestContext() {
  return server.context;
}

export async function startTestServer() {
  server = await startTemporaryServer();
}

/** Binds the factories to a server that the caller has started. */
export function setTestServer(devServer: DevServer) {
  server = devServer;
}

export function stopTestServer() {
  return server.stop();
}

/** Empties every table in one statement, so that foreign keys impose no order. */
export async function resetTestServer() {
  const { pool, clock } = server.context;
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [REFERENCE_TABLES],
  );
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`);
  await pool.query(`WITH ${deletions.join(', ')} SELECT`);
  await pool.query('SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))');
  clock.setTime(START_TIME);
}

export function runDueWork() {
  return server.jobRunner.runDueWork();
}

/** Moves the clock forward, then runs the periodic tasks and queued jobs. */
export function advanceClock({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  server.context.clock.advanceSeconds(((days * 24 + hours) * 60 + minutes) * 60 + seconds);
  return runDueWork();
}

/** Sets the clock and runs no task. */
export function setClock(instant: string) {
  server.context.clock.setTime(instant);
}

export async function queryDatabase(text: string, values?: unknown[]) {
  return (await server.context.pool.query(text, values)).rows;
}
