import { formatDateTime } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffKycApi, type KycQueueItem } from '@rumbu/contract/staff/kyc';
import type { ReactNode } from 'react';
import { CheckCircle, UserCheck } from 'react-feather';
import { callApi } from '../api';
import {
  ButtonLink,
  MemberLink,
  Page,
  PagedTable,
  StatusLabel,
  Tabs,
  TwoLine,
  useTabs,
  type Column,
} from '../kit';
import { useStaffUser } from '../shell/session';

const STATUS_TABS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'verified', label: 'Verified' },
  { value: 'rejected', label: 'Rejected' },
] as const;
const ADMINISTRATOR_TABS = [
  ...STATUS_TABS,
  { value: 'decidedByEmployer', label: 'Decided by employers' },
] as const;

const COLUMNS: Column<KycQueueItem>[] = [
  {
    header: 'Member',
    renderCell: (item) => <MemberLink member={{ ...item, id: item.memberId }} />,
  },
  {
    header: 'Submitted',
    renderCell: ({ createdAt, agentName }) => (
      <TwoLine
        title={formatDateTime(createdAt)}
        caption={agentName ? `By agent ${agentName}` : 'By the member'}
      />
    ),
  },
  {
    header: 'Status',
    renderCell: ({ status, employerName }) => (
      <TwoLine title={<StatusLabel {...KYC_STATUS_LABELS[status]} />} caption={employerName} />
    ),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: ({ memberId }) => (
      <ButtonLink label="Review" size="small" to={`/kyc/${memberId}`} />
    ),
  },
];

export function KycQueuePage(): ReactNode {
  const isAdministrator = useStaffUser().role === 'administrator';
  const tabs = useTabs('filter', isAdministrator ? ADMINISTRATOR_TABS : STATUS_TABS);
  const filter = tabs.value;
  const query = createPagedQuery([staffKycApi.listSubmissions.path, filter], (cursor) =>
    callApi(staffKycApi.listSubmissions, { query: { filter, cursor } }),
  );
  return (
    <Page
      title="KYC"
      description="Check each member's details against their ID and selfie. The longest wait is first."
    >
      <Tabs label="Status" {...tabs} />
      <PagedTable
        label="KYC submissions"
        query={query}
        columns={COLUMNS}
        empty={
          filter === 'pending'
            ? { icon: CheckCircle, tone: 'success', title: 'Nobody is waiting' }
            : { icon: UserCheck, title: 'No decisions here yet' }
        }
      />
    </Page>
  );
}
