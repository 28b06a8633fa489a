import type { ReactNode } from 'react';
import { AgentWarnings } from '@/components/agent/dashboard/agent-warnings';
import { RecentActivity } from '@/components/agent/dashboard/recent-activity';
import { SummaryCard } from '@/components/agent/dashboard/summary-card';
import { WORK_LINKS } from '@/components/agent/navigation';
import { Columns } from '@/components/common/columns';
import { QueryView } from '@/components/common/query-view';
import { GreetingScreen } from '@/components/home/greeting-screen';
import { Shortcuts } from '@/components/home/shortcuts';
import { useDashboard } from '@/hooks/use-agent-data';

const SHORTCUTS = WORK_LINKS.map((link) => ({ ...link, label: link.title }));

export default function DashboardScreen(): ReactNode {
  const query = useDashboard();
  return (
    <GreetingScreen onRefresh={query.refetch}>
      <AgentWarnings rejectedKycCount={query.data?.rejectedKycCount} />
      <Columns
        start={
          <>
            <QueryView query={query}>
              {(dashboard) => <SummaryCard dashboard={dashboard} savedAt={query.savedAt} />}
            </QueryView>
            <Shortcuts shortcuts={SHORTCUTS} />
          </>
        }
        end={
          (query.recentActivity ?? query.savedAt) && (
            <RecentActivity activities={query.recentActivity} />
          )
        }
      />
    </GreetingScreen>
  );
}
