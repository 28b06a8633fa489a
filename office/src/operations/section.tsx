import { jobsApi } from '@rumbu/contract/staff/jobs';
import { AlertOctagon } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { FailedJobsPage } from './failed-jobs-page';

const roles = ['administrator'] as const;
const path = '/failed-jobs';

async function fetchWaitingCount(): Promise<number> {
  return (await callApi(jobsApi.listFailedJobs, { query: { limit: 1 } })).failedCount;
}

export const section: Section = {
  routes: [{ path, roles, Component: FailedJobsPage }],
  navigation: [
    {
      label: 'Failed jobs',
      path,
      icon: AlertOctagon,
      group: 'Setup',
      order: 90,
      roles,
      fetchWaitingCount,
    },
  ],
};
