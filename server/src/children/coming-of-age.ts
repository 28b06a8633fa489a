import { addCalendarMonths, ADULT_AGE } from '@rumbu/contract';
import { monthsInYear } from 'date-fns/constants';
import { getToday } from '../clock';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { lockAccount } from '../ledger/accounts';
import { notifyUser } from '../notifications/notify';
import { pauseAccountSchedules } from '../schedules/pausing';

const BATCH_SIZE = 200;

async function recordComingOfAge(
  scope: TransactionScope,
  { childId, accountId }: { childId: string; accountId: string },
): Promise<void> {
  await lockAccount(scope, accountId);
  const child = await scope.db
    .updateTable('children')
    .set({ cameOfAgeAt: scope.clock.now() })
    .where('id', '=', childId)
    .where('cameOfAgeAt', 'is', null)
    .returning(['parentUserId', 'fullName'])
    .executeTakeFirst();
  if (!child) return;
  const title = `${child.fullName} has turned ${ADULT_AGE}`;
  await pauseAccountSchedules(scope, accountId, `${title}.`);
  await notifyUser(scope, {
    userId: child.parentUserId,
    subject: 'child',
    subjectId: childId,
    title,
    body: 'Payments into this pension have stopped, and any schedules for it are paused. The savings stay invested. Once your child is a verified Rumbu member, ask in the app to hand the pension over.',
  });
}

/** Pauses the schedules of each child who has turned 18, and tells the parent once. */
export async function processChildrenOfAge(dependencies: Dependencies): Promise<void> {
  const latestBirthDate = addCalendarMonths(getToday(dependencies), -ADULT_AGE * monthsInYear);
  const dueChildren = await dependencies.db
    .selectFrom('children')
    .innerJoin('accounts', 'accounts.childId', 'children.id')
    .select(['children.id as childId', 'accounts.id as accountId'])
    .where('cameOfAgeAt', 'is', null)
    .where('dateOfBirth', '<=', latestBirthDate)
    .where('closedAt', 'is', null)
    .limit(BATCH_SIZE)
    .execute();
  for (const child of dueChildren) {
    await runInTransaction(dependencies, (scope) => recordComingOfAge(scope, child)).catch(
      (error: unknown) =>
        dependencies.logger.error(
          { err: error, childId: child.childId },
          'recordComingOfAge failed',
        ),
    );
  }
}
