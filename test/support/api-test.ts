import { test as baseTest } from 'vitest';
import { startTestStack, type TestStack } from './stack';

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
    fileStack.clock.setTime(new Date());
    fileStack.mail.isDown = false;
    fileStack.scanner.isDown = false;
    fileStack.gateway.resetFaults();
    await provide(fileStack);
  },
});
