import type { KycStatus } from '@rumbu/contract';
import type { Restriction } from '@rumbu/contract/api/requests';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { TransactionScope } from '../dependencies';
import { findOwnAccount, lockAccount } from '../ledger/accounts';
import type { AccountValue } from '../ledger/tables';
import type { User } from '../users/create-user';
import { lockUser } from '../users/lock-user';

export type Requester = Pick<
  User,
  'id' | 'kycStatus' | 'dateOfBirth' | 'retiredAt' | 'withdrawalsHeldUntil'
>;

const KYC_WORDING: Record<Exclude<KycStatus, 'verified'>, Pick<Restriction, 'title' | 'advice'>> = {
  none: {
    title: 'Your identity is not verified',
    advice: 'Send us your national ID, a selfie and your bank account.',
  },
  pending: {
    title: 'We are still checking your identity',
    advice: 'There is nothing for you to do. We will tell you when it is done.',
  },
  rejected: {
    title: 'We could not verify your identity',
    advice: 'Read the reason, correct your details and send them again.',
  },
};

export function getKycRestriction({ kycStatus }: Requester): Restriction | null {
  if (kycStatus === 'verified') return null;
  const remedy = kycStatus === 'pending' ? null : 'kyc';
  return { ...KYC_WORDING[kycStatus], code: 'kyc_unverified', endsAt: null, remedy };
}

export function selectRequester(
  db: Database,
  memberId: string,
): SelectQueryBuilder<Tables, 'users', Requester> {
  return db
    .selectFrom('users')
    .select(['users.id', 'kycStatus', 'dateOfBirth', 'retiredAt', 'withdrawalsHeldUntil'])
    .where('users.id', '=', memberId);
}

export function getRequester(db: Database, memberId: string): Promise<Requester> {
  return selectRequester(db, memberId).executeTakeFirstOrThrow();
}

/**
 * Locks the member's row, then their own account, so that no security hold, posting or other
 * request starts before the transaction ends. The account is undefined until KYC is submitted.
 */
export async function lockRequester(
  scope: TransactionScope,
  memberId: string,
): Promise<AccountValue | undefined> {
  await lockUser(scope, memberId);
  const account = await findOwnAccount(scope.db, memberId);
  return account && lockAccount(scope, account.id);
}

/** One message that names every restriction, for a refusal. */
export function describeRestrictions(restrictions: Restriction[]): string {
  return restrictions.map(({ title, advice }) => `${title}. ${advice}`).join(' ');
}
