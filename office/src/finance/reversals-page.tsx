import { formatDateTime, formatNaira } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { financeApi, type Adjustment } from '@rumbu/contract/staff/finance';
import type { ReactNode } from 'react';
import { CheckCircle, RotateCcw } from 'react-feather';
import { callApi } from '../api';
import {
  Card,
  Columns,
  Inline,
  MemberLink,
  Page,
  PagedTable,
  ReasonDialog,
  TwoLine,
  type Column,
} from '../kit';
import { TransactionLookup } from './transaction-lookup';

const ADJUSTMENT_COLUMNS: Column<Adjustment>[] = [
  {
    header: 'Member',
    renderCell: (row) => <MemberLink member={{ id: row.memberId, fullName: row.memberName }} />,
  },
  {
    header: 'Payment',
    renderCell: (row) => <TwoLine title={row.originalReference} caption={row.reason} />,
  },
  { header: 'When', renderCell: (row) => formatDateTime(row.createdAt) },
  {
    header: 'Amount',
    align: 'end',
    renderCell: (row) => <strong>{formatNaira(row.amount)}</strong>,
  },
];

function ShortfallActions({ id, amount }: Adjustment): ReactNode {
  const resolveShortfall = (
    resolution: 'recovered' | 'writtenOff',
    reason: string,
  ): Promise<unknown> =>
    callApi(financeApi.resolveShortfall, {
      params: { shortfallId: id },
      body: { resolution, reason },
    });
  return (
    <Inline justify="end">
      <ReasonDialog
        trigger={{ label: 'Write off', size: 'small', variant: 'text', tone: 'danger' }}
        title={`Write off ${formatNaira(amount)}?`}
        description="The house bears the loss, and the member can withdraw again."
        help="Kept in the audit log."
        submitLabel="Write it off"
        successMessage="Shortfall written off."
        onSubmit={({ reason }) => resolveShortfall('writtenOff', reason)}
      />
      <ReasonDialog
        trigger={{ label: 'Recover', size: 'small' }}
        tone="primary"
        title={`Recover ${formatNaira(amount)}?`}
        description="This reverses the payment. The pension must hold the money again, after a new payment or a rejected withdrawal."
        submitLabel="Recover the money"
        successMessage="Shortfall recovered."
        onSubmit={({ reason }) => resolveShortfall('recovered', reason)}
      />
    </Inline>
  );
}

const SHORTFALL_COLUMNS: Column<Adjustment>[] = [
  ...ADJUSTMENT_COLUMNS,
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (row) => <ShortfallActions {...row} />,
  },
];

const shortfallsQuery = createPagedQuery([financeApi.listShortfalls.path], (cursor) =>
  callApi(financeApi.listShortfalls, { query: { cursor } }),
);
const reversalsQuery = createPagedQuery([financeApi.listReversals.path], (cursor) =>
  callApi(financeApi.listReversals, { query: { cursor } }),
);

export function ReversalsPage(): ReactNode {
  return (
    <Page
      title="Reversals"
      description="The ledger is never edited. A reversal undoes a mistake or a refund."
    >
      <Columns>
        <TransactionLookup />
      </Columns>
      <Card
        title="Shortfalls"
        description="Refunds and lost disputes whose money had already left the pension. Each one stops the member's withdrawals."
      >
        <PagedTable
          label="Shortfalls"
          columns={SHORTFALL_COLUMNS}
          query={shortfallsQuery}
          empty={{ icon: CheckCircle, tone: 'success', title: 'No open shortfalls' }}
        />
      </Card>
      <Card title="Posted reversals">
        <PagedTable
          label="Posted reversals"
          columns={ADJUSTMENT_COLUMNS}
          query={reversalsQuery}
          empty={{ icon: RotateCcw, title: 'Nothing has been reversed' }}
        />
      </Card>
    </Page>
  );
}
