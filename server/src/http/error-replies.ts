import { DomainError, type FieldErrors } from '@hearthcut/core/errors';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { isDatabaseOutage } from '../database/outage';
import { RateLimitError } from './rate-limiter';

function toValidationError(error: FastifyError): DomainError {
  const fields: FieldErrors = {};
  for (const issue of error.validation ?? []) {
    const path = issue.instancePath.slice(1).replaceAll('/', '.');
    fields[path || String(error.validationContext)] ??= String(issue.message);
  }
  return new DomainError('invalid_input', { fields });
}

/** Maps any thrown value to a reply that is safe to show, and logs those that are our fault. */
export function toDomainError(thrown: unknown, logger: FastifyBaseLogger): DomainError {
  if (thrown instanceof DomainError) return thrown;
  const error = thrown as FastifyError;
  if (error.validation) return toValidationError(error);
  if (error.statusCode === 413) return new DomainError('too_large');
  if (error.statusCode && error.statusCode < 500) {
    return new DomainError('invalid_input', { message: error.message });
  }
  logger.error({ err: error }, 'request failed');
  return new DomainError(isDatabaseOutage(error) ? 'temporarily_unavailable' : 'internal_error');
}

export function sendErrorReply(
  thrown: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const error = toDomainError(thrown, request.log);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.status(error.httpStatus).send(error.toBody());
}

/** Answers bytes that Node's HTTP parser rejected, for which there is no request or reply object. */
export function sendProtocolErrorReply({ code }: NodeJS.ErrnoException, socket: Socket): void {
  const error = new DomainError(code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_input');
  const body = JSON.stringify(error.toBody());
  const head = [
    `HTTP/1.1 ${error.httpStatus} ${STATUS_CODES[error.httpStatus]}`,
    'connection: close',
    'content-type: application/json; charset=utf-8',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
