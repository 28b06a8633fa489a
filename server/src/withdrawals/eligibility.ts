import { Decimal, toAmount } from '@rumbu/contract';
import type { PayoutAccount, WithdrawalEligibility } from '@rumbu/contract/api/withdrawals';
import type { Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { findOwnAccount } from '../ledger/accounts';
import { getClearedFunds } from '../ledger/clearing';
import { hasOpenShortfall } from '../ledger/shortfalls';
import { getRequester } from '../requests/requester';
import type { BankAccountTable } from '../users/tables';
import { PAYOUT_ACCOUNT } from './queries';
import { listWithdrawalRestrictions, type WithdrawalContext } from './restrictions';
import { isPensioner, listRetirementRestrictions } from './retirement';

const NO_FUNDS: WithdrawalContext['funds'] = {
  clearedContributions: '0.00',
  clearedValue: '0.00',
  unclearedAmount: '0.00',
  firstClearedAt: null,
  nextClearsAt: null,
};

type CurrentBankAccount = Pick<Selectable<BankAccountTable>, 'id' | 'status'> & {
  payoutAccount: PayoutAccount;
};

export function findCurrentBankAccount(
  db: Database,
  memberId: string,
): Promise<CurrentBankAccount | undefined> {
  return db
    .selectFrom('bankAccounts')
    .innerJoin('banks', 'banks.code', 'bankAccounts.bankCode')
    .select(['bankAccounts.id', 'bankAccounts.status', PAYOUT_ACCOUNT.as('payoutAccount')])
    .where('bankAccounts.userId', '=', memberId)
    .where('bankAccounts.replacedAt', 'is', null)
    .executeTakeFirst();
}

async function findLastWithdrawalTime(db: Database, memberId: string): Promise<Date | null> {
  const latest = await db
    .selectFrom('withdrawals')
    .select('createdAt')
    .where('memberId', '=', memberId)
    .where('state', '<>', 'rejected')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.createdAt ?? null;
}

function calculateContributorLimit(
  funds: WithdrawalContext['funds'],
  withdrawn: string,
  percent: number,
): string {
  const allowance = Decimal.mul(funds.clearedContributions, percent)
    .dividedBy(100)
    .minus(withdrawn);
  return toAmount(
    allowance.clampedTo(0, funds.clearedValue).toDecimalPlaces(2, Decimal.ROUND_DOWN),
  );
}

/** To act on the result, call it after `lockRequester` in the same transaction. */
export async function getWithdrawalEligibility(
  dependencies: Dependencies,
  memberId: string,
): Promise<WithdrawalEligibility> {
  const { db, clock } = dependencies;
  const { policy } = dependencies.settings;
  const member = await getRequester(db, memberId);
  const account = await findOwnAccount(db, memberId);
  const bankAccount = await findCurrentBankAccount(db, memberId);
  const funds = account ? await getClearedFunds(dependencies, account) : NO_FUNDS;
  const withdrawn = account?.withdrawn ?? '0.00';
  const hasRetired = isPensioner(dependencies, member);
  const withdrawableBalance = hasRetired
    ? funds.clearedValue
    : calculateContributorLimit(funds, withdrawn, policy.earlyWithdrawalPercent);

  const restrictions = listWithdrawalRestrictions({
    now: clock.now(),
    policy,
    member,
    isPensioner: hasRetired,
    bankAccountStatus: bankAccount?.status ?? 'none',
    funds,
    withdrawableBalance,
    hasShortfall: await hasOpenShortfall(db, memberId),
    lastWithdrawalAt: await findLastWithdrawalTime(db, memberId),
  });
  return {
    isEligible: restrictions.length === 0,
    restrictions,
    isPensioner: hasRetired,
    canDeclareRetirement:
      !hasRetired && listRetirementRestrictions(dependencies, member).length === 0,
    withdrawableBalance,
    totalValue: account?.totalValue ?? '0.00',
    clearedValue: funds.clearedValue,
    clearedContributions: funds.clearedContributions,
    unclearedAmount: funds.unclearedAmount,
    withdrawn,
    earlyWithdrawalPercent: policy.earlyWithdrawalPercent,
    withdrawalIntervalMonths: policy.withdrawalIntervalMonths,
    payoutAccount: bankAccount?.status === 'verified' ? bankAccount.payoutAccount : null,
  };
}
