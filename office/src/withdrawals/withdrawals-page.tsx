import { formatDateTime, formatNaira } from '@rumbu/contract';
import { formatPayoutAccount } from '@rumbu/contract/api/withdrawals';
import {
  staffWithdrawalsApi,
  type StaffWithdrawal,
  type WithdrawalQueue,
} from '@rumbu/contract/staff/withdrawals';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { callApi } from '../api';
import { Page, TwoLine, type Column } from '../kit';
import { RequesterLink } from '../requests/request-parts';
import { RequestQueue } from '../requests/request-queue';
import { useStaffUser } from '../shell/session';
import { SecondAdministratorNotice } from './notices';
import { WithdrawalActions } from './withdrawal-actions';
import { WithdrawalStatus } from './withdrawal-status';

const QUEUES = [
  { value: 'submitted', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
  { value: 'issued', label: 'With the bank' },
  { value: 'paid', label: 'Paid' },
  { value: 'rejected', label: 'Rejected' },
] as const;

const EMPTY_MESSAGES: Record<WithdrawalQueue, string> = {
  submitted:
    'No withdrawal is waiting for a decision. Those still to be paid are under Approved and With the bank.',
  approved: 'Approved withdrawals wait here until they go into a payment file.',
  issued: "Withdrawals in a payment file wait here for the bank's answer.",
  paid: 'No withdrawal has been paid yet.',
  rejected: 'No withdrawal has been rejected.',
};

const COLUMNS: Column<StaffWithdrawal>[] = [
  {
    header: 'Request',
    renderCell: ({ id, reference, createdAt }) => (
      <TwoLine
        title={<Link to={`/withdrawals/${id}`}>{reference}</Link>}
        caption={formatDateTime(createdAt)}
      />
    ),
  },
  { header: 'Member', renderCell: (withdrawal) => <RequesterLink request={withdrawal} /> },
  {
    header: 'Pay to',
    renderCell: ({ payoutAccount }) => (
      <TwoLine title={payoutAccount.accountName} caption={formatPayoutAccount(payoutAccount)} />
    ),
  },
  {
    header: 'Amount',
    align: 'end',
    renderCell: ({ amount }) => <strong>{formatNaira(amount)}</strong>,
  },
  { header: 'Status', renderCell: (withdrawal) => <WithdrawalStatus withdrawal={withdrawal} /> },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (withdrawal) => <WithdrawalActions withdrawal={withdrawal} size="small" />,
  },
];

export function WithdrawalsPage(): ReactNode {
  const isAdministrator = useStaffUser().role === 'administrator';
  return (
    <Page
      title="Withdrawals"
      description={
        isAdministrator
          ? "Approve a request and issue it in a payment file. A second administrator records the bank's answer."
          : 'Requests from your linked staff. An administrator can overrule your decision.'
      }
    >
      {isAdministrator && <SecondAdministratorNotice />}
      <RequestQueue
        label="Withdrawals"
        queues={QUEUES}
        emptyMessages={EMPTY_MESSAGES}
        searchPlaceholder="Name, number or reference"
        columns={COLUMNS}
        fetchPage={(query) => callApi(staffWithdrawalsApi.listWithdrawals, { query })}
      />
    </Page>
  );
}
