import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError, UserFacingError } from '@rumbu/contract';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import { invalidateServerData, queryClient } from '@/config/query-client';
import type { FileStore } from '@/device/types';
import { UnreadableFileError, type LocalDocument } from '@/offline/uploads';
import { createStore } from '@/utils/store';
import { createChildQuery } from './children';
import { sendDocument } from './documents';

const STORAGE_PREFIX = 'rumbu.certificateUpload.v1.';
const PERMANENT_REFUSAL_CODES = ['unsupported_file_type', 'too_many_documents'];

export interface UploadAttempt {
  isRunning: boolean;
  /** From 0 to 1. Undefined until the server has answered. */
  fraction?: number;
  error?: unknown;
}

/** The latest attempt for each child id. It is outside React, so an upload outlives its screen. */
export const uploadAttemptsStore = createStore<Record<string, UploadAttempt>>({});

function updateAttempt(childId: string, changes: UploadAttempt): void {
  const attempts = uploadAttemptsStore.getValue();
  uploadAttemptsStore.setValue({ ...attempts, [childId]: { ...attempts[childId], ...changes } });
}

function isUploadRunning(childId: string): boolean {
  return uploadAttemptsStore.getValue()[childId]?.isRunning ?? false;
}

function getStorageKey(childId: string): string {
  return STORAGE_PREFIX + childId;
}

async function loadUnsentCertificate(childId: string): Promise<LocalDocument | null> {
  const json = await AsyncStorage.getItem(getStorageKey(childId));
  return json ? (JSON.parse(json) as LocalDocument) : null;
}

export function createUnsentCertificateQuery(childId: string): EndpointQuery<LocalDocument | null> {
  return { queryKey: [getStorageKey(childId)], queryFn: () => loadUnsentCertificate(childId) };
}

/** The id of each child whose certificate has not been sent. */
export async function listUnsentChildIds(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(STORAGE_PREFIX))
    .map((key) => key.slice(STORAGE_PREFIX.length));
}

export async function discardCertificate(files: FileStore, childId: string): Promise<void> {
  const certificate = await loadUnsentCertificate(childId);
  if (!certificate) return;
  await files.deleteFile(certificate.fileName);
  await AsyncStorage.removeItem(getStorageKey(childId));
}

function isFileUnusable(error: unknown): boolean {
  if (error instanceof ApiError) return PERMANENT_REFUSAL_CODES.includes(error.code);
  return error instanceof UnreadableFileError;
}

async function sendCertificate(files: FileStore, childId: string): Promise<void> {
  const certificate = await loadUnsentCertificate(childId);
  if (!certificate) return;
  try {
    await sendDocument(files, certificate, (fraction) =>
      updateAttempt(childId, { isRunning: true, fraction }),
    );
  } catch (error) {
    if (isFileUnusable(error)) await discardCertificate(files, childId);
    throw error;
  }
  await discardCertificate(files, childId);
}

/** Never rejects: `uploadAttemptsStore` holds the outcome. */
export async function resumeCertificateUpload(files: FileStore, childId: string): Promise<void> {
  if (isUploadRunning(childId)) return;
  updateAttempt(childId, { isRunning: true, error: undefined });
  try {
    await sendCertificate(files, childId);
    // Invalidation does not restart a first fetch, whose reply can predate the upload.
    await queryClient.cancelQueries({ queryKey: createChildQuery(childId).queryKey });
    await invalidateServerData();
    updateAttempt(childId, { isRunning: false, fraction: undefined });
  } catch (error) {
    updateAttempt(childId, { isRunning: false, error });
    void invalidateServerData();
  }
}

/** Saves `certificate` in place of the child's unsent one, then uploads it in the background. */
export async function startCertificateUpload(
  files: FileStore,
  childId: string,
  certificate: LocalDocument,
): Promise<void> {
  if (isUploadRunning(childId))
    throw new UserFacingError('A certificate for this child is still being sent.');
  const previous = await loadUnsentCertificate(childId);
  await AsyncStorage.setItem(getStorageKey(childId), JSON.stringify({ ...certificate, childId }));
  if (previous && previous.id !== certificate.id) await files.deleteFile(previous.fileName);
  updateAttempt(childId, { isRunning: false, fraction: 0 });
  void resumeCertificateUpload(files, childId);
}
