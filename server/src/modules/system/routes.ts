import { systemEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import { deleteExpiredRateLimits } from '../../infrastructure/rateLimit';
import type { ServerModule } from '../../infrastructure/serverModule';
import { buildOpenApiDocument } from './openApi';

export function createSystemModule(context: ServerContext): ServerModule {
  let openApiDocument: object | undefined;
  return {
    registerRoutes(api) {
      registerEndpoint(api, systemEndpoints.checkHealth, async () => {
        await context.pool.query('SELECT 1');
        return { status: 'ok' as const };
      });
      api.jsonRouter.get('/openapi.json', (_request, response) => {
        openApiDocument ??= buildOpenApiDocument(context.config.publicUrl);
        response.json(openApiDocument);
      });
    },
    hourlyTasks: { deleteExpiredRateLimits: () => deleteExpiredRateLimits(context) },
  };
}
