import { bytesSchema, errorBodySchema, type Endpoint } from '@rumbu/contract';
import { idempotencyKeySchema } from '@rumbu/contract/api/idempotency';
import * as z from 'zod';
import manifest from '../package.json';

const ERROR_REFERENCE = { $ref: '#/components/responses/Error' };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    // A format says the same as its long pattern.
    override: ({ jsonSchema: node }) => void (node.format && delete node.pattern),
  });
  return jsonSchema;
}

function toContent(schema: z.ZodType, io: 'input' | 'output'): object {
  if (schema === bytesSchema) return { [io === 'input' ? 'application/octet-stream' : '*/*']: {} };
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function toParameters(schema: z.ZodType | undefined, location: string): object[] {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function toOperation({
  summary,
  access,
  idempotent,
  params,
  query,
  body,
  response,
}: Endpoint): object {
  const headers = idempotent && z.object({ 'Idempotency-Key': idempotencyKeySchema });
  return {
    summary,
    description: access === 'public' ? 'Needs no access token.' : `Roles: ${access.join(', ')}.`,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [
      ...toParameters(params, 'path'),
      ...toParameters(query, 'query'),
      ...toParameters(headers, 'header'),
    ],
    requestBody: body && { required: true, content: toContent(body, 'input') },
    responses: {
      200: { description: 'Success', content: toContent(response, 'output') },
      default: ERROR_REFERENCE,
    },
  };
}

/** Builds the OpenAPI 3.1 document from the server's route table. */
export function buildOpenApiDocument(endpoints: readonly Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: toOperation(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Rumbu API', version: manifest.version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: toContent(errorBodySchema, 'output'),
        },
      },
    },
  };
}
