import type { ContributionTotal } from '@rumbu/contract/api/reports';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { BarChart } from '@/components/charts/bar-chart';
import { Card, Section } from '@/components/ui';
import { usePreference } from '@/hooks/use-preference';
import { hasContributions, toContributionPoint } from './contribution-points';

/** Home's chart of monthly `totals`. It renders nothing while all of them are zero. */
export function HomeChartCard({ totals }: { totals: readonly ContributionTotal[] }): ReactNode {
  const [areAmountsHidden] = usePreference('areAmountsHidden');
  // The balance is painted first: the chart and its SVG library follow in a second render.
  const deferredTotals = useDeferredValue(totals, []);
  const points = deferredTotals.map((total) => toContributionPoint(total, 'month'));
  if (!points.some(hasContributions)) return null;
  return (
    <Section
      title="Contributions"
      variant="section"
      action={{ label: 'See chart', onPress: () => router.navigate('/plan?view=chart') }}
    >
      <Card>
        <BarChart
          label="Recent contributions by month"
          size="compact"
          points={points}
          initialIndex={points.findLastIndex(hasContributions)}
          areAmountsHidden={areAmountsHidden}
        />
      </Card>
    </Section>
  );
}
