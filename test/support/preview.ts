import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { LOOPBACK } from '../../dev/listen';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview', import.meta.url));
const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');

export function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the exported preview, with the API's address in a meta tag of its page. */
export async function servePreview(getApiUrl: () => string) {
  const page = await readFile(join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY, index: false });
  const sendPage = (_request, reply) =>
    reply
      .type('text/html')
      .send(page.replace('<head>', `<head><meta name="api-url" content="${getApiUrl()}">`));
  server.get('/', sendPage).setNotFoundHandler(sendPage);
  return { url: await server.listen({ host: LOOPBACK, port: 0 }), stop: () => server.close() };
}
