import type { TransactionKind } from '@rumbu/contract';
import type { Transaction } from '@rumbu/contract/api/transactions';
import type { Tone } from '@rumbu/contract/design';
import type { IconName, StatusLabelProps } from '@/components/ui';

export const TRANSACTION_ICONS: Record<TransactionKind, { icon: IconName; tone: Tone }> = {
  self: { icon: 'arrow-down-left', tone: 'success' },
  voluntary: { icon: 'plus-circle', tone: 'primary' },
  agentRecorded: { icon: 'user-check', tone: 'info' },
  withdrawal: { icon: 'arrow-up-right', tone: 'warning' },
  transferIn: { icon: 'log-in', tone: 'info' },
  transferOut: { icon: 'log-out', tone: 'info' },
  reward: { icon: 'gift', tone: 'success' },
  reversal: { icon: 'rotate-ccw', tone: 'neutral' },
};

export function getReversalStatus(transaction: Transaction): StatusLabelProps | null {
  const { amount, reversedAmount } = transaction;
  if (reversedAmount === null) return null;
  return { label: reversedAmount === amount ? 'Reversed' : 'Partly reversed', tone: 'warning' };
}
