import { type ErrorCode, STATUS_BY_ERROR_CODE } from '@curbnote/common';

type ApiErrorOptions = { cause?: unknown; retryAfterSec?: number };

/** An error response. `message` is shown to the agent. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.retryAfterSec = options.retryAfterSec;
  }
}

/** `resourceName` is the agent's word for the record, such as "client". */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError('not_found', `That ${resourceName} no longer exists.`);
}

export function createSessionExpiredError(): ApiError {
  return new ApiError('session_expired', 'You were signed out. Sign in again.');
}

export function createUnavailableError(): ApiError {
  return new ApiError(
    'unavailable',
    'Curbnote is unavailable right now. Try again in a moment.',
  );
}

export function createUnreadableRequestError(): ApiError {
  return new ApiError('invalid_input', 'The request could not be read.');
}
