import type { ErrorBody } from '@rumbu/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimitError, RecordedRefusalError, RequestError } from '../errors';
import { UNREADABLE_REQUEST_MESSAGE } from './validation';

function toRequestError(error: FastifyError): RequestError | null {
  if (error instanceof RequestError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new RequestError(413, 'too_large', 'That is too large to send.');
  if (statusCode >= 500) return null;
  return new RequestError(statusCode, 'invalid_request', UNREADABLE_REQUEST_MESSAGE);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const requestError = toRequestError(error);
  if (!requestError) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  const body: ErrorBody = {
    error: {
      code: requestError?.code ?? 'server_error',
      message:
        requestError?.message ?? 'Rumbu is having trouble right now. Please try again in a moment.',
      fields: requestError?.fields,
      recorded: error instanceof RecordedRefusalError || undefined,
    },
  };
  reply
    .status(requestError?.status ?? 500)
    .type('application/json')
    .send(body);
}
