import { formatDate, formatNaira } from '@rumbu/contract';
import {
  formatPayoutAccount,
  WITHDRAWAL_STATUSES,
  type Withdrawal,
  type WithdrawalState,
} from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, StatusLabel, type IconName } from '@/components/ui';

export const WITHDRAWAL_ICONS: Record<WithdrawalState, IconName> = {
  submitted: 'send',
  processing: 'clock',
  paid: 'check',
  rejected: 'corner-up-left',
};

interface WithdrawalRowProps {
  withdrawal: Withdrawal;
  formatAmount?: (amount: string) => string;
}

export function WithdrawalRow({
  withdrawal,
  formatAmount = formatNaira,
}: WithdrawalRowProps): ReactNode {
  const status = WITHDRAWAL_STATUSES[withdrawal.state];
  return (
    <Row
      icon={WITHDRAWAL_ICONS[withdrawal.state]}
      tone={status.tone}
      title={formatAmount(withdrawal.amount)}
      subtitle={`${formatDate(withdrawal.createdAt)}\n${formatPayoutAccount(withdrawal.payoutAccount)}`}
      trailing={<StatusLabel {...status} />}
      onPress={() =>
        router.push({ pathname: '/withdrawal', params: { withdrawalId: withdrawal.id } })
      }
    />
  );
}
