import { Decimal, toAmount } from '@rumbu/contract';
import type { PayoutAccount, WithdrawalEligibility } from '@rumbu/contract/api/withdrawals';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { executePrepared } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { findOwnAccount } from '../ledger/accounts';
import { getClearedFunds } from '../ledger/clearing';
import { selectOpenShortfalls } from '../ledger/shortfalls';
import { selectRequester, type Requester } from '../requests/requester';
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

type MemberStanding = Requester &
  Pick<WithdrawalContext, 'bankAccountStatus' | 'hasShortfall' | 'lastWithdrawalAt'> & {
    payoutAccount: PayoutAccount;
  };

async function getMemberStanding(db: Database, memberId: string): Promise<MemberStanding> {
  const query = selectRequester(db, memberId)
    .leftJoin('bankAccounts', (join) =>
      join.onRef('bankAccounts.userId', '=', 'users.id').on('replacedAt', 'is', null),
    )
    .leftJoin('banks', 'banks.code', 'bankAccounts.bankCode')
    .select([
      sql<MemberStanding['bankAccountStatus']>`coalesce(bank_accounts.status, 'none')`.as(
        'bankAccountStatus',
      ),
      PAYOUT_ACCOUNT.as('payoutAccount'),
      sql<boolean>`exists (${selectOpenShortfalls(memberId)})`.as('hasShortfall'),
      sql<Date | null>`(
        select max(created_at) from withdrawals where member_id = users.id and state <> 'rejected'
      )`.as('lastWithdrawalAt'),
    ]);
  const [standing] = await executePrepared(db, 'select_member_standing', query);
  if (!standing) throw new NotFoundError('member');
  return standing;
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
  const member = await getMemberStanding(db, memberId);
  const account = await findOwnAccount(db, memberId);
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
    bankAccountStatus: member.bankAccountStatus,
    funds,
    withdrawableBalance,
    hasShortfall: member.hasShortfall,
    lastWithdrawalAt: member.lastWithdrawalAt,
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
    payoutAccount: member.bankAccountStatus === 'verified' ? member.payoutAccount : null,
  };
}
