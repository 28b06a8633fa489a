import { formatDateTime, quoteContribution } from '@rumbu/contract';
import { PAYMENT_CHANNEL_LABELS } from '@rumbu/contract/api/agent-contributions';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { useEffect, type ReactNode } from 'react';
import { toQuoteDetails } from '@/components/payments/fee-summary';
import { Card, DetailList, type Detail } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useCurrentUser } from '@/contexts/session';
import type { ContributionItem } from '@/offline/agent/queue-items';
import { explainContribution } from '../queue/item-status';
import { ShareTextButton } from '../share-text-button';

export function ContributionReceipt({ item }: { item: ContributionItem }): ReactNode {
  const { queue } = useAgentWorkspace();
  const agent = useCurrentUser();
  const { title, message } = explainContribution(item);
  const details: Detail[] = [
    { label: 'Reason', value: item.outcome?.declineReason },
    { label: 'Member', value: item.memberName },
    { label: 'Member number', value: item.memberNumber },
    { label: 'Reference', value: item.id },
    { label: 'Type', value: TRANSACTION_KIND_LABELS[item.type] },
    { label: 'Paid by', value: PAYMENT_CHANNEL_LABELS[item.channel] },
    { label: 'Recorded', value: formatDateTime(item.createdAt) },
    { label: 'Agent', value: agent.fullName },
    ...toQuoteDetails(quoteContribution(item.amount)),
  ];

  useEffect(() => {
    // The office may have reversed it since. Without a connection, the stored outcome stands.
    queue.refreshOutcome(item.id).catch(() => undefined);
  }, [queue, item.id]);

  return (
    <>
      <Card>
        <DetailList details={details} />
      </Card>
      <ShareTextButton
        label="Share receipt"
        heading={`Rumbu pension receipt\n${title}. ${message}`}
        details={details}
      />
    </>
  );
}
