import { formatDate } from '@rumbu/contract';
import {
  getTransferStatus,
  isTransferUndecided,
  type TransferDetail,
  type TransferState,
} from '@rumbu/contract/api/transfers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPastStep } from '@/components/requests/timeline-steps';
import {
  Button,
  Inline,
  QuestionDialog,
  StatusLabel,
  Text,
  Timeline,
  type TimelineStep,
} from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { SPACE } from '@/constants/tokens';
import { useCacheInvalidation } from '@/hooks/use-cache-invalidation';
import { cancelTransfer } from '@/services/transfers';

const PAST_STEP_TITLES: Record<TransferState, string> = {
  requested: 'Request received',
  underReview: 'Review started',
  approved: 'Approved',
  completed: 'Pension moved',
  rejected: 'Rejected',
};

function listSteps({ timeline, state, isCancelled, expectedDate }: TransferDetail): TimelineStep[] {
  const titles = isCancelled
    ? { ...PAST_STEP_TITLES, rejected: 'Cancelled by you' }
    : PAST_STEP_TITLES;
  const pastSteps = timeline.map((change) => toPastStep(change, titles[change.state]));
  const moveStep = {
    title: 'Your pension moves',
    detail: `Expected by ${formatDate(expectedDate)}`,
  };
  if (state === 'approved') return [...pastSteps, { ...moveStep, state: 'current' }];
  if (!isTransferUndecided(state)) return pastSteps;
  return [
    ...pastSteps,
    { title: 'Waiting for approval', state: 'current' },
    { ...moveStep, state: 'upcoming' },
  ];
}

export function TransferCard({ transfer }: { transfer: TransferDetail }): ReactNode {
  const [isCancelDialogOpen, setIsCancelDialogOpen] = useState(false);
  useCacheInvalidation(transfer.timeline.at(-1)?.createdAt);
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Inline justify="space-between">
          <Text variant="section" style={styles.title}>
            To {transfer.toPfaName}
          </Text>
          <StatusLabel {...getTransferStatus(transfer)} />
        </Inline>
        <Text tone="muted">From {transfer.fromPfaName}</Text>
        <Text tone="muted">Your reason: {transfer.reason}</Text>
      </View>
      <Timeline steps={listSteps(transfer)} />
      {isTransferUndecided(transfer.state) && (
        <Button
          label="Cancel transfer"
          variant="outline"
          tone="danger"
          onPress={() => setIsCancelDialogOpen(true)}
        />
      )}
      {isCancelDialogOpen && (
        <QuestionDialog
          icon="shuffle"
          tone="danger"
          title="Cancel this transfer?"
          message={`Your pension will stay with ${transfer.fromPfaName}. You can ask again at any time.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep the transfer"
          onConfirm={() => cancelTransfer(transfer.id).finally(invalidateServerData)}
          onClose={() => setIsCancelDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE[4], gap: SPACE[4] },
  heading: { gap: SPACE[1] },
  title: { flexShrink: 1 },
});
