import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseOutage } from '../models/outage';
import { AppError } from '../services/errors';

/** Answers every failure as `{code, message}`, and tells the caller nothing about a fault. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = toAppError(error, request);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  // Hanging up on a client that is still uploading would cost it the answer. The rest is discarded.
  if (status === 413) reply.removeHeader('connection');
  reply.status(status).type('application/json').send({ code, message });
}

function toAppError(error: FastifyError, request: FastifyRequest): AppError {
  if (error instanceof AppError) return error;
  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, 3)
      .map(({ instancePath, message }) => `${instancePath.slice(1) || 'body'}: ${message ?? ''}`);
    return new AppError(400, 'invalid_request', problems.join('; '));
  }
  if (statusCode === 413) {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024).toLocaleString('en');
    return new AppError(413, 'too_large', `The request is larger than ${kilobytes} KB.`);
  }
  if (statusCode < 500) return new AppError(statusCode, 'invalid_request', error.message);
  if (isDatabaseOutage(error)) {
    return new AppError(503, 'unavailable', 'The server is unavailable. Try again in a moment.');
  }
  return new AppError(500, 'server_error', 'Something went wrong on the server. Try again.');
}
