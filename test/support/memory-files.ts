import type { DocumentKind } from '@rumbu/contract/api/documents';
import {
  buildLocalDocument,
  SAMPLE_FILES,
  type DocumentOptions,
} from '../../dev/factories/documents';

/** The reading and deleting half of the phone's `FileStore`, in memory. */
export function createMemoryFiles() {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    addDocument(kind: DocumentKind, options: DocumentOptions = {}) {
      const localDocument = buildLocalDocument(kind, options);
      contents.set(localDocument.fileName, options.content ?? SAMPLE_FILES[kind]);
      return localDocument;
    },
    async readBytes(name: string, offset: number, length: number) {
      const content = contents.get(name);
      if (!content) throw new Error(`File ${name} does not exist`);
      return new Uint8Array(content.subarray(offset, offset + length));
    },
    async deleteFile(name: string) {
      contents.delete(name);
    },
  };
}
