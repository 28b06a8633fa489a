import { formatDate, formatPhone } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { staffMembersApi, type MemberSummary } from '@rumbu/contract/staff/members';
import { useState, type ReactNode } from 'react';
import { Search, Users } from 'react-feather';
import { callApi } from '../api';
import {
  MemberLink,
  Page,
  PagedTable,
  SearchField,
  StatusLabel,
  TwoLine,
  type Column,
} from '../kit';
import { USER_STATUS_LABELS } from '../staff/user-actions';

const COLUMNS: Column<MemberSummary>[] = [
  { header: 'Member', renderCell: (member) => <MemberLink member={member} /> },
  {
    header: 'Contact',
    renderCell: ({ email, phone }) => (
      <TwoLine title={email} caption={phone && formatPhone(phone)} />
    ),
  },
  {
    header: 'KYC',
    renderCell: (member) => <StatusLabel {...KYC_STATUS_LABELS[member.kycStatus]} />,
  },
  { header: 'Sign-in', renderCell: (member) => USER_STATUS_LABELS[member.status].label },
  { header: 'Joined', align: 'end', renderCell: (member) => formatDate(member.createdAt) },
];

const NO_MATCH = {
  icon: Search,
  title: 'No member matches',
  message: 'Try the start of a name, email or phone, or a whole member or pension number.',
};
const NO_MEMBERS = {
  icon: Users,
  title: 'No members yet',
  message: 'They appear here when they register in the app or an agent enrols them.',
};

export function MembersPage(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = createPagedQuery([staffMembersApi.searchMembers.path, search], (cursor) =>
    callApi(staffMembersApi.searchMembers, { query: { search, cursor } }),
  );
  return (
    <Page
      title="Members"
      description="Open a member to see their pension or correct their details."
    >
      <SearchField
        label="Search members"
        placeholder="Name, email, phone, member or pension number"
        autoFocus
        value={searchText}
        onChange={setSearchText}
      />
      <PagedTable
        label="Members"
        query={query}
        columns={COLUMNS}
        empty={search ? NO_MATCH : NO_MEMBERS}
      />
    </Page>
  );
}
