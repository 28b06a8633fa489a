import { spawnSync } from 'node:child_process';

// `npm run screenshots -- PATTERN` captures the states whose `<screen name>.<state>` matches PATTERN.
// Any further arguments go to Playwright.
const [pattern, ...playwrightArguments] = process.argv.slice(2);
const { status } = spawnSync(
  'npx',
  [
    'playwright',
    'test',
    '--config',
    'test/screens',
    '--project=screenshots',
    ...playwrightArguments,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREEN_PATTERN: pattern } },
);
process.exitCode = status ?? 1;
