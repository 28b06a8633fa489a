import { addCalendarMonths } from '@rumbu/contract';
import { getToday } from '../../server/src/clock';
import type { Dependencies } from '../../server/src/dependencies';
import { createId } from '../../server/src/ids';
import { openAccount } from '../../server/src/ledger/accounts';
import type { SampleMember } from './users';

const CHILD_AGE_MONTHS = 72;

/** Opens a child's account straight in the ledger, with no birth certificate. */
export async function createChildAccount(
  dependencies: Dependencies,
  parent: SampleMember,
  fullName = 'Obi Okafor',
): Promise<{ childId: string; accountId: string }> {
  const childId = createId();
  await dependencies.db
    .insertInto('children')
    .values({
      id: childId,
      parentUserId: parent.id,
      fullName,
      dateOfBirth: addCalendarMonths(getToday(dependencies), -CHILD_AGE_MONTHS),
      createdAt: dependencies.clock.now(),
    })
    .execute();
  const account = { ownerUserId: parent.id, pfaId: parent.pfaId, childId };
  return { childId, accountId: await openAccount(dependencies, account) };
}
