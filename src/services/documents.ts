import { documentsApi, type DocumentSummary } from '@rumbu/contract/api/documents';
import type { FileStore } from '@/device/types';
import { uploadDocument, type LocalDocument } from '@/offline/uploads';
import { callApi } from './api';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;
const SCAN_POLL_INTERVAL_MS = 4000;

/** A query's `refetchInterval`: it polls only while one of `documents` awaits its scan. */
export function getScanPollInterval(
  documents: readonly (DocumentSummary | undefined)[],
): number | false {
  const isScanning = documents.some(
    (document) => document?.uploadState === 'uploaded' && document.scanStatus === 'pending',
  );
  return isScanning && SCAN_POLL_INTERVAL_MS;
}

export function downloadDocument(documentId: string): Promise<Uint8Array> {
  return callApi(documentsApi.downloadDocument, {
    params: { documentId },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}

export async function sendDocument(
  files: FileStore,
  document: LocalDocument,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await uploadDocument({ callApi, files }, document, onProgress);
}
