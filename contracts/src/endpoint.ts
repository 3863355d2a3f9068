import type { z } from 'zod';

/** `staff` and `owner` apply to the merchant in the `:merchantId` path parameter. */
export type Access = 'public' | 'user' | 'staff' | 'owner' | 'admin' | 'watch';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Every `:parameter` is a UUID unless `params` declares another schema. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

type PathParameter<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameter<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type UuidParams<E extends Endpoint> = E extends { params: z.ZodObject }
  ? unknown
  : [PathParameter<E['path']>] extends [never]
    ? unknown
    : { params: Record<PathParameter<E['path']>, string> };

type InputPart<E> = Extract<keyof E, 'params' | 'query' | 'headers' | 'body'>;

/** What a client passes. */
export type EndpointInput<E extends Endpoint> = { [Part in InputPart<E>]: z.input<E[Part]> } & UuidParams<E>;
/** What a handler receives after validation. */
export type ParsedEndpointInput<E extends Endpoint> = { [Part in InputPart<E>]: z.output<E[Part]> } & UuidParams<E>;
export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

/** Response header with the server's clock in epoch milliseconds. Countdowns in the app follow it. */
export const SERVER_TIME_HEADER = 'x-server-time';
