import { WITHDRAWAL_STATUSES } from '@rumbu/contract/api/withdrawals';
import type { StaffWithdrawal } from '@rumbu/contract/staff/withdrawals';
import type { ReactNode } from 'react';
import { StatusLabel, TwoLine } from '../kit';
import { PAYMENT_HOLD_NOTICES } from './notices';

function describeWait({
  state,
  paymentHold,
  paymentFileReference,
  actions,
}: StaffWithdrawal): string | null {
  if (paymentHold) return PAYMENT_HOLD_NOTICES[paymentHold].title;
  const isIssued = state === 'processing' && paymentFileReference !== null;
  return isIssued && actions.length === 0 ? 'Another administrator must record it' : null;
}

export function WithdrawalStatus({ withdrawal }: { withdrawal: StaffWithdrawal }): ReactNode {
  return (
    <TwoLine
      title={<StatusLabel {...WITHDRAWAL_STATUSES[withdrawal.state]} />}
      caption={describeWait(withdrawal)}
    />
  );
}
