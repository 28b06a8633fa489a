import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies';
import { NotFoundError } from './errors';
import { features } from './features';
import { registerAccessControl } from './http/access';
import { handleError } from './http/error-handler';
import { registerOfficeFiles } from './http/office-files';
import { MAX_BODY_BYTES, registerRequestLimits, REQUEST_TIMEOUT_MS } from './http/request-limits';
import { registerSecurityHeaders } from './http/security-headers';
import { compileValidator } from './http/validation';

/** Covers a page of any list. Up to this size, a gzip stream costs more than the compression. */
const MAX_SYNC_GZIP_BYTES = 32 * 1024;

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { settings } = dependencies;
  const logger: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance: logger,
    // Fastify's own request lines hold the URL, whose query can be personal data.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  app.decorate('endpoints', []);
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError('page');
  });
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  await registerSecurityHeaders(app, settings);
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(fastifyCors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_GZIP_BYTES,
  });
  await app.register(fastifyCookie);
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs });
    done();
  });
  registerAccessControl(app, dependencies);
  await registerRequestLimits(app, settings);

  for (const registerRoutes of features.flatMap((feature) => feature.routes ?? [])) {
    registerRoutes(app, dependencies);
  }
  await registerOfficeFiles(app);
  return app;
}
