import type { Account } from '@rumbu/contract/api/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { Card, Figure, SegmentedControl } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useIsKeyboardOpen } from '@/hooks/use-is-keyboard-open';
import { usePlanCalculators } from '@/hooks/use-plan-calculators';
import { ContributionsView } from './contributions-view';
import { DrawdownView } from './drawdown-view';
import { describeDrawdown, describeProjection } from './estimates';
import { ProjectionView } from './projection-view';

export const PLAN_HEADER = {
  overline: 'Progress and estimates',
  title: 'Plan',
  navigation: 'none',
  size: 'wide',
} as const;

const VIEW_OPTIONS = [
  { value: 'chart', label: 'Chart' },
  { value: 'projection', label: 'Projection' },
  { value: 'income', label: 'Income' },
] as const;

export function PlanContent({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEW_OPTIONS.find(({ value }) => value === params.view)?.value ?? 'chart';
  const ownAccount = accounts.find(({ childId }) => childId === null);
  const { projection, goal, drawdown } = usePlanCalculators(ownAccount?.totalValue ?? '0');

  // The keyboard scrolls the headline card away, so its figure is repeated above the keyboard.
  const footer = useIsKeyboardOpen() && view !== 'chart' && (
    <Card tone="primary">
      <Figure
        {...(view === 'income'
          ? describeDrawdown(drawdown.input).headline
          : describeProjection(projection.input).headline)}
      />
    </Card>
  );
  return (
    <Screen {...PLAN_HEADER} footer={footer} onRefresh={invalidateServerData}>
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(nextView) => router.setParams({ view: nextView })}
      />
      {view === 'chart' && <ContributionsView accounts={accounts} />}
      {view === 'projection' && <ProjectionView projection={projection} goal={goal} />}
      {view === 'income' && <DrawdownView drawdown={drawdown} />}
    </Screen>
  );
}
