import { DomainError, HTTP_STATUS_BY_ERROR_CODE } from '@tallygrove/core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const MAX_MESSAGE_LENGTH = 500;

function toDomainError(error: FastifyError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) {
    return new DomainError(
      'payload_too_large',
      `body must not exceed ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  request.log.error({ err: error }, 'request failed');
  return new DomainError('internal_error', `request ${request.id} failed`);
}

/** Sends every error as `{ code, message }`. The text of an unexpected error stays in the log. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const domainError = toDomainError(error, request);
  reply
    .status(HTTP_STATUS_BY_ERROR_CODE[domainError.code])
    .type('application/json')
    .send(domainError.toBody());
}
