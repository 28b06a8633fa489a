import { agentDashboardApi, type AgentDashboard } from '@rumbu/contract/api/agent-dashboard';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import type { CachedResponse } from '@/offline/agent/cached-response';
import { callApi } from './api';

export function createDashboardQuery(
  cache: CachedResponse<AgentDashboard>,
): EndpointQuery<AgentDashboard> {
  return {
    queryKey: [agentDashboardApi.getDashboard.path],
    async queryFn() {
      const dashboard = await callApi(agentDashboardApi.getDashboard);
      // The activity is not stored, because it names members who are not marked for offline use.
      const figures = { ...dashboard, recentActivity: [] };
      // Full storage must not hide a reply that has arrived.
      await cache.saveResponse(figures).catch(() => undefined);
      return dashboard;
    },
  };
}
