import { UserFacingError } from '@rumbu/contract';
import {
  documentsApi,
  getChunkLength,
  type DocumentSummary,
  type NewUpload,
} from '@rumbu/contract/api/documents';
import type { ApiClient } from '@rumbu/contract/client';
import type { FileStore } from '../device/types';

const CHUNK_TIMEOUT_MS = 60_000;

/** A file in the `FileStore`, with what the server needs to know about it. Plain JSON. */
export interface LocalDocument extends NewUpload {
  fileName: string;
}

export interface UploadDependencies {
  callApi: ApiClient;
  files: Pick<FileStore, 'readBytes'>;
}

/** The local file is missing or truncated, so no retry can succeed. */
export class UnreadableFileError extends UserFacingError {
  constructor() {
    super('That file is no longer on this phone. Please add it again.');
  }
}

async function readChunk(
  files: UploadDependencies['files'],
  { fileName, totalBytes }: LocalDocument,
  offset: number,
): Promise<Uint8Array> {
  const length = getChunkLength(totalBytes, offset);
  const chunk = await files.readBytes(fileName, offset, length).catch(() => null);
  if (chunk?.length !== length) throw new UnreadableFileError();
  return chunk;
}

/**
 * Sends the part of `localDocument` that the server lacks; after a failure, call it again to resume.
 * `onProgress` receives a fraction from 0 to 1. The caller deletes the local file.
 */
export async function uploadDocument(
  { callApi, files }: UploadDependencies,
  localDocument: LocalDocument,
  onProgress?: (fraction: number) => void,
): Promise<DocumentSummary> {
  const { fileName, ...upload } = localDocument;
  const { id: documentId, totalBytes } = upload;
  let document = await callApi(documentsApi.startUpload, { body: upload });
  onProgress?.(document.bytesUploaded / totalBytes);
  while (document.uploadState === 'started') {
    const offset = document.bytesUploaded;
    document = await callApi(documentsApi.uploadChunk, {
      params: { documentId },
      query: { offset, totalBytes },
      body: await readChunk(files, localDocument, offset),
      timeoutMs: CHUNK_TIMEOUT_MS,
    });
    onProgress?.(document.bytesUploaded / totalBytes);
  }
  return document;
}
