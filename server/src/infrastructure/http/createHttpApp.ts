import { randomUUID } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@tandian/contracts';
import compression from 'compression';
import express, { type Express, Router } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { ApiError } from '../apiError';
import type { ServerContext } from '../context';
import { serializeError } from '../logger';
import type { ServerModule } from '../serverModule';
import { handleError } from './errorHandler';
import type { ApiRouter } from './registerEndpoint';

const MAX_JSON_BODY_SIZE = '256kb';

function createRequestLogger(context: ServerContext) {
  return pinoHttp({
    logger: context.logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    // Headers and query strings hold tokens, phone numbers and plates.
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ id: request.id, method: request.method, path: request.originalUrl.split('?')[0] }),
      res: (response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}

export function createHttpApp(
  context: ServerContext,
  modules: ServerModule[],
  authorizeRequest: ApiRouter['authorizeRequest'],
): Express {
  const api: ApiRouter = { rawRouter: Router(), jsonRouter: Router(), authorizeRequest };
  api.jsonRouter.use(compression(), express.json({ limit: MAX_JSON_BODY_SIZE }), (_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', [SERVER_TIME_HEADER]: context.clock.now().getTime() });
    next();
  });
  for (const module of modules) {
    module.registerRoutes?.(api);
  }

  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context), helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(api.rawRouter, api.jsonRouter);
  app.use((request) => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
