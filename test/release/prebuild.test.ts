import { cp, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { BUILD_TIMEOUT_MS, createScratchDirectory, PROJECT_DIRECTORY, runExpo } from './support';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const projectCopy = await createScratchDirectory();

/** The first capture group of each match of `pattern` in a generated file. */
async function findInGeneratedFile(path, pattern) {
  const text = await readFile(join(projectCopy, path), 'utf8');
  return Array.from(text.matchAll(pattern), ([, capture]) => capture);
}

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets', 'plugins']) {
    await cp(join(PROJECT_DIRECTORY, name), join(projectCopy, name), { recursive: true });
  }
  await symlink(join(PROJECT_DIRECTORY, 'node_modules'), join(projectCopy, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], projectCopy);
}, BUILD_TIMEOUT_MS);

afterAll(() => rm(projectCopy, { recursive: true }));

test('the Android application id is ng.rumbu.app', async () => {
  const ids = await findInGeneratedFile('android/app/build.gradle', /applicationId '(.+)'/g);
  expect(ids).toEqual(['ng.rumbu.app']);
});

test('the iOS bundle id is ng.rumbu.app', async () => {
  const ids = await findInGeneratedFile(
    'ios/Rumbu.xcodeproj/project.pbxproj',
    /PRODUCT_BUNDLE_IDENTIFIER = "(.+)"/g,
  );
  expect(new Set(ids)).toEqual(new Set(['ng.rumbu.app']));
});

test('the Android manifest asks only for the permissions that the app uses', async () => {
  const permissions = await findInGeneratedFile(
    ANDROID_MANIFEST,
    /"android\.permission\.(\w+)"(?! tools:node="remove")/g,
  );
  expect(permissions).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android does not back up the app's data", async () => {
  expect(await findInGeneratedFile(ANDROID_MANIFEST, /allowBackup="(\w+)"/g)).toEqual(['false']);
});

test('iOS explains only the permissions that the app uses', async () => {
  const permissions = await findInGeneratedFile('ios/Rumbu/Info.plist', /NS(\w+)UsageDescription/g);
  expect(permissions).toEqual(['Camera', 'FaceID', 'PhotoLibrary']);
});

test('iOS excludes the document directory from backups', async () => {
  const values = await findInGeneratedFile(
    'ios/Rumbu/AppDelegate.swift',
    /documentsValues\.isExcludedFromBackup = (\w+)/g,
  );
  expect(values).toEqual(['true']);
});
