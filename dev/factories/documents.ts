import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { DocumentKind } from '@rumbu/contract/api/documents';
import type { ApiClient } from '@rumbu/contract/client';
import type { Dependencies } from '../../server/src/dependencies';
import { createId } from '../../server/src/ids';
import { uploadDocument, type LocalDocument } from '../../src/offline/uploads';

export function getSampleFilePath(fileName: string): string {
  return fileURLToPath(new URL(`../sample-files/${fileName}`, import.meta.url));
}

export const SAMPLE_FILES: Record<DocumentKind | 'rejected', Buffer> = {
  id: readFileSync(getSampleFilePath('id-card.jpg')),
  selfie: readFileSync(getSampleFilePath('selfie.jpg')),
  birthCert: readFileSync(getSampleFilePath('birth-certificate.pdf')),
  rejected: readFileSync(getSampleFilePath('birth-certificate-rejected.pdf')),
};

export interface DocumentOptions {
  /** The default is the sample file of the document's kind. */
  content?: Uint8Array;
  childId?: string;
}

export function buildLocalDocument(
  kind: DocumentKind,
  { content = SAMPLE_FILES[kind], childId }: DocumentOptions = {},
): LocalDocument {
  const id = createId();
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { id, kind, childId, sha256, totalBytes: content.length, fileName: id };
}

/** Uploads through the API with the app's own uploader, and returns the document's id. */
export async function uploadSampleDocument(
  callApi: ApiClient,
  kind: DocumentKind,
  { content = SAMPLE_FILES[kind], childId }: DocumentOptions = {},
): Promise<string> {
  const files = {
    readBytes: async (_name: string, offset: number, length: number) =>
      new Uint8Array(content.subarray(offset, offset + length)),
  };
  const { id } = await uploadDocument(
    { callApi, files },
    buildLocalDocument(kind, { content, childId }),
  );
  return id;
}

/** Stores a sample photo that has already scanned clean, with no request and no job. */
export async function insertCleanPhoto(
  { db, clock, cipher }: Dependencies,
  uploaderUserId: string,
  kind: 'id' | 'selfie',
): Promise<string> {
  const { id, sha256, totalBytes } = buildLocalDocument(kind);
  await db
    .insertInto('documents')
    .values({
      id,
      uploaderUserId,
      kind,
      sha256,
      totalBytes,
      bytesUploaded: totalBytes,
      mediaType: 'image/jpeg',
      scanStatus: 'clean',
      updatedAt: clock.now(),
      createdAt: clock.now(),
    })
    .execute();
  await db
    .insertInto('documentChunks')
    .values({ documentId: id, byteOffset: 0, encryptedContent: cipher.encrypt(SAMPLE_FILES[kind]) })
    .execute();
  return id;
}
