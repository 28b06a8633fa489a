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

export async function linkMemberToEmployer(
  { db, clock }: Dependencies,
  memberId: string,
  employerId: string,
): Promise<void> {
  await db
    .insertInto('employerLinks')
    .values({ id: createId(), employerId, memberId, createdAt: clock.now() })
    .execute();
}
