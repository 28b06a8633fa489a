import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { bytesSchema, type Endpoint, type Role } from '@rumbu/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { startTestStack } from '../stack';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface RequestField {
  part: 'params' | 'query' | 'body';
  name: string;
  isRequired: boolean;
  schema: JsonSchema;
}

/** One way to call a route: as one of its roles, with one variant of its body. */
export interface RouteCase {
  /** The method and the path pattern. */
  route: string;
  endpoint: Endpoint;
  /** Null for a public route. */
  role: Role | null;
  fields: RequestField[];
  title: string;
}

async function readRouteTable() {
  const registrations: { app: FastifyInstance; route: string }[] = [];
  const watchRoutes = ({ fastify: app }) =>
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') registrations.push({ app, route: `${method} ${url}` });
    });
  subscribe('fastify.initialization', watchRoutes);
  const stack = await startTestStack();
  unsubscribe('fastify.initialization', watchRoutes);
  await stack.stop();
  return {
    endpoints: stack.app.endpoints,
    servedRoutes: registrations.filter(({ app }) => app === stack.app).map(({ route }) => route),
  };
}

export function formatRoute({ method, path }: Endpoint) {
  return `${method} ${path}`;
}

/** The fields of each variant of a request part. Only a union has more than one variant. */
function listFieldVariants(endpoint: Endpoint, part: RequestField['part']): RequestField[][] {
  if (!endpoint[part] || endpoint[part] === bytesSchema) return [[]];
  const jsonSchema = z.toJSONSchema(endpoint[part], { io: 'input' });
  return (jsonSchema.oneOf ?? jsonSchema.anyOf ?? [jsonSchema]).map(
    ({ properties, required = [] }) =>
      Object.entries(properties).map(([name, schema]) => ({
        part,
        name,
        schema: schema as JsonSchema,
        isRequired: required.includes(name),
      })),
  );
}

function listRouteCases(endpoint: Endpoint): RouteCase[] {
  const route = formatRoute(endpoint);
  const [pathFields] = listFieldVariants(endpoint, 'params');
  const [queryFields] = listFieldVariants(endpoint, 'query');
  const roles = endpoint.access === 'public' ? [null] : endpoint.access;
  return roles.flatMap((role) =>
    listFieldVariants(endpoint, 'body').map((bodyFields, index) => ({
      route,
      endpoint,
      role,
      fields: [...pathFields, ...queryFields, ...bodyFields],
      title: `${route} as ${role ?? 'anyone'}${index > 0 ? `, body variant ${index + 1}` : ''}`,
    })),
  );
}

/** `endpoints` went through registerRoute. `servedRoutes` is all that Fastify serves. */
export const { endpoints, servedRoutes } = await readRouteTable();
export const routeCases = endpoints.flatMap(listRouteCases);
