import { formatDateTime } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { jobsApi, type FailedJob } from '@rumbu/contract/staff/jobs';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CheckCircle, RefreshCw } from 'react-feather';
import { callApi } from '../api';
import { formatIdentifier } from '../audit/labels';
import { ConfirmDialog, Page, PagedTable, StatusLabel, TwoLine, type Column } from '../kit';

const COLUMNS: Column<FailedJob>[] = [
  {
    header: 'Job',
    renderCell: (job) => (
      <TwoLine title={<strong>{formatIdentifier(job.name)}</strong>} caption={job.error} />
    ),
  },
  { header: 'Queued', renderCell: (job) => formatDateTime(job.createdAt) },
  { header: 'Attempts', align: 'end', renderCell: (job) => job.attemptCount },
  {
    header: 'Next attempt',
    renderCell: ({ nextAttemptAt }) =>
      nextAttemptAt ? formatDateTime(nextAttemptAt) : <StatusLabel label="Stopped" tone="danger" />,
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (job) => (
      <ConfirmDialog
        trigger={{ label: 'Discard', size: 'small', variant: 'text', tone: 'danger' }}
        tone="danger"
        title="Discard this job?"
        description="It will never run. Use this for mail to an address that does not exist."
        submitLabel="Discard job"
        onSubmit={() => callApi(jobsApi.discardFailedJob, { params: { jobId: job.id } })}
      />
    ),
  },
];

const failedJobsQuery = createPagedQuery([jobsApi.listFailedJobs.path], (cursor) =>
  callApi(jobsApi.listFailedJobs, { query: { cursor } }),
);

export function FailedJobsPage(): ReactNode {
  const failedCount = useInfiniteQuery(failedJobsQuery).data?.pages[0]?.failedCount ?? 0;
  return (
    <Page
      title="Failed jobs"
      description="Mail, virus scans and timed work whose last attempt failed. Each is retried with growing pauses."
      actions={
        failedCount > 0 && (
          <ConfirmDialog
            trigger={{ label: 'Retry all', icon: RefreshCw }}
            title="Retry every failed job now?"
            description="Do this once the mail server or the scanner is back."
            submitLabel="Retry now"
            successMessage="The jobs are queued again."
            onSubmit={() => callApi(jobsApi.retryFailedJobs)}
          />
        )
      }
    >
      <PagedTable
        label="Failed jobs"
        columns={COLUMNS}
        query={failedJobsQuery}
        empty={{ icon: CheckCircle, tone: 'success', title: 'No job has failed' }}
      />
    </Page>
  );
}
