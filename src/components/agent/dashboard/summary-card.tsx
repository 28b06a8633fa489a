import { formatDateTime, formatNaira } from '@rumbu/contract';
import type { AgentDashboard } from '@rumbu/contract/api/agent-dashboard';
import type { ReactNode } from 'react';
import { HideAmountsButton } from '@/components/common/hide-amounts-button';
import { ResultCard } from '@/components/common/result-card';
import { Text } from '@/components/ui';
import { useQueueCounts } from '@/hooks/use-agent-data';
import { useAmountMask } from '@/hooks/use-amount-mask';

interface SummaryCardProps {
  dashboard: AgentDashboard;
  /** Set when `dashboard` is an old copy. */
  savedAt?: string;
}

export function SummaryCard({ dashboard, savedAt }: SummaryCardProps): ReactNode {
  const maskAmounts = useAmountMask();
  const { unsent: unsentCount } = useQueueCounts();
  return (
    <>
      <ResultCard
        headline={{
          label: 'Commissions this month',
          value: maskAmounts(formatNaira(dashboard.commissions.earned)),
        }}
        details={[
          { label: 'Members', value: String(dashboard.memberCount) },
          { label: 'Pending in queue', value: String(unsentCount) },
        ]}
        action={<HideAmountsButton />}
      />
      {savedAt !== undefined && (
        <Text variant="caption" tone="muted" align="center">
          Last updated {formatDateTime(savedAt)}
        </Text>
      )}
    </>
  );
}
