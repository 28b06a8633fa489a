import { ApiError, IDEMPOTENCY_HEADER, type Endpoint } from '@rumbu/contract';
import type { ApiClient, ApiRequest } from '@rumbu/contract/client';
import { sendHttpRequest } from '../../../server/src/gateway/http-request';

const REQUEST_TIMEOUT_MS = 30_000;

/** A client without axios or validation, whose cost would make the harness slower than the servers. */
export function createLightClient(apiUrl: string) {
  async function callApi({ method, path }: Endpoint, request: ApiRequest) {
    const { params, body, accessToken, idempotencyKey } = request;
    const url = apiUrl + path.replace(/:(\w+)/g, (_match, name) => params[name]);
    const headers = {
      authorization: `Bearer ${accessToken}`,
      ...(body && { 'content-type': 'application/json' }),
      ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
    };
    const options = { method, headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) };
    const { status, text } = await sendHttpRequest(url, options, JSON.stringify(body)).catch(() => {
      throw new ApiError('network');
    });
    const reply = JSON.parse(text);
    if (status === 200) return reply;
    throw new ApiError(status >= 500 ? 'server' : 'refused', status, reply.error);
  }
  return callApi as ApiClient;
}
