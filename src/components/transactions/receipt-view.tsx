import { formatSignedNaira } from '@rumbu/contract';
import {
  getSignedAmount,
  getTransactionTitle,
  type Receipt,
} from '@rumbu/contract/api/transactions';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { ReceiptCard } from '@/components/payments/receipt-card';
import { Button, Card, DetailList, ErrorBanner, StatusLabel } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createReceiptQuery } from '@/services/transactions';
import { getReversalStatus, TRANSACTION_ICONS } from './appearance';
import { listPaymentDetails, listPensionDetails } from './receipt-details';
import { renderReceiptHtml } from './receipt-html';

function ReceiptContent({ receipt }: { receipt: Receipt }): ReactNode {
  const { sharing } = useDevice();
  const {
    mutate: shareReceipt,
    error,
    isPending,
  } = useMutation({
    mutationFn: () =>
      sharing.sharePdf(renderReceiptHtml(receipt), `Rumbu-receipt-${receipt.reference}.pdf`),
  });
  const reversalStatus = getReversalStatus(receipt);
  return (
    <>
      <ReceiptCard
        {...TRANSACTION_ICONS[receipt.kind]}
        title={getTransactionTitle(receipt)}
        amountText={formatSignedNaira(getSignedAmount(receipt))}
        details={listPaymentDetails(receipt)}
      >
        {reversalStatus && <StatusLabel {...reversalStatus} />}
      </ReceiptCard>
      <Card>
        <DetailList details={listPensionDetails(receipt)} />
      </Card>
      <ErrorBanner error={error} onRetry={shareReceipt} />
      <Button label="Share receipt" icon="share-2" isBusy={isPending} onPress={shareReceipt} />
    </>
  );
}

export function ReceiptView({ transactionId }: { transactionId: string }): ReactNode {
  const query = useScreenQuery(createReceiptQuery(transactionId));
  return <QueryView query={query}>{(receipt) => <ReceiptContent receipt={receipt} />}</QueryView>;
}
