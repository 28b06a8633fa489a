import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_DOCUMENT_BYTES } from '@rumbu/contract/api/documents';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { SAMPLE_FILES } from '../../dev/factories/documents';
import { LOOPBACK, startListening } from '../../dev/listen';
import { INFECTION_MARKER } from '../../dev/stand-ins/scanner';
import { createClamdScanner } from '../../server/src/documents/scanner';

const isClamdInstalled = spawnSync('clamd', ['--help']).error === undefined;

async function findFreePort() {
  const server = createServer();
  const port = await startListening(server);
  await once(server.close(), 'close');
  return port;
}

async function writeConfiguration(directory, port) {
  const signature = `Rumbu.Test.Marker:0:*:${Buffer.from(INFECTION_MARKER).toString('hex')}\n`;
  await writeFile(join(directory, 'marker.ndb'), signature);
  const configurationPath = join(directory, 'clamd.conf');
  const lines = [
    'Foreground yes',
    `TCPAddr ${LOOPBACK}`,
    `TCPSocket ${port}`,
    `DatabaseDirectory ${directory}`,
    'StreamMaxLength 11M',
    'AlertExceedsMax yes',
  ];
  await writeFile(configurationPath, `${lines.join('\n')}\n`);
  return configurationPath;
}

describe.skipIf(!isClamdInstalled && !process.env.CI)('the adapter against clamd', () => {
  let scanner;

  beforeAll(async () => {
    const directory = await mkdtemp(join(tmpdir(), 'rumbu-clamd-'));
    const port = await findFreePort();
    const configurationPath = await writeConfiguration(directory, port);
    const daemon = spawn('clamd', ['--config-file', configurationPath], { stdio: 'ignore' });
    scanner = createClamdScanner(LOOPBACK, port);
    await vi.waitFor(() => scanner.scanFile(SAMPLE_FILES.id), { timeout: 30_000 });
    return async () => {
      daemon.kill();
      await rm(directory, { recursive: true });
    };
  });

  test('a harmless file is clean', async () => {
    expect(await scanner.scanFile(SAMPLE_FILES.birthCert)).toBe('clean');
  });

  test('a file that matches a signature is rejected', async () => {
    expect(await scanner.scanFile(SAMPLE_FILES.rejected)).toBe('rejected');
  });

  test('a file of the maximum size is scanned to its last byte', async () => {
    const content = Buffer.alloc(MAX_DOCUMENT_BYTES);
    content.write(INFECTION_MARKER, MAX_DOCUMENT_BYTES - INFECTION_MARKER.length);
    expect(await scanner.scanFile(content)).toBe('rejected');
  });

  test('a file over StreamMaxLength gets no verdict', async () => {
    await expect(scanner.scanFile(Buffer.alloc(2 * MAX_DOCUMENT_BYTES))).rejects.toThrow();
  });
});
