import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/isConnectionError';
import {
  ApiError,
  createUnavailableError,
  createUnreadableRequestError,
} from './ApiError';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError('too_large', 'That is too large to send.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createUnreadableRequestError();
  }
  if (isConnectionError(error)) {
    return createUnavailableError();
  }
  return new ApiError(
    'internal_error',
    'Something went wrong on our side. Try again.',
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message, retryAfterSec } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (retryAfterSec !== undefined) {
    reply.header('Retry-After', retryAfterSec);
  }
  // No hook has run for a URL that the router rejects.
  reply.header('Cache-Control', 'no-store');
  return reply.status(statusCode).send({ code, message });
}
