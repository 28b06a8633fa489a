import {
  bytesSchema,
  IDEMPOTENCY_HEADER,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@rumbu/contract';
import { idempotencyKeySchema } from '@rumbu/contract/api/idempotency';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Actor } from '../auth/actor';

declare module 'fastify' {
  interface FastifyInstance {
    /** The route table: every endpoint that has been registered. */
    endpoints: Endpoint[];
  }
}

type RouteRequest<E extends Endpoint> = EndpointRequest<E> & {
  actor: E['access'] extends 'public' ? null : Actor;
  request: FastifyRequest;
  reply: FastifyReply;
};

const idempotencyHeadersSchema = z.looseObject({ [IDEMPOTENCY_HEADER]: idempotencyKeySchema });

function toRouteSchema(endpoint: Endpoint): FastifySchema {
  const { params, query, body, response, idempotent } = endpoint;
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(idempotent && { headers: idempotencyHeadersSchema }),
    ...(response !== bytesSchema && { response: { 200: response } }),
  };
}

/** Parses with a compiled schema. The type provider's serializer encodes, which zod cannot compile. */
function compileSerializer(schema: z.ZodType): (response: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}

/** Serves `endpoint`. The response is filtered through its schema, so extra properties never leave. */
export function registerRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (request: RouteRequest<E>) => Promise<EndpointResponse<E>> | EndpointResponse<E>,
): void {
  app.endpoints.push(endpoint);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.bodyLimit,
    config: { access: endpoint.access },
    schema: toRouteSchema(endpoint),
    serializerCompiler: () => compileSerializer(endpoint.response),
    handler: async (request, reply) => {
      const { params, query, body, actor, headers } = request;
      const idempotencyKey = headers[IDEMPOTENCY_HEADER];
      // Fastify has replaced each part with the output of the endpoint's schema.
      const validated: unknown = { params, query, body, idempotencyKey, actor, request, reply };
      return handleRequest(validated as RouteRequest<E>);
    },
  });
}
