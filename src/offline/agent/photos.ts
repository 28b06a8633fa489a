import type { FileStore } from '@/device/types';
import { uploadDocument, type LocalDocument, type UploadDependencies } from '../uploads';

export interface KycPhotos {
  idPhoto: LocalDocument | null;
  selfie: LocalDocument | null;
}

function listPhotos({ idPhoto, selfie }: KycPhotos): LocalDocument[] {
  return [idPhoto, selfie].filter((photo) => photo !== null);
}

export async function uploadPhotos(
  dependencies: UploadDependencies,
  photos: KycPhotos,
): Promise<void> {
  for (const photo of listPhotos(photos)) await uploadDocument(dependencies, photo);
}

/** Never rejects: a file that cannot be deleted must not hide the outcome of its request. */
export async function deletePhotos(
  files: Pick<FileStore, 'deleteFile'>,
  photos: KycPhotos,
): Promise<void> {
  await Promise.allSettled(listPhotos(photos).map(({ fileName }) => files.deleteFile(fileName)));
}
