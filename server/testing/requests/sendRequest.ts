import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { PATH_PARAMETER_PATTERN } from '@tandian/contracts';

export interface ApiRequest {
  method: string;
  /** With `:parameter` placeholders. */
  path: string;
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  /** A Buffer is sent as it is, and any other value as JSON. */
  body?: unknown;
}

function toText(value: unknown): string {
  return typeof value === 'string' ? value : String(JSON.stringify(value));
}

/** A lone surrogate has no UTF-8 form, so it is sent as an invalid byte sequence. */
function encodeComponent(value: unknown): string {
  return toText(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function listDefinedEntries(values: Record<string, unknown>): [string, unknown][] {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function buildPath({ path, params, query }: ApiRequest): string {
  const pairs = listDefinedEntries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeComponent(item)}`),
  );
  return `${path.replace(PATH_PARAMETER_PATTERN, (_match, name) => encodeComponent(params[name]))}?${pairs.join('&')}`;
}

/** Sends any values, whether or not the endpoint accepts them. */
export async function sendRequest(serverUrl: string, request: ApiRequest): Promise<{ status: number; text: string }> {
  const { method, body } = request;
  const headers = listDefinedEntries({ 'content-type': 'application/json', ...request.headers }).map(
    ([name, value]) => [name, toText(value).replace(/[^ -~]+/g, encodeComponent)],
  );
  const httpRequest = createHttpRequest(serverUrl, {
    method,
    path: buildPath(request),
    headers: Object.fromEntries(headers),
  });
  const [response] = await once(httpRequest.end(Buffer.isBuffer(body) ? body : JSON.stringify(body)), 'response');
  return { status: response.statusCode, text: await text(response) };
}
