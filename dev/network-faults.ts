import { IDEMPOTENCY_HEADER } from '@rumbu/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Switches that simulate a bad connection between the app and the API. */
export interface NetworkFaults {
  /** The app cannot reach the API. The back office and the gateway still can. */
  isAirplaneMode: boolean;
  /** The next money request is lost before the server sees it. Resets itself. */
  dropsNextRequest: boolean;
  /** The next money request commits, and its reply is lost. Resets itself. */
  dropsNextReply: boolean;
  /** Upload chunks that start in the second half of their file are lost. */
  cutsUploadsHalfway: boolean;
}

function destroyConnection(request: FastifyRequest): void {
  // A partial reply, because browsers silently resend a request that got no bytes back.
  request.raw.socket.end(
    'HTTP/1.1 200 OK\r\naccess-control-allow-origin: *\r\nconnection: close\r\ncontent-length: 2\r\n\r\n{',
  );
}

function isSecondHalfChunk(request: FastifyRequest): boolean {
  const { offset, totalBytes } = request.query as { offset?: string; totalBytes?: string };
  return request.method === 'PUT' && Number(offset) * 2 >= Number(totalBytes);
}

export function addNetworkFaults(app: FastifyInstance): NetworkFaults {
  const faults: NetworkFaults = {
    isAirplaneMode: false,
    dropsNextRequest: false,
    dropsNextReply: false,
    cutsUploadsHalfway: false,
  };

  function consumeFault(
    name: 'dropsNextRequest' | 'dropsNextReply',
    request: FastifyRequest,
  ): boolean {
    if (!faults[name] || !request.headers[IDEMPOTENCY_HEADER]) return false;
    faults[name] = false;
    return true;
  }

  function isUnreachable(request: FastifyRequest): boolean {
    const isFromApp = !/^\/(office|staff|webhooks)/.test(request.url);
    return faults.isAirplaneMode && isFromApp && request.method !== 'OPTIONS';
  }

  app.addHook('onRequest', async (request, reply) => {
    const isLost =
      isUnreachable(request) ||
      (faults.cutsUploadsHalfway && isSecondHalfChunk(request)) ||
      consumeFault('dropsNextRequest', request);
    if (!isLost) return;
    reply.hijack();
    request.raw.resume();
    destroyConnection(request);
  });
  // Also covers a 401, which the server's own onRequest hook sends before the one above runs.
  app.addHook('onSend', async (request) => {
    if (isUnreachable(request) || consumeFault('dropsNextReply', request))
      destroyConnection(request);
  });
  return faults;
}
