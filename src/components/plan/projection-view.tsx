import { projectEachYear, type ProjectionInput } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { BarChart } from '@/components/charts/bar-chart';
import { GROWTH_SERIES, type ChartPoint } from '@/components/charts/chart-data';
import { Columns } from '@/components/common/columns';
import { ResultCard } from '@/components/common/result-card';
import { AmountField, Card, Section, Text } from '@/components/ui';
import type { PlanCalculators } from '@/hooks/use-plan-calculators';
import { describeProjection } from './estimates';
import { GoalCard } from './goal-card';
import { AgeField, FieldPair, PercentField } from './number-fields';

function listYearPoints(input: ProjectionInput): ChartPoint[] {
  return projectEachYear(input).map(({ age, value, paidIn, growth }) => ({
    title: `At age ${age}`,
    axisLabel: String(age),
    total: value,
    parts: [paidIn, growth],
  }));
}

export function ProjectionView({
  projection,
  goal,
}: Pick<PlanCalculators, 'projection' | 'goal'>): ReactNode {
  const { input, bindField } = projection;
  return (
    <Columns
      start={
        <>
          <ResultCard {...describeProjection(input)} />
          <Card>
            <FieldPair>
              <AgeField {...bindField('currentAge')} label="Current age" />
              <AgeField {...bindField('retirementAge')} label="Retirement age" />
            </FieldPair>
            <AmountField {...bindField('monthly')} label="Monthly contribution" />
            <AmountField {...bindField('balance')} label="Starting balance" />
            <FieldPair>
              <PercentField {...bindField('returnPercent')} label="Expected return" />
              <PercentField {...bindField('inflationPercent')} label="Inflation" />
            </FieldPair>
            <Text variant="caption" tone="muted">
              These are estimates, not a promise. Returns and prices change from year to year, and
              your pension can fall as well as rise.
            </Text>
          </Card>
        </>
      }
      end={
        input && (
          <>
            <Section title="Year by year">
              <Card>
                <BarChart
                  label="Estimated value by age"
                  points={listYearPoints(input)}
                  series={GROWTH_SERIES}
                />
              </Card>
            </Section>
            <Section title="Have a goal in mind?">
              <GoalCard input={input} goal={goal} />
            </Section>
          </>
        )
      }
    />
  );
}
