import { staffClosuresApi } from '@rumbu/contract/staff/closures';
import { UserX } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { ClosuresPage } from './closures-page';

const roles = ['administrator'] as const;
const path = '/closures';

async function fetchWaitingCount(): Promise<number> {
  const { openCount } = await callApi(staffClosuresApi.listClosures, { query: { limit: 1 } });
  return openCount;
}

export const section: Section = {
  routes: [{ path, roles, Component: ClosuresPage }],
  navigation: [
    { label: 'Closures', path, icon: UserX, group: 'Queues', order: 90, roles, fetchWaitingCount },
  ],
};
