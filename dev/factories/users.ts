import { randomInt } from 'node:crypto';
import type { KycStatus, Role } from '@rumbu/contract';
import { hashSecret } from '../../server/src/auth/secrets';
import { runInTransaction, type Dependencies } from '../../server/src/dependencies';
import { createReadableCode } from '../../server/src/ids';
import { createUser, type NewUser, type User } from '../../server/src/users/create-user';
import { createKycRecord, ensureSampleBank } from './kyc';
import { createPfa } from './pfas';

export { SAMPLE_BANK } from './kyc';
export const SAMPLE_PASSWORD = 'rumbu-sample-password';
export const SAMPLE_PIN = '482915';

const [passwordHash, pinHash] = await Promise.all([
  hashSecret(SAMPLE_PASSWORD),
  hashSecret(SAMPLE_PIN),
]);

export interface UserOptions extends Partial<Omit<NewUser, 'role'>> {
  /** The default is true. Without a PIN, the first sign-in asks for one. */
  hasPin?: boolean;
}

export interface MemberOptions extends UserOptions {
  /** The default is a new PFA priced at 1.0000. */
  pfaId?: string;
  /** Also the status of the bank account. The default is `verified`. */
  kycStatus?: Exclude<KycStatus, 'none'>;
}

export type SampleMember = User & { accountId: string; pfaId: string; bankAccountId: string };

/** An activated user who signs in with `SAMPLE_PASSWORD`. A member made here has not begun KYC. */
export async function createSampleUser(
  dependencies: Dependencies,
  role: Role,
  { hasPin = true, ...details }: UserOptions = {},
): Promise<User> {
  const { id } = await createUser(dependencies, {
    role,
    email: `${role}.${createReadableCode(8).toLowerCase()}@example.com`,
    fullName: role === 'member' ? 'Ada Okafor' : 'Musa Danjuma',
    phone: `+234803${randomInt(1_000_000, 9_999_999)}`,
    dateOfBirth: '1990-05-14',
    consentedAt: dependencies.clock.now(),
    passwordHash,
    ...details,
  });
  return dependencies.db
    .updateTable('users')
    .set({ pinHash: hasPin ? pinHash : null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A member with a KYC record, a pension account and a bank account. */
export async function createMember(
  dependencies: Dependencies,
  { kycStatus = 'verified', pfaId: chosenPfaId, ...userOptions }: MemberOptions = {},
): Promise<SampleMember> {
  const user = await createSampleUser(dependencies, 'member', userOptions);
  const pfaId = chosenPfaId ?? (await createPfa(dependencies)).id;
  await ensureSampleBank(dependencies);
  await runInTransaction(dependencies, (scope) =>
    createKycRecord(scope, user, { pfaId, status: kycStatus }),
  );
  return dependencies.db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.ownerUserId', 'users.id')
    .innerJoin('bankAccounts', 'bankAccounts.userId', 'users.id')
    .selectAll('users')
    .select(['accounts.id as accountId', 'accounts.pfaId', 'bankAccounts.id as bankAccountId'])
    .where('users.id', '=', user.id)
    .where('accounts.childId', 'is', null)
    .where('bankAccounts.replacedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
