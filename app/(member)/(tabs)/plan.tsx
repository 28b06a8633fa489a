import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { PLAN_HEADER, PlanContent } from '@/components/plan/plan-content';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { accountsQuery } from '@/services/accounts';

export default function PlanScreen(): ReactNode {
  const query = useScreenQuery(accountsQuery);
  if (query.data) return <PlanContent accounts={query.data.accounts} />;
  return (
    <Screen {...PLAN_HEADER}>
      <QueryFallback query={query} />
    </Screen>
  );
}
