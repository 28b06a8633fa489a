import { formatCount, formatNaira, sumAmounts } from '@rumbu/contract';
import type { ChartPeriod, ContributionChart } from '@rumbu/contract/api/reports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '@/components/charts/bar-chart';
import type { ChartPoint, ChartSeries } from '@/components/charts/chart-data';
import { Columns } from '@/components/common/columns';
import { HideAmountsButton } from '@/components/common/hide-amounts-button';
import { ResultCard } from '@/components/common/result-card';
import { Banner, Button, Card, Inline, MessageView } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { usePreference } from '@/hooks/use-preference';
import { hasContributions, toContributionPoint } from './contribution-points';

const CONTRIBUTION_SERIES: readonly ChartSeries[] = [
  { label: 'Self', tone: 'primary' },
  { label: 'Voluntary', tone: 'success' },
];

interface ContributionReportProps {
  accountId: string;
  chart: ContributionChart;
  /** True while another period or page is loading. */
  isOutdated: boolean;
  onPageChange: (pageIndex: number) => void;
}

function summarizePoints(points: readonly ChartPoint[], period: ChartPeriod): string {
  const activePoints = points.filter(hasContributions);
  const [bestPoint] = [...activePoints].sort((a, b) => Number(b.total) - Number(a.total));
  if (!bestPoint) return `Nothing was paid in during these ${period}s.`;
  return `Money went in during ${activePoints.length} of these ${formatCount(points.length, period)}. The best was ${bestPoint.title}, with ${formatNaira(bestPoint.total)}.`;
}

export function ContributionReport(props: ContributionReportProps): ReactNode {
  const { accountId, isOutdated, onPageChange } = props;
  const { period, totals, pageIndex, hasEarlierPage } = props.chart;
  const [areAmountsHidden] = usePreference('areAmountsHidden');
  const isTablet = useIsTablet();
  const maskAmounts = useAmountMask();
  const formatSum = (amounts: string[]): string => maskAmounts(formatNaira(sumAmounts(amounts)));
  const points = totals.map((total) => toContributionPoint(total, period));
  const hasOtherPages = hasEarlierPage || pageIndex > 0;
  if (!hasOtherPages && !points.some(hasContributions)) {
    return (
      <MessageView
        icon="bar-chart-2"
        title="No contributions yet – add funds"
        message="Your chart starts with your first contribution."
        action={{
          label: 'Add funds',
          onPress: () => router.push(`/add-fund?accountId=${accountId}`),
        }}
      />
    );
  }
  const lastActiveIndex = points.findLastIndex(hasContributions);
  const conclusion = (
    <Banner tone="primary" icon="award" message={maskAmounts(summarizePoints(points, period))} />
  );
  return (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <Columns
        start={
          <>
            <ResultCard
              headline={{
                label: `${points[0]?.title} to ${points.at(-1)?.title}`,
                value: formatSum(points.map(({ total }) => total)),
              }}
              details={[
                { label: 'Self contributions', value: formatSum(totals.map(({ self }) => self)) },
                { label: 'Voluntary', value: formatSum(totals.map(({ voluntary }) => voluntary)) },
              ]}
              action={<HideAmountsButton />}
            />
            {isTablet && conclusion}
          </>
        }
        end={
          <>
            <Card>
              <BarChart
                label={`Contributions by ${period}`}
                points={points}
                series={CONTRIBUTION_SERIES}
                areAmountsHidden={areAmountsHidden}
                initialIndex={lastActiveIndex >= 0 ? lastActiveIndex : undefined}
              />
            </Card>
            {hasOtherPages && (
              <Inline justify="space-between">
                <Button
                  variant="grey"
                  label={`Earlier ${period}s`}
                  isDisabled={!hasEarlierPage}
                  onPress={() => onPageChange(pageIndex + 1)}
                />
                <Button
                  variant="grey"
                  label={`Later ${period}s`}
                  isDisabled={pageIndex === 0}
                  onPress={() => onPageChange(pageIndex - 1)}
                />
              </Inline>
            )}
            {!isTablet && conclusion}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.5 } });
