/* eslint-disable @typescript-eslint/require-await -- async turns a synchronous native throw into a rejection. */
import { File, Paths } from 'expo-file-system';
import type { FileStore } from '../types';

export const files: FileStore = {
  async importFile(sourceUri, name) {
    const file = new File(Paths.document, name);
    await new File(sourceUri).move(file, { overwrite: true });
    return file.size;
  },
  async deleteCachedFile(sourceUri) {
    if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  },
  async readBytes(name, offset, length) {
    const handle = new File(Paths.document, name).open();
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  getFileUri: async (name) => new File(Paths.document, name).uri,
  async deleteFile(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
};
