import { test as baseTest } from 'vitest';
import { startTestStack, type TestStack } from './stack';

/** Far from midnight and from a month's end, so that no result depends on when the tests run. */
const START_TIME_MS = Date.parse('2026-06-10T09:00:00Z');

/** It keeps running, so that a file's later tests write later rows. */
export function getTestTime() {
  return new Date(START_TIME_MS + performance.now());
}

/** `test` with a `stack` fixture. One file's tests share a database; clock and faults are reset. */
export const test = baseTest.extend<{ fileStack: TestStack; stack: TestStack }>({
  fileStack: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startTestStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'file' },
  ],
  async stack({ fileStack }, provide) {
    fileStack.clock.setTime(getTestTime());
    fileStack.mail.isDown = false;
    fileStack.scanner.isDown = false;
    fileStack.gateway.resetFaults();
    await provide(fileStack);
    await fileStack.gateway.waitForWebhooks();
  },
});
