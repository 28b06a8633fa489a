import { staffWithdrawalsApi, type PaymentHold } from '@rumbu/contract/staff/withdrawals';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createQuery } from '../api';
import { Banner, ButtonLink } from '../kit';
import { useStaffUser } from '../shell/session';

export const payoutSummaryQuery = createQuery(staffWithdrawalsApi.getPayoutSummary);

export const PAYMENT_HOLD_NOTICES: Record<PaymentHold, { title: string; message: string }> = {
  shortfall: {
    title: 'Held: open shortfall',
    message: "It cannot be approved or issued until the member's shortfall is settled.",
  },
  memberInactive: {
    title: 'Held: member not active',
    message: 'It stays out of payment files while the member is suspended or not verified.',
  },
  bankAccountChanged: {
    title: 'Held: bank account changed',
    message: 'It will not be paid to the old account. Reject it, so that the member can ask again.',
  },
  securityHold: {
    title: 'Held: security hold',
    message:
      "The member's sign-in details changed. It stays out of payment files until the hold ends.",
  },
};

export function PaymentHoldNotice({ hold }: { hold: PaymentHold }): ReactNode {
  const isAdministrator = useStaffUser().role === 'administrator';
  return (
    <Banner
      tone="warning"
      {...PAYMENT_HOLD_NOTICES[hold]}
      action={
        isAdministrator &&
        hold === 'shortfall' && (
          <ButtonLink
            label="See shortfalls"
            to="/reversals"
            variant="text"
            tone="warning"
            size="small"
          />
        )
      }
    />
  );
}

export function SecondAdministratorNotice(): ReactNode {
  const { data } = useQuery(payoutSummaryQuery);
  if (!data || data.hasSecondAdministrator) return null;
  return (
    <Banner
      tone="warning"
      title="You are the only administrator"
      message="Whoever authorises a withdrawal cannot record the bank's answer. Invite a second administrator to finish these payments."
      action={
        <ButtonLink
          label="Invite one"
          to="/administrators"
          variant="text"
          tone="warning"
          size="small"
        />
      }
    />
  );
}
