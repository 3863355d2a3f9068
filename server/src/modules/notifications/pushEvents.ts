import type { PushMessage } from '@tandian/contracts';
import { Client, type PoolClient } from 'pg';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../infrastructure/context';
import { executeStatement } from '../../infrastructure/database';

const CHANNEL = 'push';
const RECONNECT_DELAY_MS = 1000;

/** A trigger on `sessions` publishes the second form. */
export type PushEvent = { userId: string; message: PushMessage } | { endedSessionId: string };

/** Every instance receives the events when the transaction commits. PostgreSQL limits each to 8,000 bytes. */
export async function publishPushEvents(client: PoolClient, events: PushEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await executeStatement(client, sql`SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${payloads}::text[]) payload`);
}

/** Listens on a dedicated connection. Events published while it is down are lost, and `onReconnect` follows. */
export async function subscribeToPushEvents(
  { pool, logger }: ServerContext,
  { onEvent, onReconnect }: { onEvent: (event: PushEvent) => void; onReconnect: () => void },
): Promise<{ stop(): Promise<void> }> {
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logFailure(error: unknown) {
    logger.warn({ err: error }, 'push listener connection failed');
  }

  function scheduleReconnect() {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => void reconnectListener(), RECONNECT_DELAY_MS);
    }
  }

  async function connectListener() {
    client = new Client({ ...pool.options, keepAlive: true });
    client.on('error', logFailure);
    client.on('notification', ({ payload }) => payload && onEvent(JSON.parse(payload)));
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  async function reconnectListener() {
    try {
      await connectListener();
      onReconnect();
    } catch (error) {
      logFailure(error);
      void client.end();
      scheduleReconnect();
    }
  }

  await connectListener();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
