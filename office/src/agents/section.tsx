import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { Award, Link2, MapPin, PauseCircle } from 'react-feather';
import { createQuery, queryClient } from '../api';
import type { Section } from '../shell/section';
import { AgentPage } from './agent-page';
import { AgentsPage } from './agents-page';
import { CommissionsPage } from './commissions-page';
import { MemberAgentPanel } from './member-agent-panel';
import { AgentPaymentsPage, HeldPaymentsPage } from './payments-pages';

const roles = ['administrator'] as const;
const countsQuery = createQuery(staffAgentPaymentsApi.countWaiting);

export const section: Section = {
  routes: [
    { path: '/agents', roles, Component: AgentsPage },
    { path: '/agents/:agentId', roles, Component: AgentPage },
    { path: '/agent-payments', roles, Component: AgentPaymentsPage },
    { path: '/held-payments', roles, Component: HeldPaymentsPage },
    { path: '/commissions', roles, Component: CommissionsPage },
  ],
  navigation: [
    {
      label: 'Agent payments',
      path: '/agent-payments',
      icon: Link2,
      group: 'Queues',
      order: 60,
      roles,
      fetchWaitingCount: async () => (await queryClient.fetchQuery(countsQuery)).unmatchedCount,
    },
    {
      label: 'Held payments',
      path: '/held-payments',
      icon: PauseCircle,
      group: 'Queues',
      order: 61,
      roles,
      fetchWaitingCount: async () => (await queryClient.fetchQuery(countsQuery)).heldCount,
    },
    { label: 'Agents', path: '/agents', icon: MapPin, group: 'People', order: 10, roles },
    { label: 'Commissions', path: '/commissions', icon: Award, group: 'Money', order: 60, roles },
  ],
  memberPanels: [{ column: 'aside', order: 60, Component: MemberAgentPanel }],
};
