import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener, type Server } from 'node:http';

import { authorizeRequest } from './authorizeRequest';
import { createModules, createOrderContext } from './createModules';
import type { ServerContext } from './infrastructure/context';
import { createHttpApp } from './infrastructure/http/createHttpApp';
import { createJobRunner, type JobRunner } from './infrastructure/jobs';
import { startPushDelivery } from './modules/notifications/pushDelivery';

export interface TandianServer {
  /** Not yet listening. */
  httpServer: Server;
  /** Not yet started. */
  jobRunner: JobRunner;
  /** Stops accepting work, and waits for running requests and jobs. */
  close(): Promise<void>;
}

const DRAIN_CHECK_INTERVAL_MS = 50;

/** A keep-alive connection is closed as soon as its running request has finished. */
async function drainHttpServer(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

/** `wrapApp` lets an entry point put its own middleware in front of the API. */
export async function createServer(
  context: ServerContext,
  wrapApp = (app: RequestListener) => app,
): Promise<TandianServer> {
  const modules = createModules(createOrderContext(context));
  const app = createHttpApp(context, modules, (request, endpoint) => authorizeRequest(context, request, endpoint));
  const httpServer = createHttpServer(wrapApp(app));
  const jobRunner = createJobRunner(context, modules);
  const pushDelivery = await startPushDelivery(context, httpServer);

  return {
    httpServer,
    jobRunner,
    async close() {
      await Promise.all([drainHttpServer(httpServer), jobRunner.stop(), pushDelivery.stop()]);
    },
  };
}
