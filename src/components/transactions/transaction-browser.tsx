import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, MessageView } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { ReceiptView } from './receipt-view';
import { TransactionList } from './transaction-list';
import { openReceipt } from './transaction-row';

/** The list alone on a phone, and beside the selected receipt on a tablet. */
export function TransactionBrowser(): ReactNode {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        <TransactionList
          selectedId={isTablet ? selectedId : undefined}
          onSelect={isTablet ? setSelectedId : openReceipt}
        />
      </View>
      {isTablet && (
        <View style={styles.detailPane}>
          <ScrollView contentContainerStyle={styles.detail}>
            {selectedId ? (
              <ReceiptView key={selectedId} transactionId={selectedId} />
            ) : (
              <Card>
                <MessageView
                  icon="file-text"
                  tone="neutral"
                  title="Receipt"
                  message="Choose a transaction to see and share its receipt."
                />
              </Card>
            )}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 4 },
  detailPane: { flex: 3 },
  detail: { gap: SPACE[4], paddingLeft: SPACE[2], paddingRight: GUTTER, paddingBottom: SPACE[8] },
});
