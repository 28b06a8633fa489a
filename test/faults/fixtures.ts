import { test as baseTest } from 'vitest';
import { startTestStack } from '../support/stack';
import { runSimulation, type SimulationOptions } from './simulation';

export const SIMULATION_TIMEOUT_MS = 300_000;

export async function simulateOnNewStack(
  options: SimulationOptions,
  setUpStack = async (_stack) => {},
) {
  const stack = await startTestStack();
  try {
    await setUpStack(stack);
    return await runSimulation(stack, options);
  } finally {
    await stack.stop();
  }
}

/** `test` with `run`: a short simulation that has ended, shared by the file, and its stack. */
export const test = baseTest.extend({
  run: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startTestStack();
      try {
        await provide({ stack, ...(await runSimulation(stack, { seed: 3, operationCount: 80 })) });
      } finally {
        await stack.stop();
      }
    },
    { scope: 'file' },
  ],
});
