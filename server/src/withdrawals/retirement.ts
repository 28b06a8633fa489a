import { addCalendarDays, addCalendarMonths, getAge } from '@rumbu/contract';
import type { Restriction } from '@rumbu/contract/api/requests';
import type { Retirement } from '@rumbu/contract/api/withdrawals';
import { recordAuditEvent } from '../audit/record';
import { getToday } from '../clock';
import type { Dependencies, TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { notifyUser } from '../notifications/notify';
import {
  describeRestrictions,
  getKycRestriction,
  getRequester,
  lockRequester,
  type Requester,
} from '../requests/requester';

/** The first date on which `getAge` reaches `age`. */
function getBirthday(dateOfBirth: string, age: number): string {
  const anniversary = addCalendarMonths(dateOfBirth, age * 12);
  return getAge(dateOfBirth, anniversary) < age ? addCalendarDays(anniversary, 1) : anniversary;
}

function getAgeRestriction(
  dependencies: Dependencies,
  { dateOfBirth }: Requester,
): Restriction | null {
  const { pensionAge } = dependencies.settings.policy;
  if (dateOfBirth && getAge(dateOfBirth, getToday(dependencies)) >= pensionAge) return null;
  return {
    code: 'under_pension_age',
    title: `You are not yet ${pensionAge}`,
    advice: `You can declare retirement from the day you turn ${pensionAge}.`,
    endsAt: dateOfBirth && getBirthday(dateOfBirth, pensionAge),
    remedy: null,
  };
}

export function listRetirementRestrictions(
  dependencies: Dependencies,
  member: Requester,
): Restriction[] {
  return [getKycRestriction(member), getAgeRestriction(dependencies, member)].filter(
    (restriction) => restriction !== null,
  );
}

/** Checks age and KYC again, because the back office can correct either after the declaration. */
export function isPensioner(dependencies: Dependencies, member: Requester): boolean {
  return member.retiredAt !== null && listRetirementRestrictions(dependencies, member).length === 0;
}

export async function getRetirement(
  dependencies: Dependencies,
  memberId: string,
): Promise<Retirement> {
  const member = await getRequester(dependencies.db, memberId);
  return {
    retiredAt: member.retiredAt?.toISOString() ?? null,
    restrictions: listRetirementRestrictions(dependencies, member),
  };
}

export async function declareRetirement(
  scope: TransactionScope,
  memberId: string,
): Promise<Retirement> {
  await lockRequester(scope, memberId);
  const retirement = await getRetirement(scope, memberId);
  if (retirement.restrictions.length > 0) {
    throw new RefusalError('cannot_retire', describeRestrictions(retirement.restrictions));
  }
  if (retirement.retiredAt) return retirement;

  const retiredAt = scope.clock.now();
  await scope.db.updateTable('users').set({ retiredAt }).where('id', '=', memberId).execute();
  await recordAuditEvent(scope, {
    actorId: memberId,
    action: 'retirement.declared',
    subjectUserId: memberId,
  });
  await notifyUser(scope, {
    userId: memberId,
    subject: 'withdrawal',
    title: 'Your retirement is recorded',
    body: 'You can now withdraw from your whole pension at any time. What you leave in it stays invested.',
  });
  return { ...retirement, retiredAt: retiredAt.toISOString() };
}
