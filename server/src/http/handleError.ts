import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return new ApiError(
      'invalid_input',
      error.validation[0].message ?? error.message,
    );
  }
  if (error.statusCode === 413) {
    return new ApiError('too_large', 'That is too large to send.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_input', 'The request could not be read.');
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
  return reply.status(statusCode).send({ code, message });
}
