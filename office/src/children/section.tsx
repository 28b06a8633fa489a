import { staffChildrenApi } from '@rumbu/contract/staff/children';
import { Gift } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { HandoverPage } from './handover-page';
import { HandoversPage } from './handovers-page';

const roles = ['administrator'] as const;
const path = '/handovers';

async function fetchWaitingCount(): Promise<number> {
  return (await callApi(staffChildrenApi.listHandovers, { query: { limit: 1 } })).waitingCount;
}

export const section: Section = {
  routes: [
    { path, roles, Component: HandoversPage },
    { path: `${path}/:handoverId`, roles, Component: HandoverPage },
  ],
  navigation: [
    { label: 'Handovers', path, icon: Gift, group: 'Queues', order: 55, roles, fetchWaitingCount },
  ],
};
