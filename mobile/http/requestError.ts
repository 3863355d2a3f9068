import { type ErrorCode, errorResponseSchema, isErrorCode } from '@tandian/contracts';
import { isAxiosError } from 'axios';

/** A failed API call. Two codes are the client's own: no response arrived. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | 'network_error' | 'timeout',
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new RequestError('internal_error', String(error));
  }
  if (!error.response) {
    return new RequestError(error.code === 'ECONNABORTED' ? 'timeout' : 'network_error', error.message);
  }
  const body = errorResponseSchema.safeParse(error.response.data).data?.error;
  return body && isErrorCode(body.code)
    ? new RequestError(body.code, body.message, body.details)
    : new RequestError('service_unavailable', error.message);
}
