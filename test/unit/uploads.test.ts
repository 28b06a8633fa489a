import { randomBytes } from 'node:crypto';
import { getChunkLength, MAX_CHUNK_BYTES, MAX_DOCUMENT_BYTES } from '@rumbu/contract/api/documents';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UnreadableFileError, uploadDocument } from '@/offline/uploads';
import { createMemoryFiles } from '../support/memory-files';
import { createUploadServer } from '../support/upload-server';

const CHUNK_OFFSETS = [0, 25_000, 50_000, 75_000];

function prepareUpload(totalBytes = 100_000) {
  const server = createUploadServer();
  const files = createMemoryFiles();
  const content = randomBytes(totalBytes);
  const document = files.addDocument('id', { content });
  const fractions = [];
  const runUpload = () =>
    uploadDocument({ callApi: server.callApi, files }, document, (fraction) =>
      fractions.push(fraction),
    );
  return { server, files, content, document, fractions, runUpload };
}

test('a file of any size arrives identical', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 300_000 }), async (totalBytes) => {
      const { server, content, document, runUpload } = prepareUpload(totalBytes);
      await runUpload();
      expect(server.uploads.get(document.id).content.equals(content)).toBe(true);
    }),
    { seed: 1 },
  ));

test('no chunk exceeds the request limit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_DOCUMENT_BYTES }), (totalBytes) => {
      expect(getChunkLength(totalBytes, 0)).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
    }),
    { seed: 1 },
  );
});

test('progress is reported after each chunk', async () => {
  const { fractions, runUpload } = prepareUpload();
  await runUpload();
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test.for(['lostRequestOffset', 'lostReplyOffset'])(
  'resuming after a failure at %s sends each chunk once',
  async (fault) => {
    const { server, runUpload } = prepareUpload();
    server[fault] = 50_000;
    await expect(runUpload()).rejects.toMatchObject({ name: 'ApiError' });
    server[fault] = null;
    expect(await runUpload()).toMatchObject({ uploadState: 'uploaded', scanStatus: 'pending' });
    expect(server.receivedOffsets).toEqual(CHUNK_OFFSETS);
  },
);

test('repeating a finished upload returns its scan status and sends no chunk', async () => {
  const { server, document, runUpload } = prepareUpload();
  await runUpload();
  server.finishScan(document.id, 'rejected');
  expect(await runUpload()).toMatchObject({ scanStatus: 'rejected' });
  expect(server.receivedOffsets).toEqual(CHUNK_OFFSETS);
});

test('an upload that the server has cleared restarts from offset 0', async () => {
  const { server, runUpload } = prepareUpload();
  await runUpload();
  server.uploads.clear();
  await runUpload();
  expect(server.receivedOffsets).toEqual([...CHUNK_OFFSETS, ...CHUNK_OFFSETS]);
});

test('a missing local file throws UnreadableFileError', async () => {
  const { files, document, runUpload } = prepareUpload();
  await files.deleteFile(document.fileName);
  await expect(runUpload()).rejects.toThrow(UnreadableFileError);
});
