import { formatDate, formatMonth, formatNaira } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import {
  REMITTANCE_STATE_LABELS,
  remittancesApi,
  type Remittance,
  type RemittanceQuery,
} from '@rumbu/contract/staff/remittances';
import type { ReactNode } from 'react';
import { Layers } from 'react-feather';
import { Link } from 'react-router';
import { callApi } from '../api';
import { PagedTable, StatusLabel, TwoLine, type Column } from '../kit';
import { useStaffUser } from '../shell/session';

function RemittanceLink({ id, reference, employerName }: Remittance): ReactNode {
  const isAdministrator = useStaffUser().role === 'administrator';
  return (
    <TwoLine
      title={<Link to={`/remittances/${id}`}>{reference}</Link>}
      caption={isAdministrator && employerName}
    />
  );
}

const COLUMNS: Column<Remittance>[] = [
  { header: 'Reference', renderCell: (remittance) => <RemittanceLink {...remittance} /> },
  { header: 'Month', renderCell: ({ month }) => formatMonth(month) },
  { header: 'Sent', renderCell: ({ createdAt }) => formatDate(createdAt) },
  {
    header: 'Status',
    renderCell: ({ state }) => <StatusLabel {...REMITTANCE_STATE_LABELS[state]} />,
  },
  { header: 'People', align: 'end', renderCell: ({ rowCount }) => rowCount },
  {
    header: 'Total',
    align: 'end',
    renderCell: ({ total }) => <strong>{formatNaira(total)}</strong>,
  },
];

export function RemittanceTable({
  filters,
}: {
  filters: Pick<RemittanceQuery, 'state' | 'employerId'>;
}): ReactNode {
  const query = createPagedQuery([remittancesApi.listRemittances.path, filters], (cursor) =>
    callApi(remittancesApi.listRemittances, { query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Remittances"
      query={query}
      columns={COLUMNS}
      empty={{
        icon: Layers,
        title: filters.state ? 'No remittances with this status' : 'No remittances yet',
        message: "A remittance is one month's contributions, which an employer uploads as a file.",
      }}
    />
  );
}
