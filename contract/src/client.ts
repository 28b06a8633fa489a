import { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError } from './api-error';
import {
  bytesSchema,
  errorBodySchema,
  IDEMPOTENCY_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from './endpoint';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface CallOptions {
  accessToken?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** `progress` runs from 0 to 1. */
  onUploadProgress?: (event: { progress?: number }) => void;
}

type CallInput<E extends Endpoint> = EndpointInput<E> & CallOptions;

/** The input argument is optional for an endpoint that has no required request part. */
export type CallArguments<E extends Endpoint> =
  CallOptions extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

/** Calls `endpoint`. Resolves to the validated response, or rejects with an `ApiError`. */
export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  ...callArguments: CallArguments<E>
) => Promise<EndpointResponse<E>>;

export interface ApiRequest extends CallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

/** Wraps every call, for example to add the access token. `send` performs the HTTP request. */
export type ApiMiddleware = (
  endpoint: Endpoint,
  request: ApiRequest,
  send: (request: ApiRequest) => Promise<unknown>,
) => Promise<unknown>;

function toResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  const detail = errorBodySchema.safeParse(data).data?.error;
  if (status >= 500) return new ApiError('server', status, detail);
  if (status === 429) return new ApiError('rateLimited', status, detail);
  // A reply without the API's error body came from something else, such as a captive portal.
  if (!detail) return new ApiError('network', status);
  return new ApiError(status === 401 ? 'unauthorized' : 'refused', status, detail);
}

function readBytesResponse(response: AxiosResponse<unknown>): Uint8Array {
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  const contentType = String(response.headers['content-type']);
  if (contentType.startsWith('application/json')) {
    throw toResponseError({ ...response, data: JSON.parse(new TextDecoder().decode(bytes)) });
  }
  if (response.status !== 200 || contentType.startsWith('text/html')) {
    throw toResponseError(response);
  }
  return bytes;
}

function readJsonResponse(endpoint: Endpoint, response: AxiosResponse<unknown>): unknown {
  if (response.status !== 200) throw toResponseError(response);
  const parsed = endpoint.response.safeParse(response.data);
  if (parsed.success) return parsed.data;
  throw new ApiError(typeof response.data === 'string' ? 'network' : 'server', response.status);
}

async function sendRequest(
  http: AxiosInstance,
  endpoint: Endpoint,
  request: ApiRequest,
): Promise<unknown> {
  const { body, params = {} } = request;
  const expectsBytes = endpoint.response === bytesSchema;
  const response = await http
    .request<unknown>({
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: request.query,
      // axios sends the whole buffer behind a view, so the view is copied to a buffer of its own.
      data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
      headers: {
        authorization: request.accessToken && `Bearer ${request.accessToken}`,
        [IDEMPOTENCY_HEADER]: request.idempotencyKey,
        ...(body instanceof Uint8Array && { 'content-type': 'application/octet-stream' }),
        // Without this, axios labels an empty POST as a URL-encoded form.
        ...(body === undefined && { 'content-type': false }),
      },
      responseType: expectsBytes ? 'arraybuffer' : undefined,
      signal: request.signal,
      onUploadProgress: request.onUploadProgress,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    })
    .catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
    });
  return expectsBytes ? readBytesResponse(response) : readJsonResponse(endpoint, response);
}

export function createApiClient(http: AxiosInstance, middleware?: ApiMiddleware): ApiClient {
  function callEndpoint(endpoint: Endpoint, request: ApiRequest = {}): Promise<unknown> {
    if (!middleware) return sendRequest(http, endpoint, request);
    return middleware(endpoint, request, (next) => sendRequest(http, endpoint, next));
  }
  // The result is validated against `endpoint.response`, which the compiler cannot follow.
  return callEndpoint as ApiClient;
}
