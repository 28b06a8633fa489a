import { subDays } from 'date-fns';
import type { Dependencies } from '../dependencies';

const ABANDONED_AFTER_DAYS = 7;
const BATCH_SIZE = 200;

/** Deletes unfinished uploads, and KYC photos that no submission used, once they have been idle. */
export async function deleteAbandonedUploads({ db, clock }: Dependencies): Promise<void> {
  const abandoned = db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb('uploadState', '=', 'started').or('ownerUserId', 'is', null))
    .where('updatedAt', '<=', subDays(clock.now(), ABANDONED_AFTER_DAYS))
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('documents').where('id', 'in', abandoned).execute();
}
