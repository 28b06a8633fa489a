import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { ReceiptView } from '@/components/transactions/receipt-view';

export default function ReceiptScreen(): ReactNode {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  return (
    <Screen overline="Transaction" title="Receipt">
      <ReceiptView transactionId={transactionId} />
    </Screen>
  );
}
