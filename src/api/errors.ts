import type { ErrorCode } from '@curbnote/common';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** `gateway_error` is an error response that our server did not write. */
type ApiErrorCode = ErrorCode | 'no_network' | 'timeout' | 'gateway_error';

/** An error whose `message` is written for the agent. */
export class UserFacingError extends Error {}

export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode;
  /** The response's Retry-After header, or 0 without one. */
  readonly retryAfterMs: number;

  constructor(code: ApiErrorCode, message: string, retryAfterMs: number = 0) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server may have committed the request that threw `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(error, 'no_network', 'timeout', 'gateway_error');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : UNKNOWN_ERROR_MESSAGE;
}

/** The `catch` handler for a DELETE, whose repetition must succeed as well. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
