import { formatCount, formatDateTime, formatNaira } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import {
  staffWithdrawalsApi,
  type PaymentFile,
  type PayoutSummary,
} from '@rumbu/contract/staff/withdrawals';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FilePlus, FileText } from 'react-feather';
import { Link } from 'react-router';
import { callApi } from '../api';
import {
  Card,
  ConfirmDialog,
  DownloadButton,
  Figures,
  Page,
  PagedTable,
  QueryView,
  StatusLabel,
  TwoLine,
  type Column,
} from '../kit';
import { payoutSummaryQuery, SecondAdministratorNotice } from './notices';

const paymentFilesQuery = createPagedQuery([staffWithdrawalsApi.listPaymentFiles.path], (cursor) =>
  callApi(staffWithdrawalsApi.listPaymentFiles, { query: { cursor } }),
);

const COLUMNS: Column<PaymentFile>[] = [
  {
    header: 'File',
    renderCell: (file) => (
      <TwoLine
        title={<strong>{file.reference}</strong>}
        caption={formatCount(file.withdrawalCount, 'withdrawal')}
      />
    ),
  },
  {
    header: 'Issued',
    renderCell: (file) => (
      <TwoLine title={formatDateTime(file.createdAt)} caption={file.issuedByName} />
    ),
  },
  { header: 'Total', align: 'end', renderCell: (file) => formatNaira(file.totalAmount) },
  {
    header: "Bank's answers",
    renderCell: ({ unansweredCount }) =>
      unansweredCount === 0 ? (
        <StatusLabel label="All recorded" tone="success" />
      ) : (
        <Link to="/withdrawals?queue=issued">{unansweredCount} to record</Link>
      ),
  },
  {
    header: 'Download',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (file) => (
      <DownloadButton
        label="Download"
        size="small"
        fileName={`${file.reference}.csv`}
        fetchFile={() =>
          callApi(staffWithdrawalsApi.downloadPaymentFile, { params: { paymentFileId: file.id } })
        }
      />
    ),
  },
];

function IssueFileDialog({ summary }: { summary: PayoutSummary }): ReactNode {
  const { payableCount, payableAmount } = summary;
  return (
    <ConfirmDialog
      trigger={{
        label: 'Issue payment file',
        variant: 'gradient',
        icon: FilePlus,
        disabled: payableCount === 0,
      }}
      title={`Issue ${formatCount(payableCount, 'withdrawal')}, ${formatNaira(payableAmount)} in all?`}
      description="Once a withdrawal is in a file it cannot be rejected. Only the bank's answer ends it."
      submitLabel="Issue file"
      successMessage="File issued. Download it and give it to the custodian bank."
      onSubmit={() => callApi(staffWithdrawalsApi.issuePaymentFile)}
    />
  );
}

export function PaymentFilesPage(): ReactNode {
  const summary = useQuery(payoutSummaryQuery);
  return (
    <Page
      title="Payment files"
      description="Instructions for the custodian bank. Each approved withdrawal goes into one file only."
      actions={summary.data && <IssueFileDialog summary={summary.data} />}
    >
      <SecondAdministratorNotice />
      <QueryView query={summary}>
        {({ payableCount, payableAmount }) => (
          <Figures
            items={[
              {
                label: 'Ready to issue',
                value: payableCount,
                caption: 'Approved withdrawals that are not held',
              },
              { label: 'Amount to pay', value: formatNaira(payableAmount) },
            ]}
          />
        )}
      </QueryView>
      <Card
        title="Issued files"
        description="Give each file to the bank once, as downloaded. Saving it from a spreadsheet drops the leading zeros of account numbers."
      >
        <PagedTable
          label="Payment files"
          columns={COLUMNS}
          query={paymentFilesQuery}
          empty={{
            icon: FileText,
            title: 'No payment files yet',
            message: 'Approve a withdrawal, then issue the first file.',
          }}
        />
      </Card>
    </Page>
  );
}
