import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mts';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: './global-setup.ts',
  // One test visits all the screens of one user.
  timeout: 600_000,
  // A transition would be measured halfway after each change of colour scheme.
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
});
