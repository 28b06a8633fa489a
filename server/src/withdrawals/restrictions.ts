import {
  addCalendarMonths,
  Decimal,
  formatCount,
  formatNaira,
  toBusinessDate,
} from '@rumbu/contract';
import type { Restriction } from '@rumbu/contract/api/requests';
import type { Policy } from '@rumbu/contract/api/system';
import type { Selectable } from 'kysely';
import type { ClearedFunds } from '../ledger/clearing';
import { getKycRestriction, type Requester } from '../requests/requester';
import type { BankAccountTable } from '../users/tables';

/** Everything that the rules on withdrawing read. */
export interface WithdrawalContext {
  now: Date;
  policy: Policy;
  member: Requester;
  isPensioner: boolean;
  bankAccountStatus: Selectable<BankAccountTable>['status'] | 'none';
  funds: Omit<ClearedFunds, 'clearedUnits' | 'unclearedUnits'>;
  withdrawableBalance: string;
  hasShortfall: boolean;
  /** When the latest withdrawal that is not rejected was submitted. */
  lastWithdrawalAt: Date | null;
}

const BANK_ACCOUNT_WORDING = {
  none: {
    title: 'You have not added a bank account',
    advice: 'We pay only into a verified bank account in your own name.',
  },
  pending: {
    title: 'We are still checking your bank account',
    advice: 'We will tell you once we have confirmed that it is in your name.',
  },
  rejected: {
    title: 'We could not verify your bank account',
    advice: 'Add a bank account in your own name.',
  },
};

function getBankAccountRestriction({
  bankAccountStatus,
  member,
}: WithdrawalContext): Restriction | null {
  if (bankAccountStatus === 'verified') return null;
  // The first bank account is added on the KYC form.
  const isEditable = bankAccountStatus !== 'pending' && member.kycStatus !== 'none';
  return {
    ...BANK_ACCOUNT_WORDING[bankAccountStatus],
    code: 'bank_account_unverified',
    endsAt: null,
    remedy: isEditable ? 'bankAccount' : null,
  };
}

function getSecurityHoldRestriction({ member, now }: WithdrawalContext): Restriction | null {
  if (!member.withdrawalsHeldUntil || member.withdrawalsHeldUntil <= now) return null;
  return {
    code: 'security_hold',
    title: 'Withdrawals are on hold for your safety',
    advice: 'Your sign-in or bank details changed recently. If that was not you, contact us now.',
    endsAt: member.withdrawalsHeldUntil.toISOString(),
    remedy: 'support',
  };
}

function getShortfallRestriction({ hasShortfall }: WithdrawalContext): Restriction | null {
  if (!hasShortfall) return null;
  return {
    code: 'open_shortfall',
    title: 'A payment into your pension was taken back',
    advice: 'The account no longer holds that money. Contact us to settle it.',
    endsAt: null,
    remedy: 'support',
  };
}

/** The business date `monthCount` months after `start`, or null once that date has begun. */
function getPendingEndDate(
  { now, policy }: WithdrawalContext,
  start: Date | null,
  monthCount: number,
): string | null {
  if (!start || monthCount === 0) return null;
  const endDate = addCalendarMonths(toBusinessDate(start, policy.timeZone), monthCount);
  return endDate > toBusinessDate(now, policy.timeZone) ? endDate : null;
}

function getWaitingPeriodRestriction(context: WithdrawalContext): Restriction | null {
  const { funds, policy, isPensioner } = context;
  const monthCount = policy.firstWithdrawalAfterMonths;
  const endsAt = getPendingEndDate(context, funds.firstClearedAt ?? funds.nextClearsAt, monthCount);
  if (isPensioner || !endsAt) return null;
  return {
    code: 'waiting_period',
    title: 'Your pension is still new',
    advice: `Withdrawals start ${formatCount(monthCount, 'month')} after your first contribution clears.`,
    endsAt,
    remedy: null,
  };
}

function getIntervalRestriction(context: WithdrawalContext): Restriction | null {
  const monthCount = context.policy.withdrawalIntervalMonths;
  const endsAt = getPendingEndDate(context, context.lastWithdrawalAt, monthCount);
  if (context.isPensioner || !endsAt) return null;
  return {
    code: 'withdrawal_interval',
    title: 'You made a withdrawal recently',
    advice: `Before retirement, you can withdraw once in ${formatCount(monthCount, 'month')}.`,
    endsAt,
    remedy: null,
  };
}

function getBalanceRestriction(context: WithdrawalContext): Restriction | null {
  const { funds, policy, isPensioner, member } = context;
  if (!new Decimal(context.withdrawableBalance).isZero()) return null;
  if (!new Decimal(funds.unclearedAmount).isZero()) {
    return {
      code: 'funds_uncleared',
      title: 'Your money is still clearing',
      advice: `We are waiting for the bank to confirm ${formatNaira(funds.unclearedAmount)} paid into your pension.`,
      endsAt: funds.nextClearsAt?.toISOString() ?? null,
      remedy: null,
    };
  }
  return {
    code: 'nothing_withdrawable',
    title: 'You have nothing to withdraw',
    advice: isPensioner
      ? 'There is no money in your pension.'
      : `Before retirement, you can withdraw up to ${policy.earlyWithdrawalPercent}% of what you have contributed.`,
    endsAt: null,
    remedy: member.kycStatus === 'none' ? null : 'addFund',
  };
}

export function listWithdrawalRestrictions(context: WithdrawalContext): Restriction[] {
  return [
    getKycRestriction(context.member),
    getBankAccountRestriction(context),
    getSecurityHoldRestriction(context),
    getShortfallRestriction(context),
    getWaitingPeriodRestriction(context),
    getIntervalRestriction(context),
    getBalanceRestriction(context),
  ].filter((restriction) => restriction !== null);
}
