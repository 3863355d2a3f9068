import { type Logger, pino } from 'pino';

/** Omits the other properties: those of pg and HTTP client errors contain row values, URLs and credentials. */
export function serializeError(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
