import { formatCount, formatNaira } from '@rumbu/contract';
import type { Home } from '@rumbu/contract/api/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Row } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';

export function ChildrenSummary({ summary }: { summary: Home['children'] }): ReactNode {
  const maskAmounts = useAmountMask();
  if (summary.count === 0) return null;
  return (
    <Card variant="rows">
      <Row
        icon="smile"
        tone="success"
        title={`Saved for ${formatCount(summary.count, 'child', 'children')}`}
        subtitle="Kept apart from your own pension"
        value={maskAmounts(formatNaira(summary.totalValue))}
        onPress={() => router.push('/children')}
      />
    </Card>
  );
}
