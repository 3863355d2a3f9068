import type { Endpoint, EndpointResponse, ParsedEndpointInput } from '@tandian/contracts';
import type { Request, Router } from 'express';
import type { Actor } from '../context';
import { getParamsSchema, parseInput } from './parseInput';

export interface ApiRouter {
  /** For routes that are not JSON endpoints. It parses no request body. */
  rawRouter: Router;
  jsonRouter: Router;
  /** Resolves the caller, and throws unless `endpoint.access` admits them. */
  authorizeRequest(request: Request, endpoint: Endpoint): Promise<Actor | null>;
}

type EndpointRequest<E extends Endpoint> = ParsedEndpointInput<E> & {
  actor: E['access'] extends 'public' ? Actor | null : Actor;
  clientAddress: string;
};

/** The handler of an endpoint with an empty response returns nothing. */
type HandlerResult<E extends Endpoint> =
  Record<string, never> extends EndpointResponse<E> ? unknown : EndpointResponse<E>;

export function registerEndpoint<E extends Endpoint>(
  api: ApiRouter,
  endpoint: E,
  handleRequest: (request: EndpointRequest<E>) => Promise<HandlerResult<E>>,
): void {
  const paramsSchema = getParamsSchema(endpoint);
  api.jsonRouter[endpoint.method](endpoint.path, async (request, response) => {
    const input: unknown = {
      actor: await api.authorizeRequest(request, endpoint),
      clientAddress: request.ip ?? '',
      params: parseInput(paramsSchema, request.params, 'params'),
      query: endpoint.query && parseInput(endpoint.query, request.query, 'query'),
      headers: endpoint.headers && parseInput(endpoint.headers, request.headers, 'headers'),
      body: endpoint.body && parseInput(endpoint.body, request.body ?? {}, 'body'),
    };
    const result = await handleRequest(input as EndpointRequest<E>);
    // Parsing removes every field that the contract does not declare.
    response.json(endpoint.response.parse(result ?? {}));
  });
}
