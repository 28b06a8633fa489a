import { formatDateTime, formatNaira, quoteContribution } from '@rumbu/contract';
import { PAYMENT_CHANNEL_LABELS } from '@rumbu/contract/api/agent-contributions';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { useEffect, type ReactNode } from 'react';
import { toQuoteDetails } from '@/components/payments/fee-summary';
import { ReceiptCard } from '@/components/payments/receipt-card';
import { Card, DetailList, StatusLabel, Text, type Detail } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useCurrentUser } from '@/contexts/session';
import type { ContributionItem } from '@/offline/agent/queue-items';
import { explainContribution, getItemStatus } from '../queue/item-status';
import { ShareTextButton } from '../share-text-button';

export function ContributionReceipt({ item }: { item: ContributionItem }): ReactNode {
  const { queue } = useAgentWorkspace();
  const agent = useCurrentUser();
  const { title, message } = explainContribution(item);
  const { icon, tone } = getItemStatus(item);
  const typeLabel = TRANSACTION_KIND_LABELS[item.type];
  const paymentDetails: Detail[] = [
    { label: 'Reason', value: item.outcome?.declineReason },
    { label: 'Reference', value: item.id },
    { label: 'Date', value: formatDateTime(item.createdAt) },
    { label: 'Paid by', value: PAYMENT_CHANNEL_LABELS[item.channel] },
    ...toQuoteDetails(quoteContribution(item.amount)),
  ];
  const memberDetails: Detail[] = [
    { label: 'Member', value: item.memberName },
    { label: 'Member number', value: item.memberNumber },
  ];

  useEffect(() => {
    // The office may have reversed it since. Without a connection, the stored outcome stands.
    queue.refreshOutcome(item.id).catch(() => undefined);
  }, [queue, item.id]);

  return (
    <>
      <ReceiptCard
        icon={icon}
        tone={tone}
        title={typeLabel}
        amountText={formatNaira(item.amount)}
        details={paymentDetails}
      >
        <StatusLabel label={title} tone={tone} />
        <Text variant="caption" tone="muted" align="center">
          {message}
        </Text>
      </ReceiptCard>
      <Card>
        <DetailList details={memberDetails} />
      </Card>
      <ShareTextButton
        label="Share receipt"
        heading={`Rumbu pension receipt\n${title}. ${message}`}
        details={[
          ...memberDetails,
          { label: 'Agent', value: agent.fullName },
          { label: 'Type', value: typeLabel },
          ...paymentDetails,
        ]}
      />
    </>
  );
}
