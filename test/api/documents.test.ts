import { documentsApi, MAX_CHUNK_BYTES, MAX_DOCUMENT_BYTES } from '@rumbu/contract/api/documents';
import { staffDocumentsApi } from '@rumbu/contract/staff/documents';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import {
  buildLocalDocument,
  SAMPLE_FILES,
  uploadSampleDocument,
} from '../../dev/factories/documents';
import { createEmployerUser, linkMemberToEmployer } from '../../dev/factories/employers';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { DAILY_UPLOAD_LIMITS } from '../../server/src/documents/start-upload';
import { test } from '../support/api-test';

const PDF_CONTENT = Buffer.from('%PDF-1.4\n'.padEnd(2000, 'readable text '));
const CHUNK_LENGTH = 1000;

/** Starts a birth certificate upload of two chunks. */
async function startCertificate(stack, content = PDF_CONTENT) {
  const member = await createMember(stack.dependencies);
  const { id: childId } = await createChild(stack, member, { certificate: null });
  const callApi = stack.createClient(member);
  const upload = buildLocalDocument('birthCert', { content, childId });
  const params = { documentId: upload.id };
  const repeatStartRequest = () => callApi(documentsApi.startUpload, { body: upload });
  const sendChunk = (offset, body = content.subarray(offset, offset + CHUNK_LENGTH)) =>
    callApi(documentsApi.uploadChunk, {
      params,
      query: { offset, totalBytes: content.length },
      body,
    });
  const downloadContent = async () =>
    Buffer.from(await callApi(documentsApi.downloadDocument, { params }));
  await repeatStartRequest();
  return {
    member,
    childId,
    callApi,
    upload,
    params,
    repeatStartRequest,
    sendChunk,
    downloadContent,
  };
}

async function uploadCertificate(stack) {
  const certificate = await startCertificate(stack);
  await certificate.sendChunk(0);
  await certificate.sendChunk(1000);
  await stack.runJobs();
  return certificate;
}

const listChunks = (stack, documentId) =>
  stack.db.selectFrom('documentChunks').selectAll().where('documentId', '=', documentId).execute();

test('a clean document downloads identical', async ({ stack }) => {
  const { downloadContent } = await uploadCertificate(stack);
  expect(await downloadContent()).toEqual(PDF_CONTENT);
});

test('chunks are stored encrypted', async ({ stack }) => {
  const { upload } = await uploadCertificate(stack);
  const chunks = await listChunks(stack, upload.id);
  expect(chunks.map((chunk) => chunk.encryptedContent.includes('readable'))).toEqual([
    false,
    false,
  ]);
});

test('repeating the start returns bytesUploaded', async ({ stack }) => {
  const { sendChunk, repeatStartRequest } = await startCertificate(stack);
  await sendChunk(0);
  expect(await repeatStartRequest()).toMatchObject({ uploadState: 'started', bytesUploaded: 1000 });
});

test('a document id cannot be reused for another file', async ({ stack }) => {
  const { callApi, upload } = await startCertificate(stack);
  const body = { ...upload, sha256: '0'.repeat(64) };
  await expect(callApi(documentsApi.startUpload, { body })).rejects.toMatchObject({
    code: 'upload_changed',
  });
});

test('a chunk that is sent twice at once is stored once', async ({ stack }) => {
  const { sendChunk } = await startCertificate(stack);
  const replies = await Promise.all([sendChunk(0), sendChunk(0)]);
  expect(replies).toMatchObject([{ bytesUploaded: 1000 }, { bytesUploaded: 1000 }]);
});

test.for([
  { problem: 'out of order', offset: 1500, length: 500, code: 'chunk_out_of_order' },
  { problem: 'truncated', offset: 1000, length: 999, code: 'invalid_chunk_size' },
  { problem: 'past the end of the file', offset: 1000, length: 1001, code: 'invalid_chunk_size' },
  {
    problem: 'over the request limit',
    offset: 1000,
    length: MAX_CHUNK_BYTES + 1,
    code: 'too_large',
  },
])(
  'a chunk that is $problem is refused, and the upload can finish',
  async ({ offset, length, code }, { stack }) => {
    const { sendChunk } = await startCertificate(stack);
    await sendChunk(0);
    await expect(sendChunk(offset, Buffer.alloc(length))).rejects.toMatchObject({ code });
    expect(await sendChunk(1000)).toMatchObject({ uploadState: 'uploaded' });
  },
);

test('a checksum mismatch resets the upload', async ({ stack }) => {
  const { sendChunk } = await startCertificate(stack);
  await sendChunk(0);
  await expect(sendChunk(1000, Buffer.alloc(1000))).rejects.toMatchObject({
    code: 'checksum_mismatch',
  });
  expect(await sendChunk(0)).toMatchObject({ bytesUploaded: 1000 });
  expect(await sendChunk(1000)).toMatchObject({ uploadState: 'uploaded' });
});

test.for(['<html><body>', 'GIF89a', 'PK\x03\x04'])(
  'a file that starts with %j is refused at its first chunk',
  async (signature, { stack }) => {
    const { sendChunk } = await startCertificate(stack, Buffer.from(signature.padEnd(2000)));
    await expect(sendChunk(0)).rejects.toThrow('That file is not a JPEG, PNG or PDF.');
  },
);

test('a file over 10 MB is refused at the start', async ({ stack }) => {
  const { callApi } = await startCertificate(stack);
  const body = { ...buildLocalDocument('id'), totalBytes: MAX_DOCUMENT_BYTES + 1 };
  await expect(callApi(documentsApi.startUpload, { body })).rejects.toThrow('larger than 10 MB');
});

test('uploads past the daily limit are refused', async ({ stack }) => {
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'member'));
  const startUpload = () => callApi(documentsApi.startUpload, { body: buildLocalDocument('id') });
  await Promise.all(Array.from({ length: DAILY_UPLOAD_LIMITS.member }, startUpload));
  await expect(startUpload()).rejects.toThrow('You can upload 30 documents a day.');
});

test('a document is not served while the scanner is down', async ({ stack }) => {
  stack.scanner.isDown = true;
  const { downloadContent } = await uploadCertificate(stack);
  await expect(downloadContent()).rejects.toMatchObject({ code: 'document_not_clean' });
});

test('a document is scanned after the scanner recovers', async ({ stack }) => {
  stack.scanner.isDown = true;
  const { downloadContent } = await uploadCertificate(stack);
  stack.clock.advanceBy({ days: 30 });
  await stack.runSweeps();
  stack.scanner.isDown = false;
  stack.clock.advanceBy({ minutes: 2 });
  await stack.runSweeps();
  expect(await downloadContent()).toEqual(PDF_CONTENT);
});

test('the content of a rejected document is deleted', async ({ stack }) => {
  const parent = await createMember(stack.dependencies);
  const { documents } = await createChild(stack, parent, { certificate: SAMPLE_FILES.rejected });
  expect(documents).toMatchObject([{ scanStatus: 'rejected' }]);
  expect(await listChunks(stack, documents[0].id)).toEqual([]);
});

test("a member cannot download another's document", async ({ stack }) => {
  const { params } = await uploadCertificate(stack);
  const callApi = stack.createClient(await createMember(stack.dependencies));
  await expect(callApi(documentsApi.downloadDocument, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test("a member cannot upload for another's child", async ({ stack }) => {
  const { childId } = await startCertificate(stack);
  const callApi = stack.createClient(await createMember(stack.dependencies));
  await expect(uploadSampleDocument(callApi, 'birthCert', { childId })).rejects.toMatchObject({
    status: 404,
  });
});

test('an employer cannot download the birth certificate of a linked member', async ({ stack }) => {
  const { member, params } = await uploadCertificate(stack);
  const employer = await createEmployerUser(stack.dependencies);
  await linkMemberToEmployer(stack.dependencies, member.id, employer.employerId);
  const download = stack.createClient(employer)(staffDocumentsApi.downloadDocument, { params });
  await expect(download).rejects.toMatchObject({ status: 404 });
});

test("an administrator's download is audited", async ({ stack }) => {
  const { member, params } = await uploadCertificate(stack);
  const administrator = await createSampleUser(stack.dependencies, 'administrator');
  await stack.createClient(administrator)(staffDocumentsApi.downloadDocument, { params });
  const events = await stack.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('subjectId', '=', params.documentId)
    .execute();
  expect(events).toMatchObject([
    { action: 'document.viewed', actorId: administrator.id, subjectUserId: member.id },
  ]);
});

test.for([
  { days: 6, chunkCount: 1 },
  { days: 8, chunkCount: 0 },
])(
  'an unfinished upload has $chunkCount chunks after $days idle days',
  async ({ days, chunkCount }, { stack }) => {
    const { sendChunk, upload } = await startCertificate(stack);
    await sendChunk(0);
    stack.clock.advanceBy({ days });
    await stack.runSweeps();
    expect(await listChunks(stack, upload.id)).toHaveLength(chunkCount);
  },
);

test('a photo that no submission used is cleared', async ({ stack }) => {
  const agent = await createSampleUser(stack.dependencies, 'agent');
  const documentId = await uploadSampleDocument(stack.createClient(agent), 'selfie');
  stack.clock.advanceBy({ days: 8 });
  await stack.runSweeps();
  expect(await listChunks(stack, documentId)).toEqual([]);
});
