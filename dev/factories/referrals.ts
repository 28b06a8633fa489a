import { runInTransaction, type Dependencies } from '../../server/src/dependencies';
import { recordReferral } from '../../server/src/referrals/record';
import type { User } from '../../server/src/users/create-user';
import { createMember, type MemberOptions, type SampleMember } from './users';

/** A member who joined with the code of `referrer`. */
export async function createReferredMember(
  dependencies: Dependencies,
  referrer: User,
  options: MemberOptions = {},
): Promise<SampleMember> {
  const member = await createMember(dependencies, options);
  await runInTransaction(dependencies, (scope) =>
    recordReferral(scope, member, referrer.referralCode),
  );
  return member;
}
