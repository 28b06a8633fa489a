import { formatDate, formatPhone, phoneInputSchema } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { staffAgentsApi, type AgentSummary } from '@rumbu/contract/staff/agents';
import { inviteeSchema, staffUsersApi } from '@rumbu/contract/staff/users';
import { useState, type ReactNode } from 'react';
import { Search, UserPlus } from 'react-feather';
import { callApi } from '../api';
import {
  FormDialog,
  Page,
  PagedTable,
  SearchField,
  StatusLabel,
  TextField,
  Toolbar,
  TwoLine,
  type Column,
} from '../kit';
import { USER_STATUS_LABELS } from '../staff/user-actions';
import { AgentLink } from './agent-link';

const invitedAgentSchema = inviteeSchema.extend({ phone: phoneInputSchema });

const COLUMNS: Column<AgentSummary>[] = [
  {
    header: 'Agent',
    renderCell: (agent) => <TwoLine title={<AgentLink {...agent} />} caption={agent.email} />,
  },
  { header: 'Phone', renderCell: ({ phone }) => phone && formatPhone(phone) },
  { header: 'Status', renderCell: ({ status }) => <StatusLabel {...USER_STATUS_LABELS[status]} /> },
  { header: 'Added', renderCell: ({ createdAt }) => formatDate(createdAt) },
  { header: 'Members', align: 'end', renderCell: ({ memberCount }) => memberCount },
];

function InviteAgentDialog(): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Invite agent', variant: 'gradient', icon: UserPlus }}
      title="Invite agent"
      description="They get an email with the steps to activate their sign-in in the app."
      schema={invitedAgentSchema}
      initialValues={{ fullName: '', email: '', phone: '' }}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
      onSubmit={(agent) => callApi(staffUsersApi.inviteUser, { body: { ...agent, role: 'agent' } })}
    >
      {(form) => (
        <>
          <TextField label="Full name" {...form.bindField('fullName')} />
          <TextField label="Email" type="email" {...form.bindField('email')} />
          <TextField label="Phone number" type="tel" {...form.bindField('phone')} />
        </>
      )}
    </FormDialog>
  );
}

export function AgentsPage(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const query = createPagedQuery([staffAgentsApi.listAgents.path, search], (cursor) =>
    callApi(staffAgentsApi.listAgents, { query: { search, cursor } }),
  );
  const empty = search
    ? { icon: Search, title: 'No agent matches that search' }
    : { icon: UserPlus, title: 'No agents yet', message: 'Invite the first one.' };
  return (
    <Page
      title="Agents"
      description="They enrol members and record contributions in the field."
      actions={<InviteAgentDialog />}
    >
      <Toolbar>
        <SearchField
          label="Search agents"
          placeholder="Name, email or phone"
          value={searchText}
          onChange={setSearchText}
        />
      </Toolbar>
      <PagedTable label="Agents" query={query} columns={COLUMNS} empty={empty} />
    </Page>
  );
}
