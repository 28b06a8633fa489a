import { formatDate } from '@rumbu/contract';
import { CLOSURE_BLOCKER_LABELS, type ClosureState } from '@rumbu/contract/api/closure';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffClosuresApi, type QueuedClosure } from '@rumbu/contract/staff/closures';
import type { ReactNode } from 'react';
import { UserX } from 'react-feather';
import { callApi } from '../api';
import {
  ConfirmDialog,
  Inline,
  MemberLink,
  Page,
  PagedTable,
  ReasonDialog,
  Stack,
  StatusLabel,
  Tabs,
  useTabs,
  type Column,
} from '../kit';

function Readiness({ blockers }: Pick<QueuedClosure, 'blockers'>): ReactNode {
  if (blockers.length === 0) return <StatusLabel label="Ready to close" tone="success" />;
  return (
    <Stack>
      {blockers.map((blocker) => (
        <StatusLabel key={blocker} label={CLOSURE_BLOCKER_LABELS[blocker]} tone="warning" />
      ))}
    </Stack>
  );
}

function ClosureActions({ request }: { request: QueuedClosure }): ReactNode {
  const { fullName } = request.member;
  const params = { requestId: request.id };
  return (
    <Inline justify="end">
      <ReasonDialog
        trigger={{ label: 'Decline', size: 'small', variant: 'text' }}
        title={`Keep ${fullName}'s account open?`}
        help="The member reads this."
        submitLabel="Decline request"
        successMessage="The request is declined."
        onSubmit={(body) => callApi(staffClosuresApi.declineClosure, { params, body })}
      />
      <ConfirmDialog
        trigger={{
          label: 'Close account',
          size: 'small',
          tone: 'danger',
          disabled: request.blockers.length > 0,
        }}
        title={`Close ${fullName}'s account?`}
        description="They can no longer sign in or be paid for. Their children's accounts close and their cards are removed. Every record is kept. This cannot be undone."
        tone="danger"
        submitLabel="Close account"
        successMessage="The account is closed."
        onSubmit={() => callApi(staffClosuresApi.closeAccount, { params })}
      />
    </Inline>
  );
}

const COMMON_COLUMNS: Column<QueuedClosure>[] = [
  { header: 'Member', renderCell: ({ member }) => <MemberLink member={member} /> },
  { header: 'Asked', renderCell: ({ createdAt }) => formatDate(createdAt) },
  { header: "Member's reason", renderCell: ({ reason }) => reason ?? 'None given' },
];

const STATE_COLUMNS: Partial<Record<ClosureState, Column<QueuedClosure>[]>> = {
  open: [
    { header: 'Status', renderCell: ({ blockers }) => <Readiness blockers={blockers} /> },
    {
      header: 'Actions',
      isHeaderHidden: true,
      align: 'end',
      renderCell: (request) => <ClosureActions request={request} />,
    },
  ],
  declined: [{ header: 'Declined because', renderCell: ({ declineReason }) => declineReason }],
};

export function ClosuresPage(): ReactNode {
  const tabs = useTabs('state', [
    { value: 'open', label: 'Waiting' },
    { value: 'closed', label: 'Closed' },
    { value: 'declined', label: 'Declined' },
    { value: 'cancelled', label: 'Cancelled' },
  ]);
  const state = tabs.value;
  const query = createPagedQuery([staffClosuresApi.listClosures.path, state], (cursor) =>
    callApi(staffClosuresApi.listClosures, { query: { state, cursor } }),
  );
  return (
    <Page
      title="Closures"
      description="Members who asked to leave. An account closes only when it is empty and nothing is open."
    >
      <Tabs label="Request state" {...tabs} />
      <PagedTable
        label="Closure requests"
        query={query}
        columns={[...COMMON_COLUMNS, ...(STATE_COLUMNS[state] ?? [])]}
        empty={{
          icon: UserX,
          title: 'No requests here',
          message: 'Members ask from Settings in the app.',
        }}
      />
    </Page>
  );
}
