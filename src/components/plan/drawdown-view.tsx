import { formatCount, projectDrawdown, type DrawdownInput } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { BarChart } from '@/components/charts/bar-chart';
import type { ChartPoint } from '@/components/charts/chart-data';
import { Columns } from '@/components/common/columns';
import { ResultCard } from '@/components/common/result-card';
import { AmountField, Card, Section, Text } from '@/components/ui';
import type { PlanCalculators } from '@/hooks/use-plan-calculators';
import { describeDrawdown } from './estimates';
import { PercentField } from './number-fields';

function listBalancePoints(input: DrawdownInput): ChartPoint[] {
  const currentYear = new Date().getFullYear();
  return projectDrawdown(input).yearlyBalances.map((total, yearCount) => ({
    title: yearCount === 0 ? 'Today' : `After ${formatCount(yearCount, 'year')}`,
    axisLabel: String(currentYear + yearCount),
    total,
  }));
}

export function DrawdownView({ drawdown }: Pick<PlanCalculators, 'drawdown'>): ReactNode {
  const { input, bindField } = drawdown;
  return (
    <Columns
      start={
        <>
          <ResultCard {...describeDrawdown(input)} />
          <Card>
            <AmountField {...bindField('monthlyWithdrawal')} label="Monthly withdrawal" />
            <AmountField {...bindField('balance')} label="Pension value" />
            <PercentField {...bindField('returnPercent')} label="Expected return" />
            <Text variant="caption" tone="muted">
              This is an estimate for retirement, not a promise. It assumes a steady return and the
              same withdrawal every month, which buys less as prices rise.
            </Text>
          </Card>
        </>
      }
      end={
        input && (
          <Section title="What is left each year">
            <Card>
              <BarChart
                label="Estimated value left by year"
                points={listBalancePoints(input)}
                initialIndex={0}
              />
            </Card>
          </Section>
        )
      }
    />
  );
}
