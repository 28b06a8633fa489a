import { randomUUID } from 'node:crypto';
import { stringify as stringifyQuery } from 'node:querystring';
import { bytesSchema, IDEMPOTENCY_HEADER, type Endpoint, type Role } from '@rumbu/contract';
import type { TestStack } from '../stack';
import { APP_SAMPLES } from './app-samples';
import { AUTH_SAMPLES } from './auth-samples';
import { OFFICE_SAMPLES } from './office-samples';
import { getOwnedValue, OWNED_VALUE_NAMES } from './owned-values';
import { createAccessToken, type Party } from './party';
import { PLAIN_VALUES } from './plain-values';
import type { RequestField, RouteCase } from './route-table';

/**
 * For a route that the shared values do not satisfy: prepares the state that it needs, and returns
 * values by `name` or `part.name`. `bytes` is the body of a route that takes a file.
 */
export type RouteSamples = Record<
  string,
  (party: Party, role: Role, fields: RequestField[]) => unknown
>;

export interface SampleRequest {
  endpoint: Endpoint;
  accessToken?: string;
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  /** An object is sent as JSON. A Buffer is sent as it is. */
  body?: Record<string, unknown> | Buffer;
  headers?: Record<string, string>;
}

/** Generated requests all come from one address. */
export const UNLIMITED_REQUESTS = {
  REQUESTS_PER_MINUTE: '1000000',
  AUTH_ATTEMPTS_PER_ADDRESS: '1000000',
};

export const ROUTE_SAMPLES = { ...AUTH_SAMPLES, ...APP_SAMPLES, ...OFFICE_SAMPLES };

function getSharedValue(party: Party, { route, role }: RouteCase, { name, schema }: RequestField) {
  if (OWNED_VALUE_NAMES.includes(name)) return getOwnedValue(party, role, name);
  if (name in PLAIN_VALUES) return PLAIN_VALUES[name](party);
  if (schema.type === 'boolean') return true;
  if (schema.const ?? schema.enum) return schema.const ?? schema.enum[0];
  throw new Error(
    `${route} has no sample value for "${name}". In test/support/routes, add it to owned-values.ts if it refers to a user's record, or else to plain-values.ts.`,
  );
}

/** A valid request by the user of `party` who has `routeCase.role`, about that party's records. */
export async function buildSampleRequest(party: Party, routeCase: RouteCase) {
  const { route, endpoint, role, fields } = routeCase;
  const values = (await ROUTE_SAMPLES[route]?.(party, role, fields)) ?? {};
  const request: SampleRequest = { endpoint, params: {}, query: {} };
  if (role) request.accessToken = await createAccessToken(party.stack, party[role]);
  if (endpoint.body) request.body = endpoint.body === bytesSchema ? values.bytes : {};
  for (const field of fields) {
    const key = [`${field.part}.${field.name}`, field.name].find(
      (candidate) => candidate in values,
    );
    request[field.part][field.name] = key
      ? values[key]
      : await getSharedValue(party, routeCase, field);
  }
  return request;
}

export function replaceField(
  request: SampleRequest,
  { part, name }: RequestField,
  value: unknown,
): SampleRequest {
  return { ...request, [part]: { ...request[part], [name]: value } };
}

/** Unlike encodeURIComponent, also encodes a lone surrogate, as the invalid UTF-8 that it would be. */
function encodeUrlValue(value: unknown) {
  return String(value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function sendRequest(stack: TestStack, request: SampleRequest) {
  const { endpoint, accessToken, params, query, body } = request;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
  const queryString = stringifyQuery(Object.fromEntries(queryEntries), '&', '=', {
    encodeURIComponent: encodeUrlValue,
  });
  return stack.app.inject({
    method: endpoint.method,
    url: `${path}?${queryString}`,
    payload: body,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(endpoint.idempotent && { [IDEMPOTENCY_HEADER]: randomUUID() }),
      ...(body && {
        'content-type':
          endpoint.body === bytesSchema ? 'application/octet-stream' : 'application/json',
      }),
      ...request.headers,
    },
  });
}
