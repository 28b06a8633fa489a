import type { NewUpload } from '@rumbu/contract/api/documents';
import { subDays } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { countRows } from '../database/count';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RateLimitError, RefusalError } from '../errors';
import { lockUser } from '../users/lock-user';
import type { StoredDocument } from './tables';

export const DAILY_UPLOAD_LIMITS = { member: 30, agent: 400 };
const MAX_DOCUMENTS_PER_CHILD = 5;

async function assertBelowDailyLimit({ db, clock }: TransactionScope, actor: Actor): Promise<void> {
  const uploadCount = await countRows(
    db
      .selectFrom('documents')
      .where('uploaderUserId', '=', actor.userId)
      .where('createdAt', '>', subDays(clock.now(), 1)),
  );
  const limit = DAILY_UPLOAD_LIMITS[actor.role === 'agent' ? 'agent' : 'member'];
  if (uploadCount < limit) return;
  const message = `You can upload ${limit} documents a day. Please try again tomorrow.`;
  throw new RateLimitError(secondsInHour, message);
}

async function assertChildAcceptsDocument(
  db: Database,
  parentId: string,
  childId: string,
): Promise<void> {
  await db
    .selectFrom('children')
    .select('id')
    .where('id', '=', childId)
    .where('parentUserId', '=', parentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('child'));
  const storedCount = await countRows(
    db
      .selectFrom('documents')
      .where('childId', '=', childId)
      .where('uploadState', '=', 'uploaded')
      .where('scanStatus', '<>', 'rejected'),
  );
  if (storedCount < MAX_DOCUMENTS_PER_CHILD) return;
  const message = `A child can have up to ${MAX_DOCUMENTS_PER_CHILD} documents.`;
  throw new RefusalError('too_many_documents', message);
}

/** A new certificate replaces the child's unfinished upload. */
async function deleteUnfinishedUploads(db: Database, childId: string): Promise<void> {
  await db
    .deleteFrom('documents')
    .where('childId', '=', childId)
    .where('uploadState', '=', 'started')
    .execute();
}

function assertSameUpload(document: StoredDocument, actor: Actor, upload: NewUpload): void {
  if (document.uploaderUserId !== actor.userId) throw new NotFoundError('document');
  const isSame =
    document.sha256 === upload.sha256 &&
    document.totalBytes === upload.totalBytes &&
    document.kind === upload.kind &&
    document.childId === (upload.childId ?? null);
  if (isSame) return;
  throw new ConflictError('upload_changed', 'That upload was started with a different file.');
}

/** Creates the document, or returns it with its progress when `upload.id` was started before. */
export async function startUpload(
  scope: TransactionScope,
  actor: Actor,
  upload: NewUpload,
): Promise<StoredDocument> {
  const { db, clock } = scope;
  await lockUser(scope, actor.userId);
  const existing = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', upload.id)
    .executeTakeFirst();
  if (existing) {
    assertSameUpload(existing, actor, upload);
    return existing;
  }

  await assertBelowDailyLimit(scope, actor);
  if (upload.childId) {
    await assertChildAcceptsDocument(db, actor.userId, upload.childId);
    await deleteUnfinishedUploads(db, upload.childId);
  }
  const now = clock.now();
  return db
    .insertInto('documents')
    .values({
      ...upload,
      uploaderUserId: actor.userId,
      ownerUserId: upload.childId ? actor.userId : null,
      updatedAt: now,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
