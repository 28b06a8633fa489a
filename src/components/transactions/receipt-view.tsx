import { formatSignedNaira } from '@rumbu/contract';
import {
  getSignedAmount,
  getTransactionTitle,
  type Receipt,
} from '@rumbu/contract/api/transactions';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { QueryView } from '@/components/common/query-view';
import {
  Button,
  Card,
  DetailList,
  ErrorBanner,
  IconDisc,
  StatusLabel,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/tokens';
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
      <Card>
        <View style={styles.summary}>
          <IconDisc {...TRANSACTION_ICONS[receipt.kind]} size={56} />
          <Text role="heading" variant="strong" tone="muted" align="center" style={styles.title}>
            {getTransactionTitle(receipt)}
          </Text>
          <Text variant="figure" align="center">
            {formatSignedNaira(getSignedAmount(receipt))}
          </Text>
          {reversalStatus && <StatusLabel {...reversalStatus} />}
        </View>
        <Divider />
        <DetailList details={listPaymentDetails(receipt)} />
      </Card>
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

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACE[1], paddingVertical: SPACE[1] },
  title: { marginTop: SPACE[1] },
});
