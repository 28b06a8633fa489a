import { formatDate, formatNaira, formatSignedNaira } from '@rumbu/contract';
import {
  getSignedAmount,
  getTransactionTitle,
  type Transaction,
} from '@rumbu/contract/api/transactions';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffMembersApi, type MemberRecord } from '@rumbu/contract/staff/members';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { ChildCorrectionDialog } from '../children/correction-dialog';
import { ReverseTransactionButton } from '../finance/reverse-transaction-button';
import { Card, Figures, PagedTable, StatusLabel, TwoLine, type Column } from '../kit';

const PAGE_SIZE = 8;

function isReversible({ kind, contributionType, amount, reversedAmount }: Transaction): boolean {
  return (contributionType !== null || kind === 'reward') && reversedAmount !== amount;
}

const COLUMNS: Column<Transaction>[] = [
  {
    header: 'Transaction',
    renderCell: (row) => (
      <TwoLine title={<strong>{getTransactionTitle(row)}</strong>} caption={row.sourceReference} />
    ),
  },
  {
    header: 'Date',
    renderCell: (row) => <TwoLine title={formatDate(row.createdAt)} caption={row.reference} />,
  },
  {
    header: 'Amount',
    align: 'end',
    renderCell: (row) => (
      <TwoLine
        title={<strong>{formatSignedNaira(getSignedAmount(row))}</strong>}
        caption={row.reversedAmount && `${formatNaira(row.reversedAmount)} reversed`}
      />
    ),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (row) =>
      isReversible(row) && <ReverseTransactionButton reference={row.reference} />,
  },
];

interface AccountCardProps {
  memberId: string;
  account: MemberRecord['accounts'][number];
}

function AccountActions({ memberId, account }: AccountCardProps): ReactNode {
  const { childId, childName, childDateOfBirth } = account;
  if (account.isClosed) return <StatusLabel label="Closed" />;
  if (!childId || !childName || !childDateOfBirth) return null;
  return (
    <ChildCorrectionDialog
      memberId={memberId}
      childId={childId}
      fullName={childName}
      dateOfBirth={childDateOfBirth}
    />
  );
}

export function AccountCard({ memberId, account }: AccountCardProps): ReactNode {
  const query = createPagedQuery([staffMembersApi.listTransactions.path, account.id], (cursor) =>
    callApi(staffMembersApi.listTransactions, {
      params: { memberId },
      query: { accountId: account.id, filter: 'all', limit: PAGE_SIZE, cursor },
    }),
  );
  return (
    <Card
      title={account.childName ? `Child's account: ${account.childName}` : 'Pension account'}
      description={`${account.pfaName}, at the price of ${formatDate(account.priceDate)}`}
      actions={<AccountActions memberId={memberId} account={account} />}
    >
      <Figures
        items={[
          { label: 'Total value', value: formatNaira(account.totalValue) },
          { label: 'Balance', value: formatNaira(account.balance) },
          { label: 'Growth', value: formatSignedNaira(account.growth) },
        ]}
      />
      <PagedTable
        label="Transactions"
        query={query}
        columns={COLUMNS}
        empty={{ title: 'No transactions yet' }}
      />
    </Card>
  );
}
