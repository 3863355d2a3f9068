import { createServer, type Server } from 'node:http';
import type { Request } from 'express';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Returns a server, not yet listening, that reports Prometheus metrics about `apiServer` and `pool`. */
export function createMetricsServer(apiServer: Server, pool: Pool): Server {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const waitingQueries = new Gauge({
    name: 'database_pool_waiting_count',
    help: 'Queries waiting for a database connection',
    registers: [registry],
  });

  apiServer.prependListener('request', (request: Request, response) => {
    const stopTimer = requestDuration.startTimer();
    // The route's pattern, not the path, so that ids neither leak nor multiply the series.
    response.on('finish', () =>
      stopTimer({ method: request.method, route: request.route?.path ?? 'unmatched', status: response.statusCode }),
    );
  });

  return createServer(async (_request, response) => {
    waitingQueries.set(pool.waitingCount);
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  });
}
