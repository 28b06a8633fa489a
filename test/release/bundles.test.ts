import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { BUILD_TIMEOUT_MS, createScratchDirectory, PROJECT_DIRECTORY, runExpo } from './support';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = await createScratchDirectory();
const readOutputFile = (path) => readFile(join(outputDirectory, path));
const readOutputJson = async (path) => JSON.parse(String(await readOutputFile(path)));

async function getBundlePath(platform) {
  return (await readOutputJson('metadata.json')).fileMetadata[platform].bundle;
}

/** The bundle's source files, as paths from the project's root that start with a slash. */
async function listSources(platform) {
  return (await readOutputJson(`${await getBundlePath(platform)}.map`)).sources;
}

beforeAll(async () => {
  const options = ['--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
  await runExpo(
    ['export', '--platform', 'android', '--platform', 'ios', ...options],
    PROJECT_DIRECTORY,
  );
}, BUILD_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test.runIf(HAS_HERMES_COMPILER)('is Hermes bytecode', async () => {
    const bundle = await readOutputFile(await getBundlePath(platform));
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the production entry, its device adapters and the routes', async () => {
    expect(await listSources(platform)).toEqual(
      expect.arrayContaining(['/index.ts', '/src/device/expo/index.ts', '/app/_layout.tsx']),
    );
  });

  test('holds Feather as the only set of @expo/vector-icons', async () => {
    const fonts = (await listSources(platform)).filter((path) => /vector-icons.*\.ttf$/.test(path));
    expect(fonts).toEqual([expect.stringContaining('Feather.ttf')]);
  });

  test.each(['/dev/', '/test/', '/server/', '/office/', '/contract/src/staff/'])(
    'holds nothing from %s',
    async (directory) => {
      const sources = await listSources(platform);
      expect(sources.filter((source) => source.startsWith(directory))).toEqual([]);
    },
  );
});
