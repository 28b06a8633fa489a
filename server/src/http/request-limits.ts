import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { RateLimitError, RequestError } from '../errors';
import type { Settings } from '../settings';

export const MAX_BODY_BYTES = 64 * 1024;
export const REQUEST_TIMEOUT_MS = 120_000;
const MAX_JSON_DEPTH = 10;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return false;
  return (
    remainingDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1))
  );
}

/** Limits each user, or each address when signed out, per process; and limits the nesting of JSON. */
export async function registerRequestLimits(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  await app.register(fastifyRateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    // Mobile carriers put many phones behind one address.
    keyGenerator: (request) => request.actor?.userId ?? request.ip,
    // The gateway sends a signed webhook for each charge, in bursts when schedules run.
    allowList: (request) => request.routeOptions.url?.startsWith('/webhooks/') ?? false,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) => new RateLimitError(Math.ceil(ttl / 1000)),
  });
  app.addHook('preValidation', (request, _reply, done) => {
    if (!exceedsDepth(request.body, MAX_JSON_DEPTH)) return done();
    done(
      new RequestError(
        400,
        'invalid_request',
        `A request can nest at most ${MAX_JSON_DEPTH} levels deep.`,
      ),
    );
  });
}
