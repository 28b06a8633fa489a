import { formatDateTime } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffBankAccountsApi, type PendingBankAccount } from '@rumbu/contract/staff/bank-accounts';
import type { ReactNode } from 'react';
import { CheckCircle } from 'react-feather';
import { callApi } from '../api';
import {
  ButtonLink,
  MemberLink,
  Page,
  PagedTable,
  StatusLabel,
  TwoLine,
  type Column,
} from '../kit';

const { listPendingBankAccounts } = staffBankAccountsApi;
const pendingAccountsQuery = createPagedQuery([listPendingBankAccounts.path], (cursor) =>
  callApi(listPendingBankAccounts, { query: { cursor } }),
);

const COLUMNS: Column<PendingBankAccount>[] = [
  {
    header: 'Member',
    renderCell: (account) => <MemberLink member={{ ...account, id: account.memberId }} />,
  },
  {
    header: 'Account',
    renderCell: ({ accountName, bankName }) => <TwoLine title={accountName} caption={bankName} />,
  },
  {
    header: 'Added',
    renderCell: ({ createdAt, needsMemberConfirmation }) => (
      <TwoLine
        title={formatDateTime(createdAt)}
        caption={needsMemberConfirmation ? 'By an agent' : 'By the member'}
      />
    ),
  },
  {
    header: 'KYC',
    renderCell: ({ kycStatus }) => <StatusLabel {...KYC_STATUS_LABELS[kycStatus]} />,
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: ({ memberId }) => (
      <ButtonLink label="Review" size="small" to={`/bank-accounts/${memberId}`} />
    ),
  },
];

export function BankAccountQueuePage(): ReactNode {
  return (
    <Page
      title="Bank accounts"
      description="Check that each account is in its member's own name. Withdrawals wait for this."
    >
      <PagedTable
        label="Bank accounts to verify"
        query={pendingAccountsQuery}
        columns={COLUMNS}
        empty={{ icon: CheckCircle, tone: 'success', title: 'No accounts to verify' }}
      />
    </Page>
  );
}
