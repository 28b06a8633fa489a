import { formatDate, formatNaira } from '@rumbu/contract';
import {
  formatPayoutAccount,
  WITHDRAWAL_STATUSES,
  type Withdrawal,
  type WithdrawalState,
} from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, type IconName } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';

const WITHDRAWAL_ICONS: Record<WithdrawalState, IconName> = {
  submitted: 'send',
  processing: 'clock',
  paid: 'check',
  rejected: 'corner-up-left',
};

interface WithdrawalRowProps {
  withdrawal: Withdrawal;
  isSelected?: boolean;
  onSelect?: (withdrawalId: string) => void;
}

export function openWithdrawal(withdrawalId: string): void {
  router.push({ pathname: '/withdrawal', params: { withdrawalId } });
}

export function WithdrawalRow({
  withdrawal,
  isSelected,
  onSelect = openWithdrawal,
}: WithdrawalRowProps): ReactNode {
  const maskAmounts = useAmountMask();
  const status = WITHDRAWAL_STATUSES[withdrawal.state];
  return (
    <Row
      icon={WITHDRAWAL_ICONS[withdrawal.state]}
      tone={status.tone}
      title={maskAmounts(formatNaira(withdrawal.amount))}
      subtitle={`${formatDate(withdrawal.createdAt)}\n${formatPayoutAccount(withdrawal.payoutAccount)}`}
      status={status}
      trailing={false}
      isHighlighted={isSelected}
      onPress={() => onSelect(withdrawal.id)}
    />
  );
}
