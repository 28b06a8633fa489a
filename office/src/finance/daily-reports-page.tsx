import { formatDate, formatDateTime } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { financeApi, reportDateSchema, type ReportSummary } from '@rumbu/contract/staff/finance';
import type { ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { callApi } from '../api';
import { DateField, FormDialog, Page, PagedTable, StatusLabel, type Column } from '../kit';
import { useBusinessDate } from '../shell/session';

const REPORT_TIMEOUT_MS = 300_000;

const COLUMNS: Column<ReportSummary>[] = [
  {
    header: 'Day',
    renderCell: ({ reportDate }) => (
      <Link to={`/daily-reports/${reportDate}`}>{formatDate(reportDate)}</Link>
    ),
  },
  {
    header: 'Result',
    renderCell: ({ isBalanced }) =>
      isBalanced ? (
        <StatusLabel label="Agrees" tone="success" />
      ) : (
        <StatusLabel label="Does not agree" tone="danger" />
      ),
  },
  { header: 'Checked', renderCell: ({ checkedAt }) => formatDateTime(checkedAt) },
];

const reportsQuery = createPagedQuery([financeApi.listDailyReports.path], async (cursor) => {
  const page = await callApi(financeApi.listDailyReports, { query: { cursor } });
  return { ...page, items: page.items.map((report) => ({ ...report, id: report.reportDate })) };
});

function RunReportDialog(): ReactNode {
  const today = useBusinessDate();
  const navigate = useNavigate();
  return (
    <FormDialog
      trigger={{ label: 'Run a report', variant: 'gradient' }}
      title="Run a report now"
      description="It reads the whole ledger, which can take a minute."
      submitLabel="Run"
      schema={reportDateSchema}
      initialValues={{ reportDate: today }}
      onSubmit={async (body) => {
        await callApi(financeApi.runDailyReport, { body, timeoutMs: REPORT_TIMEOUT_MS });
        await navigate(`/daily-reports/${body.reportDate}`);
      }}
    >
      {({ bindField }) => <DateField label="Day" {...bindField('reportDate')} />}
    </FormDialog>
  );
}

export function DailyReportsPage(): ReactNode {
  return (
    <Page
      title="Daily reports"
      description="Each night Rumbu checks that the ledger, the units and members' totals agree."
      actions={<RunReportDialog />}
    >
      <PagedTable
        label="Daily reports"
        columns={COLUMNS}
        query={reportsQuery}
        empty={{ title: 'No reports yet', message: 'Run one now, or wait for tonight.' }}
      />
    </Page>
  );
}
