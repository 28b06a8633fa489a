import { run } from 'graphile-worker';
import { createRunnerOptions } from '../../server/src/jobs/worker';
import { test as baseTest } from '../e2e/support/fixtures';
import { servePreview } from '../support/preview';
import { startTestStack } from '../support/stack';

export const test = baseTest.extend<{ isSeeded: boolean }>({
  isSeeded: [true, { option: true }],
  // Runs jobs but no sweeps, so that the samples stay as they were seeded.
  async stack({ isSeeded }, provide) {
    const preview = await servePreview(() => stack.apiUrl);
    const templateName = isSeeded ? process.env.SAMPLE_TEMPLATE_DATABASE : undefined;
    const stack = await startTestStack({ CORS_ORIGINS: preview.url }, templateName);
    const runner = await run(createRunnerOptions(stack.dependencies));
    await provide({ ...stack, previewUrl: preview.url });
    await runner.stop();
    await Promise.all([preview.stop(), stack.stop()]);
  },
});
