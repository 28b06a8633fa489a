import { formatDate, formatDateTime, formatNaira, formatSignedNaira } from '@rumbu/contract';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { financeApi, type ReportContent } from '@rumbu/contract/staff/finance';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { createQuery } from '../api';
import {
  Card,
  Figures,
  Inline,
  MemberLink,
  Page,
  QueryView,
  Table,
  TwoLine,
  type Column,
  type Figure,
} from '../kit';

const ACCOUNT_LABELS: Record<string, string> = {
  members: "Members' pensions",
  clearing: 'Money received',
  fees: 'Fees',
  rewards: 'Referral rewards',
  payouts: 'Withdrawals',
  transfers: 'Transfers',
  differences: 'Differences borne by the house',
};

const FLOW_COLUMNS: Column<ReportContent['flows'][number]>[] = [
  { header: 'Type', renderCell: ({ kind }) => <strong>{TRANSACTION_KIND_LABELS[kind]}</strong> },
  { header: 'Count', align: 'end', renderCell: (flow) => flow.transactionCount },
  {
    header: 'In',
    align: 'end',
    renderCell: (flow) => flow.direction === 'in' && formatNaira(flow.amount),
  },
  {
    header: 'Out',
    align: 'end',
    renderCell: (flow) => flow.direction === 'out' && formatNaira(flow.amount),
  },
  {
    header: 'Fees',
    align: 'end',
    renderCell: (flow) => formatNaira(flow.direction === 'in' ? flow.fees : `-${flow.fees}`),
  },
];

const BALANCE_COLUMNS: Column<ReportContent['ledgerBalances'][number]>[] = [
  { header: 'Account', renderCell: ({ account }) => <strong>{ACCOUNT_LABELS[account]}</strong> },
  { header: 'This day', align: 'end', renderCell: (row) => formatSignedNaira(row.movement) },
  {
    header: 'Closing balance',
    align: 'end',
    renderCell: (row) => formatSignedNaira(row.closingBalance),
  },
];

const HOLDING_COLUMNS: Column<ReportContent['holdings'][number]>[] = [
  {
    header: 'PFA',
    renderCell: (row) => (
      <TwoLine
        title={<strong>{row.pfaName}</strong>}
        caption={`₦${row.price} on ${formatDate(row.priceDate)}`}
      />
    ),
  },
  { header: 'Units in the ledger', align: 'end', renderCell: (row) => row.ledgerUnits },
  { header: "Units in members' totals", align: 'end', renderCell: (row) => row.memberUnits },
  { header: 'Value', align: 'end', renderCell: (row) => formatNaira(row.value) },
];

function toCheckFigure(label: string, hasPassed: boolean): Figure {
  return { label, value: hasPassed ? 'Yes' : 'No', tone: hasPassed ? 'success' : 'danger' };
}

function ReportSections({
  checks,
  mismatchedMembers,
  flows,
  ledgerBalances,
  holdings,
}: ReportContent): ReactNode {
  return (
    <>
      <Figures
        items={[
          toCheckFigure('Entries sum to zero', checks.entriesSumToZero),
          toCheckFigure('Units agree', checks.unitsAgree),
          toCheckFigure("Members' totals agree", checks.totalsAgree),
        ]}
      />
      {mismatchedMembers.length > 0 && (
        <Card title="Members whose totals differ from the ledger">
          <Inline>
            {mismatchedMembers.map(({ memberId, memberName }) => (
              <MemberLink key={memberId} member={{ id: memberId, fullName: memberName }} />
            ))}
          </Inline>
        </Card>
      )}
      <Card title="The day's transactions">
        <Table
          label="Transactions by type"
          columns={FLOW_COLUMNS}
          rows={flows}
          getRowKey={(flow) => `${flow.kind} ${flow.direction}`}
          empty={{ title: 'No transactions on this day' }}
        />
      </Card>
      <Card title="Ledger" description="Each column sums to zero.">
        <Table
          label="Ledger balances"
          columns={BALANCE_COLUMNS}
          rows={ledgerBalances}
          getRowKey={(row) => row.account}
          empty={{ title: 'The ledger was empty' }}
        />
      </Card>
      <Card title="Units" description="As they stood when the report was checked.">
        <Table
          label="Units by PFA"
          columns={HOLDING_COLUMNS}
          rows={holdings}
          getRowKey={(row) => row.pfaName}
          empty={{ title: 'No PFA has a price yet' }}
        />
      </Card>
    </>
  );
}

export function DailyReportPage(): ReactNode {
  const { reportDate = '' } = useParams();
  const report = useQuery(createQuery(financeApi.getDailyReport, { params: { reportDate } }));
  return (
    <Page
      title={report.data ? formatDate(report.data.reportDate) : 'Daily report'}
      description={report.data && `Checked ${formatDateTime(report.data.checkedAt)}`}
      back={{ to: '/daily-reports', label: 'Daily reports' }}
    >
      <QueryView query={report}>{({ content }) => <ReportSections {...content} />}</QueryView>
    </Page>
  );
}
