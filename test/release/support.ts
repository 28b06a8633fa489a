import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const BUILD_TIMEOUT_MS = 15 * 60_000;

export function createScratchDirectory() {
  return mkdtemp(join(tmpdir(), 'rumbu-release-'));
}

export function runExpo(commandArguments: string[], workingDirectory: string) {
  return promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.rumbu.example',
    },
  });
}
