import * as z from 'zod';
import type { Role } from './schemas';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** As an endpoint's `body` or `response`: raw bytes in place of JSON. */
export const bytesSchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  'Send the file as application/octet-stream.',
);

/** One API route. The server registers it, clients call it and OpenAPI is generated from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name`. Back office paths start with `/staff/`. */
  path: string;
  summary: string;
  access: 'public' | readonly Role[];
  /** Requires an Idempotency-Key header. */
  idempotent?: true;
  /** Raises the default limit on the request body, in bytes. */
  bodyLimit?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';
type IdempotencyPart<E> = E extends { idempotent: true } ? { idempotencyKey: string } : unknown;

/** The request as a client writes it. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
} & IdempotencyPart<E>;

/** The request after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
} & IdempotencyPart<E>;

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export const errorBodySchema = z.object({
  error: z.object({
    /** For programs; never shown to a user. */
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** True when the refusal is stored against the idempotency key, which can then never succeed. */
    recorded: z.boolean().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
