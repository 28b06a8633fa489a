import { bytesToHex } from '@noble/hashes/utils.js';
import { UserFacingError } from '@rumbu/contract';
import { documentSizeSchema, type DocumentKind } from '@rumbu/contract/api/documents';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { FileStore } from '@/device/types';
import type { LocalDocument } from '@/offline/uploads';

const MAX_PHOTO_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** A picked or captured file, still in the system's cache. */
export interface SourceFile {
  uri: string;
  isPdf: boolean;
}

async function shrinkToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = MAX_PHOTO_EDGE_PX / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
  const shrunken = await context.renderAsync();
  const saved = await shrunken.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds tens of megabytes that the garbage collector does not see.
  for (const sharedObject of [original, shrunken, context]) sharedObject.release();
  return saved.uri;
}

async function prepareFile(files: FileStore, { uri, isPdf }: SourceFile): Promise<string> {
  if (isPdf) return uri;
  try {
    return await shrinkToJpeg(uri);
  } catch {
    throw new UserFacingError('That file is not a photo we can read. Choose another.');
  } finally {
    // A failed deletion must not fail the import.
    await files.deleteCachedFile(uri).catch(() => undefined);
  }
}

/** Shrinks a photo, and keeps the result in `files` until its upload has finished. */
export async function importDocument(
  files: FileStore,
  kind: DocumentKind,
  source: SourceFile,
): Promise<LocalDocument> {
  const id = randomUUID();
  const fileName = `${id}.${source.isPdf ? 'pdf' : 'jpg'}`;
  const totalBytes = await files.importFile(await prepareFile(files, source), fileName);
  const [sizeIssue] = documentSizeSchema.safeParse(totalBytes).error?.issues ?? [];
  if (sizeIssue) {
    await files.deleteFile(fileName);
    throw new UserFacingError(sizeIssue.message);
  }
  const content = await files.readBytes(fileName, 0, totalBytes);
  const checksum = await digest(CryptoDigestAlgorithm.SHA256, content);
  return { id, kind, fileName, totalBytes, sha256: bytesToHex(new Uint8Array(checksum)) };
}

export function isPdfDocument({ fileName }: LocalDocument): boolean {
  return fileName.endsWith('.pdf');
}
