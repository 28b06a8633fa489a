import { formatDate, formatSignedNaira } from '@rumbu/contract';
import {
  getSignedAmount,
  getTransactionTitle,
  type Transaction,
} from '@rumbu/contract/api/transactions';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, StatusLabel } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { getReversalStatus, TRANSACTION_ICONS } from './appearance';

interface TransactionRowProps {
  transaction: Transaction;
  /** `time` is for a list that is already grouped by date. */
  timestamp?: 'date' | 'time';
  isSelected?: boolean;
  onPress?: () => void;
}

/** Opens the receipt screen, which only a member can see. */
export function openReceipt(transactionId: string): void {
  router.push({ pathname: '/receipt', params: { transactionId } });
}

export function TransactionRow(props: TransactionRowProps): ReactNode {
  const { transaction, timestamp = 'date', isSelected, onPress } = props;
  const { kind, direction, sourceReference, reference, createdAt } = transaction;
  const maskAmounts = useAmountMask();
  const reversalStatus = getReversalStatus(transaction);
  const timestampText = timestamp === 'date' ? formatDate(createdAt) : format(createdAt, 'HH:mm');
  return (
    <Row
      {...TRANSACTION_ICONS[kind]}
      title={getTransactionTitle(transaction)}
      subtitle={`${sourceReference ?? reference} · ${timestampText}`}
      value={maskAmounts(formatSignedNaira(getSignedAmount(transaction)))}
      valueTone={direction === 'in' && !reversalStatus ? 'success' : 'text'}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      {reversalStatus && <StatusLabel {...reversalStatus} />}
    </Row>
  );
}
