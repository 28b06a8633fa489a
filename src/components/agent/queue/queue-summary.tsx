import { formatCount, formatNaira, getErrorMessage, sumAmounts } from '@rumbu/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, ErrorBanner, Inline, Text } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useQueueCounts, useQueueItems } from '@/hooks/use-agent-data';
import { useStoreValue } from '@/hooks/use-store-value';
import { sendQueueAndRefetch } from '@/services/agent-workspace';

function SendCard(): ReactNode {
  const { queue } = useAgentWorkspace();
  const { sendingItemId, error } = useStoreValue(queue.statusStore);
  const queuedItems = useQueueItems().filter((item) => item.state === 'queued');
  if (queuedItems.length === 0) return null;
  const amounts = queuedItems.flatMap((item) => (item.kind === 'contribution' ? item.amount : []));
  return (
    <Card>
      <Inline justify="space-between">
        <View style={styles.figures}>
          <Text variant="section">{formatCount(queuedItems.length, 'item')} to send</Text>
          {amounts.length > 0 && (
            <Text variant="caption" tone="muted">
              {formatNaira(sumAmounts(amounts))} in all
            </Text>
          )}
        </View>
        <Button
          label="Send now"
          isBusy={sendingItemId !== null}
          onPress={() => void sendQueueAndRefetch(queue)}
        />
      </Inline>
      {error !== null && (
        <Banner
          tone="warning"
          title={getErrorMessage(error)}
          message="Everything is safe on this phone. We will keep trying."
        />
      )}
    </Card>
  );
}

export function QueueSummary(): ReactNode {
  const { queue } = useAgentWorkspace();
  const { failed: failedCount } = useQueueCounts();
  const retryAll = useMutation({
    mutationFn: () => queue.retryFailedItems(),
    onSuccess: () => void sendQueueAndRefetch(queue),
  });
  return (
    <>
      {queue.unreadableCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(queue.unreadableCount, 'saved item')} on this phone cannot be opened. Contact support before you reinstall the app.`}
        />
      )}
      <SendCard />
      <ErrorBanner error={retryAll.error} />
      {failedCount > 1 && (
        <Banner
          tone="danger"
          message={`${failedCount} items could not be sent.`}
          action={{ label: 'Retry all', onPress: retryAll.mutate }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexShrink: 1 } });
