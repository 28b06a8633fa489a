import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { OFFICE_DIRECTORY } from '../paths';

/** Serves the built back office. Every path outside assets/ is a client-side route. */
export async function registerOfficeFiles(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: OFFICE_DIRECTORY, serve: false });
  const options = { config: { access: 'public' } } as const;
  app.get('/office', options, (_request, reply) => reply.redirect('/office/'));
  app.get<{ Params: { '*': string } }>('/office/assets/*', options, (request, reply) =>
    reply.sendFile(`assets/${request.params['*']}`, { immutable: true, maxAge: '365d' }),
  );
  app.get('/office/*', options, (_request, reply) => reply.sendFile('index.html'));
}
