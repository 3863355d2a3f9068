import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { allEndpoints, errorResponseSchema, PATH_PARAMETER_PATTERN } from '@tandian/contracts';
import type { z } from 'zod';
import { getParamsSchema } from '../../infrastructure/http/parseInput';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export function buildOpenApiDocument(publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const [operationId, endpoint] of allEndpoints) {
    registry.registerPath({
      operationId,
      method: endpoint.method,
      path: endpoint.path.replace(PATH_PARAMETER_PATTERN, '{$1}'),
      description: `Access: ${endpoint.access}`,
      security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
      request: {
        params: getParamsSchema(endpoint),
        query: endpoint.query,
        headers: endpoint.headers,
        body: endpoint.body && describeJson('Input', endpoint.body),
      },
      responses: {
        200: describeJson('Success', endpoint.response),
        default: describeJson('Error', errorResponseSchema),
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tandian API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
  });
}
