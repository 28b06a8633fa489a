import { subMinutes } from 'date-fns';
import * as z from 'zod';
import { notifyCertificateScanned } from '../children/certificate-notice';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { defineJob } from '../jobs/job';
import { rejectKycForDocument } from '../kyc/status';
import type { ScanVerdict } from './scanner';
import { deleteDocumentContent, readDocumentContent } from './storage';

const RESCAN_AFTER_MINUTES = 1;
const RESCAN_BATCH_SIZE = 200;

async function recordVerdict(
  scope: TransactionScope,
  documentId: string,
  verdict: ScanVerdict,
): Promise<void> {
  const document = await scope.db
    .updateTable('documents')
    .set({ scanStatus: verdict })
    .where('id', '=', documentId)
    .where('scanStatus', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!document) return;
  if (verdict === 'rejected') await deleteDocumentContent(scope.db, documentId);
  if (document.childId) await notifyCertificateScanned(scope, document.childId, verdict);
  else if (verdict === 'rejected') await rejectKycForDocument(scope, document);
}

async function scanDocument(dependencies: Dependencies, documentId: string): Promise<void> {
  const content = await readDocumentContent(dependencies, documentId);
  // A document without content was rejected or cleared after its scan was queued.
  if (content.length === 0) return;
  const verdict = await dependencies.scanner.scanFile(content);
  await runInTransaction(dependencies, (scope) => recordVerdict(scope, documentId, verdict));
}

/** Returns false on failure. It never throws: the job runner's backoff grows to hours, then gives up. */
async function attemptScan(dependencies: Dependencies, documentId: string): Promise<boolean> {
  try {
    await scanDocument(dependencies, documentId);
    return true;
  } catch (error) {
    dependencies.logger.warn({ err: error, documentId }, 'document scan failed');
    return false;
  }
}

export const scanDocumentJob = defineJob({
  name: 'scanDocument',
  payloadSchema: z.object({ documentId: z.uuid() }),
  async run(dependencies, { documentId }) {
    await attemptScan(dependencies, documentId);
  },
});

/** Moves the longest-waiting document to the back of the queue, so that it cannot block the rest. */
async function claimPendingScan({ db, clock }: Dependencies): Promise<string | undefined> {
  const oldestPending = db
    .selectFrom('documents')
    .select('id')
    .where('uploadState', '=', 'uploaded')
    .where('scanStatus', '=', 'pending')
    .where('updatedAt', '<=', subMinutes(clock.now(), RESCAN_AFTER_MINUTES))
    .orderBy('updatedAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  const claimed = await db
    .updateTable('documents')
    .set({ updatedAt: clock.now() })
    .where('id', '=', oldestPending)
    .returning('id')
    .executeTakeFirst();
  return claimed?.id;
}

/** Scans the documents that have no verdict. A scanner that is down costs one attempt a run. */
export async function retryPendingScans(dependencies: Dependencies): Promise<void> {
  for (let scanCount = 0; scanCount < RESCAN_BATCH_SIZE; scanCount += 1) {
    const documentId = await claimPendingScan(dependencies);
    if (!documentId || !(await attemptScan(dependencies, documentId))) return;
  }
}
