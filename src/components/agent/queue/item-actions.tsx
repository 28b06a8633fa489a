import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ErrorBanner, Inline, QuestionDialog, showNotice } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { AlreadySentError } from '@/offline/agent/queue';
import type { QueueItem } from '@/offline/agent/queue-items';
import { sendQueueAndRefetch } from '@/services/agent-workspace';
import { openDraft } from '../navigation';
import { getItemName } from './item-status';

/** A sent item has no actions, so this error outlives the component that would show it. */
function reportIfAlreadySent(error: unknown): never {
  if (error instanceof AlreadySentError) {
    showNotice(error.message, 'warning');
    void invalidateServerData();
  }
  throw error;
}

function describeDeletion(item: QueueItem): string {
  const consequence =
    item.kind === 'contribution'
      ? `${item.memberName} will not be credited. Delete it only if it was a mistake.`
      : 'Its details and photos are removed from this phone.';
  if (!item.isKeyUsed) return consequence;
  return `${consequence} This needs the internet, to check that it never reached Rumbu.`;
}

/** What can be done with an item that has not been sent. */
export function ItemActions({ item }: { item: QueueItem }): ReactNode {
  const { queue } = useAgentWorkspace();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const name = getItemName(item);
  const editLabel = item.state === 'draft' ? 'Continue draft' : 'Edit';
  const retry = useMutation({
    mutationFn: () => queue.retryItem(item.id),
    onSuccess: () => void sendQueueAndRefetch(queue),
  });
  const edit = useMutation({
    mutationFn: () => queue.reopenDraft(item.id).catch(reportIfAlreadySent),
    onSuccess: () => openDraft(item.id),
  });
  return (
    <>
      <ErrorBanner error={retry.error ?? edit.error} />
      <Inline>
        {item.kind === 'registration' && (
          <Button
            label={editLabel}
            accessibleName={`${editLabel}: ${name}`}
            variant="outline"
            isBusy={edit.isPending}
            onPress={edit.mutate}
            style={styles.button}
          />
        )}
        {item.state === 'failed' && (
          <Button
            label="Retry"
            accessibleName={`Retry: ${name}`}
            variant="outline"
            onPress={retry.mutate}
            style={styles.button}
          />
        )}
        <Button
          label="Delete"
          accessibleName={`Delete: ${name}`}
          variant="grey"
          tone="danger"
          onPress={() => setIsDeleteDialogOpen(true)}
          style={styles.button}
        />
      </Inline>
      {isDeleteDialogOpen && (
        <QuestionDialog
          icon="trash-2"
          tone="danger"
          title={`Delete this ${item.kind}?`}
          message={describeDeletion(item)}
          confirmLabel="Delete"
          onConfirm={() => queue.deleteItem(item.id).catch(reportIfAlreadySent)}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
