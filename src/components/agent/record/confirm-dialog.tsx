import { formatNaira, quoteContribution } from '@rumbu/contract';
import type { Transaction } from '@rumbu/contract/api/transactions';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { toQuoteDetails } from '@/components/payments/fee-summary';
import { Banner, DetailList, QuestionDialog } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useQueueItems } from '@/hooks/use-agent-data';
import type { NewContribution } from '@/offline/agent/queue';
import { listContributionsOf, type ContributionItem } from '@/offline/agent/queue-items';

interface ConfirmDialogProps {
  contribution: NewContribution;
  recentTransactions: readonly Transaction[];
  onClose: () => void;
}

/** Amounts recorded today, on this phone or on another. */
function listTodaysAmounts(
  items: readonly ContributionItem[],
  transactions: readonly Transaction[],
): string[] {
  const recordedElsewhere = transactions.filter(
    ({ kind, sourceReference }) =>
      kind === 'agentRecorded' && !items.some((item) => item.id === sourceReference),
  );
  return [...items, ...recordedElsewhere]
    .filter(({ createdAt }) => isToday(createdAt))
    .map(({ amount }) => amount);
}

export function ConfirmContributionDialog(props: ConfirmDialogProps): ReactNode {
  const { contribution, recentTransactions, onClose } = props;
  const { memberId, memberName, amount } = contribution;
  const { contributionDrafts } = useAgentWorkspace();
  const earlierItems = listContributionsOf(useQueueItems(), memberId);
  const todaysAmounts = listTodaysAmounts(earlierItems, recentTransactions);
  const isRepeat = todaysAmounts.length > 0;
  return (
    <QuestionDialog
      icon="arrow-down-left"
      title={`Record ${formatNaira(amount)} for ${memberName}?`}
      message="Confirm once they have paid the total, quoting the reference."
      confirmLabel={isRepeat ? 'Record another' : 'Record'}
      onConfirm={() => contributionDrafts.recordContribution(contribution)}
      onClose={onClose}
    >
      {isRepeat && (
        <Banner
          tone="warning"
          message={`Already recorded for this member today: ${todaysAmounts.map(formatNaira).join(', ')}.`}
        />
      )}
      <DetailList
        details={[
          { label: 'Member number', value: contribution.memberNumber },
          { label: 'Reference', value: contribution.id },
          ...toQuoteDetails(quoteContribution(amount)),
        ]}
      />
    </QuestionDialog>
  );
}
