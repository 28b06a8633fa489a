import type { DocumentSummary } from '@rumbu/contract/api/documents';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { StoredDocument } from './tables';

export function toDocumentSummary(document: StoredDocument): DocumentSummary {
  return { ...document, createdAt: document.createdAt.toISOString() };
}

export async function getDocumentSummary(
  db: Database,
  documentId: string,
): Promise<DocumentSummary> {
  const document = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
  return toDocumentSummary(document);
}

export async function readDocumentContent(
  { db, cipher }: Dependencies,
  documentId: string,
): Promise<Buffer> {
  const chunks = await db
    .selectFrom('documentChunks')
    .select('encryptedContent')
    .where('documentId', '=', documentId)
    .orderBy('byteOffset')
    .execute();
  return Buffer.concat(chunks.map((chunk) => cipher.decrypt(chunk.encryptedContent)));
}

export async function deleteDocumentContent(db: Database, documentId: string): Promise<void> {
  await db.deleteFrom('documentChunks').where('documentId', '=', documentId).execute();
}
