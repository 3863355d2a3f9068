import type { ErrorCode } from '@tandian/contracts';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Returns `value`, or throws `not_found`. `description` names the parameter and its value. */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return value;
}
