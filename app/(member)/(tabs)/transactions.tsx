import type { ReactNode } from 'react';
import { ListDetail } from '@/components/common/list-detail';
import { Screen } from '@/components/common/screen';
import { ReceiptView } from '@/components/transactions/receipt-view';
import { TransactionList } from '@/components/transactions/transaction-list';
import { openReceipt } from '@/components/transactions/transaction-row';

export default function TransactionsScreen(): ReactNode {
  return (
    <Screen
      overline="History"
      title="Transactions"
      navigation="none"
      size="wide"
      isScrollable={false}
    >
      <ListDetail
        renderList={(selection) => <TransactionList {...selection} />}
        renderDetail={(transactionId) => <ReceiptView transactionId={transactionId} />}
        openDetail={openReceipt}
        prompt={{
          icon: 'file-text',
          title: 'Receipt',
          message: "A transaction's receipt appears here when you tap it.",
        }}
      />
    </Screen>
  );
}
