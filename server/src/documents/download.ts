import type { MediaType } from '@rumbu/contract/api/documents';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import type { Dependencies } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { isMemberVisibleTo } from '../users/visibility';
import { readDocumentContent } from './storage';

/** Reads a clean document for its owner or a reviewer. Employers review KYC photos only. */
export async function downloadDocument(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<{ content: Buffer; mediaType: MediaType }> {
  const document = await dependencies.db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .where(isMemberVisibleTo(actor, 'documents.ownerUserId'))
    .$if(actor.role === 'employer', (query) => query.where('childId', 'is', null))
    .executeTakeFirst();
  if (!document?.ownerUserId) throw new NotFoundError('document');
  const { ownerUserId, scanStatus, mediaType, kind } = document;
  if (scanStatus !== 'clean' || !mediaType) {
    const message = 'This document can be opened only after it passes the virus scan.';
    throw new ConflictError('document_not_clean', message);
  }
  if (actor.userId !== ownerUserId) {
    await recordAuditEvent(dependencies, {
      actorId: actor.userId,
      action: 'document.viewed',
      subjectUserId: ownerUserId,
      subjectId: documentId,
      details: { kind },
    });
  }
  return { content: await readDocumentContent(dependencies, documentId), mediaType };
}
