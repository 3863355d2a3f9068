import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SERVER_TIME_HEADER } from '@tandian/contracts';
import { createServer, type TandianServer } from '@tandian/server/createServer';
import { migrateDatabase } from '@tandian/server/migrateDatabase';
import cors from 'cors';
import express from 'express';
import { createControlRouter } from './controlRoutes';
import { createDevContext, type DevContext } from './createDevContext';
import { buildDatabaseUrl, ensureDatabase } from './database';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevServerOptions {
  databaseName: string;
  host?: string;
  /** The default is any free port. */
  port?: number;
  publicUrl?: string;
  /** Runs after the migrations, before the server listens. */
  prepareData?: (context: DevContext) => Promise<void>;
}

/** Starts the real server with fake gateways and the /dev control routes. The job runner is not started. */
export async function startDevServer({
  databaseName,
  host = '127.0.0.1',
  port = 0,
  publicUrl,
  prepareData,
}: DevServerOptions) {
  await ensureDatabase(databaseName);
  const databaseUrl = buildDatabaseUrl(databaseName);
  const mediaDirectory = path.join(tmpdir(), `${databaseName}_media`);
  const context = await createDevContext(databaseUrl, mediaDirectory);
  await migrateDatabase(context.pool, context.logger);
  await prepareData?.(context);

  const controlRouter = createControlRouter(context, () => server.jobRunner.runDueWork());
  const server: TandianServer = await createServer(context, (app) =>
    express()
      .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: SERVER_TIME_HEADER, maxAge: 3600 }))
      .use('/dev', controlRouter)
      .use(app),
  );
  await once(server.httpServer.listen(port, host), 'listening');
  const url = publicUrl ?? `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`;
  context.config.publicUrl = url;

  async function stopServer(): Promise<void> {
    // Requests that are cut off below would each log an error.
    context.logger.level = 'silent';
    const closing = server.close();
    server.httpServer.closeAllConnections();
    await closing;
    await context.pool.end();
  }

  return { url, databaseUrl, mediaDirectory, context, jobRunner: server.jobRunner, stop: stopServer };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
