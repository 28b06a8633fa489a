import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { LOOPBACK } from '../../../dev/listen';
import { startWorker } from '../../../server/src/jobs/worker';
import { DESKTOP_VIEWPORT } from '../../support/chromium';
import { servePreview } from '../../support/preview';
import { startTestStack, type TestStack } from '../../support/stack';

export { expect };
export type BrowserStack = TestStack & { previewUrl: string };

/** Collects console errors, uncaught errors and requests to any other machine. */
function watchForProblems(context: BrowserContext) {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium itself logs each 4xx reply and dropped connection, which tests cause on purpose.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog) problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== LOOPBACK) problems.push(request.url());
  });
  return problems;
}

interface Fixtures {
  /** Overrides of the server's settings, set with `test.use`. */
  serverEnvironment: Record<string, string>;
  /** This test's own server, worker, database and stand-ins. */
  stack: BrowserStack;
  /** A desktop browser of its own, whose base URL is the server. `page` is the phone. */
  officePage: Page;
}

export const test = baseTest.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],
  async stack({ serverEnvironment }, provide) {
    const preview = await servePreview(() => stack.apiUrl);
    const stack = await startTestStack({ CORS_ORIGINS: preview.url, ...serverEnvironment });
    const worker = await startWorker(stack.dependencies);
    await provide({ ...stack, previewUrl: preview.url });
    await worker.stop();
    await Promise.all([preview.stop(), stack.stop()]);
  },
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
  async context({ context }, provide) {
    const problems = watchForProblems(context);
    await provide(context);
    expect(problems).toEqual([]);
  },
  async officePage({ browser, stack }, provide) {
    const context = await browser.newContext({ baseURL: stack.apiUrl, viewport: DESKTOP_VIEWPORT });
    const problems = watchForProblems(context);
    await provide(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});
