import { getFieldErrors } from '@rumbu/contract';
import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import { RequestError } from '../errors';

export const UNREADABLE_REQUEST_MESSAGE = 'That request could not be read.';

/** The message for an issue whose schema gives none. Zod's own messages are for programmers. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.findLast((key) => typeof key === 'string');
  if (!fieldName) return UNREADABLE_REQUEST_MESSAGE;
  const label = fieldName.replace(/[A-Z]/g, ' $&').toLowerCase();
  if (issue.input === undefined) return `A value for “${label}” is missing.`;
  if (issue.code === 'too_big') return `The value for “${label}” is too large.`;
  if (issue.code === 'too_small') return `The value for “${label}” is too small.`;
  return `The value for “${label}” was not recognised.`;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data: unknown) => {
    const result = schema.safeParse(data, { error: describeIssue });
    if (result.success) return { value: result.data };
    const fields = getFieldErrors(result.error);
    const [message = UNREADABLE_REQUEST_MESSAGE] = Object.values(fields);
    return { error: new RequestError(400, 'invalid_request', message, fields) };
  };
