import { ERROR_STATUSES } from '@tandian/contracts';
import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../apiError';

/** Socket errors, and the SQLSTATE classes for connection failure, exhausted resources and shutdown. */
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|08...|53...|57P0.)$/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

function toApiError(error: Error & { code?: string; status?: number }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', 'the request body exceeds the size limit');
  }
  // Express and its body parsers set a 4xx status on errors that the request caused.
  if (error.status !== undefined && error.status >= 400 && error.status < 500) {
    return new ApiError('invalid_input', `the request is malformed: ${error.message}`);
  }
  if (CONNECTION_ERROR_CODE_PATTERN.test(error.code ?? '') || CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)) {
    return new ApiError('service_unavailable', 'the database is unavailable');
  }
  return new ApiError('internal_error', 'an unexpected error occurred');
}

export function handleError(error: Error, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message, details } = toApiError(error);
  if (code === 'internal_error' || code === 'service_unavailable') {
    request.log.error({ err: error }, 'request failed');
  }
  if (typeof details.retryAfterSeconds === 'number') {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(ERROR_STATUSES[code]).json({ error: { code, message, details } });
}
