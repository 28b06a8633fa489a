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
      // Full storage must not hide a reply that has arrived.
      await cache.saveResponse(dashboard).catch(() => undefined);
      return dashboard;
    },
  };
}
