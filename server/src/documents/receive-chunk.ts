import { createHash } from 'node:crypto';
import { getChunkLength, mediaTypeSchema, type MediaType } from '@rumbu/contract/api/documents';
import { fileTypeFromBuffer } from 'file-type';
import type { Updateable } from 'kysely';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { scanDocumentJob } from './scan';
import { deleteDocumentContent, readDocumentContent } from './storage';
import type { DocumentTable, StoredDocument } from './tables';

interface Chunk {
  documentId: string;
  uploaderUserId: string;
  offset: number;
  totalBytes: number;
  content: Uint8Array;
}

async function detectMediaType(firstChunk: Uint8Array): Promise<MediaType> {
  const fileType = await fileTypeFromBuffer(firstChunk);
  const mediaType = mediaTypeSchema.safeParse(fileType?.mime).data;
  if (mediaType) return mediaType;
  const message = 'That file is not a JPEG, PNG or PDF. Choose another or take a photo.';
  throw new RefusalError('unsupported_file_type', message);
}

function assertNextChunk(document: StoredDocument, { offset, totalBytes, content }: Chunk): void {
  if (offset !== document.bytesUploaded) {
    const message = 'Part of the file arrived out of order. Resume the upload.';
    throw new ConflictError('chunk_out_of_order', message);
  }
  if (totalBytes !== document.totalBytes || content.length !== getChunkLength(totalBytes, offset)) {
    const message = 'Part of the file had the wrong size. Resume the upload.';
    throw new RefusalError('invalid_chunk_size', message);
  }
}

function updateDocument(
  { db, clock }: TransactionScope,
  documentId: string,
  changes: Updateable<DocumentTable>,
): Promise<StoredDocument> {
  return db
    .updateTable('documents')
    .set({ ...changes, updatedAt: clock.now() })
    .where('id', '=', documentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Queues the scan. On a checksum mismatch, resets the upload and returns null. */
async function finishUpload(
  scope: TransactionScope,
  document: StoredDocument,
): Promise<StoredDocument | null> {
  const content = await readDocumentContent(scope, document.id);
  if (createHash('sha256').update(content).digest('hex') === document.sha256) {
    await scanDocumentJob.enqueue(scope.db, { documentId: document.id });
    return document;
  }
  await deleteDocumentContent(scope.db, document.id);
  await updateDocument(scope, document.id, { bytesUploaded: 0, mediaType: null });
  return null;
}

async function storeChunk(scope: TransactionScope, chunk: Chunk): Promise<StoredDocument | null> {
  const { db, cipher } = scope;
  const { documentId, offset, content } = chunk;
  const document = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .where('uploaderUserId', '=', chunk.uploaderUserId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('document'));
  const isRepeat = offset < document.bytesUploaded || document.uploadState === 'uploaded';
  if (isRepeat) return document;
  assertNextChunk(document, chunk);

  const mediaType = document.mediaType ?? (await detectMediaType(content));
  await db
    .insertInto('documentChunks')
    .values({ documentId, byteOffset: offset, encryptedContent: cipher.encrypt(content) })
    .execute();
  const bytesUploaded = offset + content.length;
  const updated = await updateDocument(scope, documentId, { bytesUploaded, mediaType });
  return updated.uploadState === 'uploaded' ? finishUpload(scope, updated) : updated;
}

/** Stores the next chunk. A repeated chunk changes nothing and returns the current progress. */
export async function receiveChunk(
  dependencies: Dependencies,
  chunk: Chunk,
): Promise<StoredDocument> {
  const document = await runInTransaction(dependencies, (scope) => storeChunk(scope, chunk));
  if (document) return document;
  // Thrown after the commit, so that the reset is kept.
  const message = 'The file was damaged on the way. Send it again.';
  throw new ConflictError('checksum_mismatch', message);
}
