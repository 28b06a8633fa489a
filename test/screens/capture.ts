import { spawnSync } from 'node:child_process';

// `npm run screenshots -- PATTERN` captures the states whose `<screen name>.<state>` matches PATTERN.
const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--config', 'test/screens', '--project=screenshots'],
  { stdio: 'inherit', env: { ...process.env, SCREEN_PATTERN: process.argv[2] } },
);
process.exitCode = status ?? 1;
