import { randomInt } from 'node:crypto';
import type { KycStatus, Role } from '@rumbu/contract';
import { hashSecret } from '../../server/src/auth/secrets';
import type { Dependencies } from '../../server/src/dependencies';
import { createId, createReadableCode } from '../../server/src/ids';
import { openAccount } from '../../server/src/ledger/accounts';
import { createUser, type NewUser, type User } from '../../server/src/users/create-user';
import { createPfa } from './pfas';

export const SAMPLE_PASSWORD = 'rumbu-sample-password';
export const SAMPLE_PIN = '482915';
export const SAMPLE_BANK = { code: '901', name: 'Savannah Trust Bank' };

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

/** A member with a pension account and a bank account. */
export async function createMember(
  dependencies: Dependencies,
  { kycStatus = 'verified', pfaId, ...userOptions }: MemberOptions = {},
): Promise<SampleMember> {
  const { db, clock } = dependencies;
  const user = await createSampleUser(dependencies, 'member', userOptions);
  pfaId ??= (await createPfa(dependencies)).id;
  const accountId = await openAccount(dependencies, { ownerUserId: user.id, pfaId });
  await db.updateTable('users').set({ kycStatus }).where('id', '=', user.id).execute();
  await db
    .insertInto('banks')
    .values(SAMPLE_BANK)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const bankAccountId = createId();
  await db
    .insertInto('bankAccounts')
    .values({
      id: bankAccountId,
      userId: user.id,
      bankCode: SAMPLE_BANK.code,
      number: String(randomInt(1_000_000_000, 9_999_999_999)),
      name: user.fullName,
      status: kycStatus,
      createdAt: clock.now(),
    })
    .execute();
  return { ...user, kycStatus, accountId, pfaId, bankAccountId };
}
