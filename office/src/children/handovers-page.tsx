import { ADULT_AGE, formatDateTime } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffChildrenApi, type QueuedHandover } from '@rumbu/contract/staff/children';
import type { ReactNode } from 'react';
import { CheckCircle } from 'react-feather';
import { callApi } from '../api';
import { ButtonLink, Page, PagedTable, type Column } from '../kit';

const handoversQuery = createPagedQuery([staffChildrenApi.listHandovers.path], (cursor) =>
  callApi(staffChildrenApi.listHandovers, { query: { cursor } }),
);

const COLUMNS: Column<QueuedHandover>[] = [
  { header: 'Child', renderCell: ({ childName }) => <strong>{childName}</strong> },
  { header: 'Parent', renderCell: ({ parentName }) => parentName },
  { header: 'Receiving member', renderCell: ({ recipientName }) => recipientName },
  { header: 'Requested', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: ({ id }) => <ButtonLink label="Review" size="small" to={`/handovers/${id}`} />,
  },
];

export function HandoversPage(): ReactNode {
  return (
    <Page
      title="Handovers"
      description={`Parents' requests to move a pension to a child who has turned ${ADULT_AGE}.`}
    >
      <PagedTable
        label="Requested handovers"
        query={handoversQuery}
        columns={COLUMNS}
        empty={{ icon: CheckCircle, tone: 'success', title: 'No handovers are waiting' }}
      />
    </Page>
  );
}
