import { ADULT_AGE, getAge, normalizeForSearch } from '@rumbu/contract';
import type { Child, ChildDetails, NewChild } from '@rumbu/contract/api/children';
import { getToday } from '../clock';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { createId } from '../ids';
import { openAccount } from '../ledger/accounts';
import { lockUser } from '../users/lock-user';
import { getChild, listChildren } from './records';

const MAX_CHILDREN = 30;

export function assertNotFutureDate(dateOfBirth: string, today: string): void {
  if (dateOfBirth <= today) return;
  const message = 'The date of birth is in the future.';
  throw new RefusalError('future_birth_date', message, { field: 'dateOfBirth' });
}

function assertUnderAge(dateOfBirth: string, today: string): void {
  assertNotFutureDate(dateOfBirth, today);
  if (getAge(dateOfBirth, today) >= ADULT_AGE) {
    const message = `A child must be under ${ADULT_AGE}. An adult can register as a member.`;
    throw new RefusalError('child_is_adult', message, { field: 'dateOfBirth' });
  }
}

function findSameChild(children: readonly Child[], details: ChildDetails): Child | undefined {
  return children.find(
    ({ fullName, dateOfBirth }) =>
      dateOfBirth === details.dateOfBirth &&
      normalizeForSearch(fullName) === normalizeForSearch(details.fullName),
  );
}

export async function assertDistinctFromSiblings(
  scope: TransactionScope,
  parentId: string,
  { childId, ...details }: ChildDetails & { childId: string },
): Promise<void> {
  const siblings = (await listChildren(scope, parentId)).filter(({ id }) => id !== childId);
  if (!findSameChild(siblings, details)) return;
  const message = 'A child with this name and date of birth has already been added.';
  throw new ConflictError('child_exists', message, { field: 'fullName' });
}

/** Opens the child's account. Returns the existing child when the parent has already added them. */
export async function addChild(
  scope: TransactionScope,
  parentId: string,
  { pfaId, ...details }: NewChild,
): Promise<Child> {
  const parent = await lockUser(scope, parentId);
  if (parent.kycStatus === 'none') {
    throw new RefusalError('kyc_required', 'Verify your own identity before you add a child.');
  }
  assertUnderAge(details.dateOfBirth, getToday(scope));
  const children = await listChildren(scope, parentId);
  const existing = findSameChild(children, details);
  if (existing) return existing;
  if (children.length >= MAX_CHILDREN) {
    throw new RefusalError('too_many_children', `You can add up to ${MAX_CHILDREN} children.`);
  }

  const childId = createId();
  await scope.db
    .insertInto('children')
    .values({ ...details, id: childId, parentUserId: parentId, createdAt: scope.clock.now() })
    .execute();
  await openAccount(scope, { ownerUserId: parentId, pfaId, childId });
  return getChild(scope, parentId, childId);
}

export async function updateChild(
  scope: TransactionScope,
  parentId: string,
  { childId, ...details }: ChildDetails & { childId: string },
): Promise<void> {
  await lockUser(scope, parentId);
  const { canEditDetails } = await getChild(scope, parentId, childId);
  if (!canEditDetails) {
    throw new ConflictError('child_locked', "This child's details can no longer be changed.");
  }
  assertUnderAge(details.dateOfBirth, getToday(scope));
  await assertDistinctFromSiblings(scope, parentId, { childId, ...details });
  await scope.db.updateTable('children').set(details).where('id', '=', childId).execute();
}
