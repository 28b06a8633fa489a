import { formatDate } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffUsersApi, type ManagedUser } from '@rumbu/contract/staff/users';
import type { ReactNode } from 'react';
import { UserPlus } from 'react-feather';
import { callApi } from '../api';
import { PagedTable, StatusLabel, TwoLine, type ButtonAppearance, type Column } from '../kit';
import { InviteDialog } from './invite-dialog';
import { USER_STATUS_LABELS, UserActions } from './user-actions';

type UserGroup = { role: 'administrator' } | { role: 'employer'; employerId: string };

const COLUMNS: Column<ManagedUser>[] = [
  {
    header: 'Name',
    renderCell: (user) => <TwoLine title={<strong>{user.fullName}</strong>} caption={user.email} />,
  },
  { header: 'Status', renderCell: (user) => <StatusLabel {...USER_STATUS_LABELS[user.status]} /> },
  { header: 'Added', renderCell: (user) => formatDate(user.createdAt) },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (user) => <UserActions user={user} size="small" />,
  },
];

export function UserTable({ label, group }: { label: string; group: UserGroup }): ReactNode {
  const query = createPagedQuery([staffUsersApi.listUsers.path, group], (cursor) =>
    callApi(staffUsersApi.listUsers, { query: { ...group, cursor } }),
  );
  return (
    <PagedTable
      label={label}
      query={query}
      columns={COLUMNS}
      empty={{ icon: UserPlus, title: 'Nobody can sign in yet', message: 'Invite the first user.' }}
    />
  );
}

export function InviteUserDialog({
  trigger,
  group,
}: {
  trigger: ButtonAppearance;
  group: UserGroup;
}): ReactNode {
  return (
    <InviteDialog
      trigger={trigger}
      description="They get an email with the steps to choose their own password."
      onSubmit={(invitee) => callApi(staffUsersApi.inviteUser, { body: { ...invitee, ...group } })}
    />
  );
}
