import type { ErrorBody } from '@rumbu/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { RateLimitError, RecordedRefusalError, RequestError } from '../errors';

const UNREADABLE_REQUEST_MESSAGE = 'That request could not be read.';

function toRequestError(error: FastifyError): RequestError | null {
  if (error instanceof RequestError) return error;
  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = UNREADABLE_REQUEST_MESSAGE } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.')] ??= message;
    }
    const [message = UNREADABLE_REQUEST_MESSAGE] = Object.values(fields);
    return new RequestError(400, 'invalid_request', message, fields);
  }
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
