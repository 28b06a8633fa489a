import type { DocumentKind, DocumentSummary, MediaType } from '@rumbu/contract/api/documents';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface DocumentTable {
  id: string;
  uploaderUserId: string;
  ownerUserId: string | null;
  childId: string | null;
  kind: DocumentKind;
  totalBytes: number;
  bytesUploaded: Generated<number>;
  uploadState: GeneratedAlways<DocumentSummary['uploadState']>;
  sha256: string;
  mediaType: MediaType | null;
  scanStatus: Generated<DocumentSummary['scanStatus']>;
  updatedAt: Date;
  createdAt: Date;
}
export type StoredDocument = Selectable<DocumentTable>;

declare module '../database/tables' {
  interface Tables {
    documents: DocumentTable;
    documentChunks: { documentId: string; byteOffset: number; encryptedContent: Buffer };
  }
}
