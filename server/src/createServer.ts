import { createServer as createHttpServer, type RequestListener, type Server } from 'node:http';
import { promisify } from 'node:util';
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
      await Promise.all([promisify(httpServer.close.bind(httpServer))(), jobRunner.stop(), pushDelivery.stop()]);
    },
  };
}
