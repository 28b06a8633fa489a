import { formatDateTime, type EndpointInput } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { auditApi, type AuditEntry } from '@rumbu/contract/staff/audit';
import type { ReactNode } from 'react';
import { BookOpen } from 'react-feather';
import { callApi } from '../api';
import { MemberLink, PagedTable, TwoLine, type Column } from '../kit';
import { formatDetails, formatIdentifier } from './labels';

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'When',
    renderCell: (entry) => <span className="nowrap">{formatDateTime(entry.createdAt)}</span>,
  },
  {
    header: 'What',
    renderCell: (entry) => (
      <TwoLine
        title={<strong>{formatIdentifier(entry.action)}</strong>}
        caption={formatDetails(entry.details)}
      />
    ),
  },
  {
    header: 'By',
    renderCell: (entry) => (
      <TwoLine title={entry.actorName ?? 'The server'} caption={entry.actorEmail} />
    ),
  },
];

const SUBJECT_COLUMN: Column<AuditEntry> = {
  header: 'About',
  renderCell({ subjectUser }) {
    if (!subjectUser) return null;
    if (subjectUser.role === 'member') return <MemberLink member={subjectUser} />;
    return <TwoLine title={subjectUser.fullName} caption={formatIdentifier(subjectUser.role)} />;
  },
};

export function AuditTable({
  filters,
}: {
  filters: EndpointInput<typeof auditApi.listEntries>['query'];
}): ReactNode {
  const query = createPagedQuery([auditApi.listEntries.path, filters], (cursor) =>
    callApi(auditApi.listEntries, { query: { ...filters, cursor } }),
  );
  return (
    <PagedTable
      label="Audit log"
      query={query}
      columns={filters.subjectUserId ? COLUMNS : [...COLUMNS, SUBJECT_COLUMN]}
      empty={{
        icon: BookOpen,
        title: 'No entries',
        message: 'Decisions, corrections and document views are recorded here.',
      }}
    />
  );
}
