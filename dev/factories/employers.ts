import type { Dependencies } from '../../server/src/dependencies';
import { createId, createReadableCode } from '../../server/src/ids';
import type { User } from '../../server/src/users/create-user';
import { createSampleUser, type UserOptions } from './users';

/** A new employer and one of its users. */
export async function createEmployerUser(
  dependencies: Dependencies,
  { employerName, ...userOptions }: UserOptions & { employerName?: string } = {},
): Promise<User & { employerId: string }> {
  const { db, clock } = dependencies;
  const employerId = createId();
  const name = employerName ?? `${createReadableCode(6)} Ltd`;
  await db
    .insertInto('employers')
    .values({ id: employerId, name, createdAt: clock.now() })
    .execute();
  const user = await createSampleUser(dependencies, 'employer', { ...userOptions, employerId });
  return { ...user, employerId };
}

/** Puts the member on the employer's staff list, with an accepted link. */
export async function linkMemberToEmployer(
  { db, clock }: Dependencies,
  memberId: string,
  employerId: string,
): Promise<void> {
  const linkId = createId();
  const createdAt = clock.now();
  const details = await db
    .selectFrom('users')
    .select(['email', 'fullName', 'searchName'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('employerLinks')
    .values({ id: linkId, employerId, memberId, createdAt })
    .execute();
  await db
    .insertInto('employees')
    .values({
      ...details,
      id: createId(),
      employerId,
      linkId,
      isInvitationPending: false,
      invitedAt: createdAt,
      createdAt,
    })
    .execute();
}
