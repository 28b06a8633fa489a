import { formatDate } from '@rumbu/contract';
import { getTransferStatus } from '@rumbu/contract/api/transfers';
import {
  staffTransfersApi,
  type StaffTransfer,
  type TransferQueue,
} from '@rumbu/contract/staff/transfers';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { ButtonLink, Page, StatusLabel, TwoLine, type Column } from '../kit';
import { RequesterLink } from '../requests/request-parts';
import { RequestQueue } from '../requests/request-queue';

const QUEUES = [
  { value: 'undecided', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
  { value: 'completed', label: 'Completed' },
  { value: 'rejected', label: 'Rejected or cancelled' },
] as const;

const EMPTY_MESSAGES: Record<TransferQueue, string> = {
  undecided:
    'No transfer is waiting for a decision. Those still to be completed are under Approved.',
  approved: 'Approved transfers wait here until an administrator completes them.',
  completed: 'No transfer has been completed yet.',
  rejected: 'No transfer has been rejected or cancelled.',
};

const COLUMNS: Column<StaffTransfer>[] = [
  { header: 'Member', renderCell: (transfer) => <RequesterLink request={transfer} /> },
  {
    header: 'Move to',
    renderCell: ({ toPfaName, fromPfaName }) => (
      <TwoLine title={toPfaName} caption={`From ${fromPfaName}`} />
    ),
  },
  {
    header: 'Requested',
    renderCell: ({ createdAt, expectedDate }) => (
      <TwoLine title={formatDate(createdAt)} caption={`Expected by ${formatDate(expectedDate)}`} />
    ),
  },
  { header: 'Status', renderCell: (transfer) => <StatusLabel {...getTransferStatus(transfer)} /> },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: ({ id }) => <ButtonLink label="Open" size="small" to={`/transfers/${id}`} />,
  },
];

export function TransfersPage(): ReactNode {
  return (
    <Page
      title="Transfers"
      description="Members who want to move to another pension fund administrator."
    >
      <RequestQueue
        label="Transfers"
        queues={QUEUES}
        emptyMessages={EMPTY_MESSAGES}
        searchPlaceholder="Name or member number"
        columns={COLUMNS}
        fetchPage={(query) => callApi(staffTransfersApi.listTransfers, { query })}
      />
    </Page>
  );
}
