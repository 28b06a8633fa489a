import { formatDateTime } from '@rumbu/contract';
import {
  AGENT_CONTRIBUTION_STATUS_LABELS,
  PAYMENT_CHANNEL_LABELS,
} from '@rumbu/contract/api/agent-contributions';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import {
  staffAgentPaymentsApi,
  type AgentPayment,
  type AgentPaymentQuery,
} from '@rumbu/contract/staff/agent-payments';
import { useState, type ReactNode } from 'react';
import { CheckCircle, Search } from 'react-feather';
import { callApi } from '../api';
import {
  MemberLink,
  Page,
  PagedTable,
  SearchField,
  StatusLabel,
  Tabs,
  Toolbar,
  TwoLine,
  useTabs,
  type Column,
  type EmptyStateProps,
} from '../kit';
import { AgentLink } from './agent-link';
import { formatPaymentTotal, PaymentActions } from './payment-actions';

const TAB_OPTIONS = [
  { value: 'credited', label: 'To match' },
  { value: 'all', label: 'All' },
] as const;

const EMPTY_STATES: Record<AgentPaymentQuery['status'], EmptyStateProps> = {
  credited: { icon: CheckCircle, tone: 'success', title: 'Every payment is matched' },
  held: { icon: CheckCircle, tone: 'success', title: 'No payment is waiting for a decision' },
  all: { title: 'No agent has recorded a payment yet' },
};

const DETAIL_COLUMNS: Column<AgentPayment>[] = [
  {
    header: 'Reference and agent',
    renderCell: ({ reference, agentId, agentName }) => (
      <TwoLine
        title={<strong>{reference}</strong>}
        caption={<AgentLink id={agentId} fullName={agentName} />}
      />
    ),
  },
  {
    header: 'Member',
    renderCell: ({ memberId, memberName, memberNumber }) => (
      <MemberLink member={{ id: memberId, fullName: memberName, memberNumber }} />
    ),
  },
  {
    header: 'Recorded',
    renderCell({ recordedAt, receivedAt }) {
      const recordedTime = formatDateTime(recordedAt);
      const receivedTime = formatDateTime(receivedAt);
      return (
        <TwoLine
          title={recordedTime}
          caption={receivedTime !== recordedTime && `Received ${receivedTime}`}
        />
      );
    },
  },
  {
    header: 'Total with fee',
    align: 'end',
    renderCell: (payment) => (
      <TwoLine
        title={<strong>{formatPaymentTotal(payment)}</strong>}
        caption={PAYMENT_CHANNEL_LABELS[payment.channel]}
      />
    ),
  },
];

const STATUS_COLUMN: Column<AgentPayment> = {
  header: 'Status',
  renderCell: ({ status, bankReference, declineReason }) => (
    <TwoLine
      title={<StatusLabel {...AGENT_CONTRIBUTION_STATUS_LABELS[status]} />}
      caption={bankReference ?? declineReason}
    />
  ),
};

const ACTIONS_COLUMN: Column<AgentPayment> = {
  header: 'Actions',
  isHeaderHidden: true,
  align: 'end',
  renderCell: (payment) => <PaymentActions payment={payment} />,
};

function PaymentTable(filter: Pick<AgentPaymentQuery, 'status' | 'search'>): ReactNode {
  const { status, search } = filter;
  const query = createPagedQuery([staffAgentPaymentsApi.listPayments.path, filter], (cursor) =>
    callApi(staffAgentPaymentsApi.listPayments, { query: { ...filter, cursor } }),
  );
  return (
    <PagedTable
      label="Payments"
      query={query}
      columns={[...DETAIL_COLUMNS, ...(status === 'all' ? [STATUS_COLUMN] : []), ACTIONS_COLUMN]}
      empty={
        search ? { icon: Search, title: 'No payment matches that search' } : EMPTY_STATES[status]
      }
    />
  );
}

export function AgentPaymentsPage(): ReactNode {
  const tabs = useTabs('status', TAB_OPTIONS);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  return (
    <Page
      title="Agent payments"
      description="Match each one to a credit on the collection account. Reverse one whose money never came."
    >
      <Toolbar>
        <Tabs label="Status" {...tabs} />
        <SearchField
          label="Search payments"
          placeholder="Reference, member or agent"
          value={searchText}
          onChange={setSearchText}
        />
      </Toolbar>
      <PaymentTable status={tabs.value} search={search} />
    </Page>
  );
}

export function HeldPaymentsPage(): ReactNode {
  return (
    <Page
      title="Held payments"
      description="Each arrived after its member had moved to another agent. None is credited until you decide."
    >
      <PaymentTable status="held" />
    </Page>
  );
}
