import { formatCount, formatPhone } from '@rumbu/contract';
import type { AssignedMember } from '@rumbu/contract/api/agent-members';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffAgentsApi, type AgentSummary } from '@rumbu/contract/staff/agents';
import type { ReactNode } from 'react';
import { Users } from 'react-feather';
import * as z from 'zod';
import { callApi } from '../api';
import {
  Card,
  FormDialog,
  MemberLink,
  MemberPicker,
  PagedTable,
  StatusLabel,
  type Column,
} from '../kit';
import { ChooseAgentDialog } from './choose-agent-dialog';

const memberChoiceSchema = z.object({ memberId: z.uuid('Choose a member.') });

const COLUMNS: Column<AssignedMember>[] = [
  { header: 'Member', renderCell: (member) => <MemberLink member={member} /> },
  { header: 'Phone', renderCell: ({ phone }) => phone && formatPhone(phone) },
  {
    header: 'KYC',
    renderCell: ({ kycStatus }) => <StatusLabel {...KYC_STATUS_LABELS[kycStatus]} />,
  },
];

async function assignMember(agentId: string, memberId: string): Promise<void> {
  const params = { memberId };
  const { agent } = await callApi(staffAgentsApi.getMemberAgent, { params });
  if (agent?.id === agentId) return;
  const body = { agentId, previousAgentId: agent?.id ?? null };
  await callApi(staffAgentsApi.assignMember, { params, body });
}

export function AgentMembersCard({ agent }: { agent: AgentSummary }): ReactNode {
  const params = { agentId: agent.id };
  const query = createPagedQuery([staffAgentsApi.listMembers.path, params], (cursor) =>
    callApi(staffAgentsApi.listMembers, { params, query: { cursor } }),
  );
  const actions = (
    <>
      {agent.memberCount > 0 && (
        <ChooseAgentDialog
          label="Reassign all members"
          onSubmit={(agentId) =>
            callApi(staffAgentsApi.reassignAllMembers, { params, body: { agentId } })
          }
        />
      )}
      <FormDialog
        trigger={{
          label: 'Assign a member',
          size: 'small',
          disabled: agent.status === 'suspended',
        }}
        title={`Assign a member to ${agent.fullName}`}
        description="A member who has another agent is moved."
        schema={memberChoiceSchema}
        initialValues={{ memberId: '' }}
        submitLabel="Assign"
        successMessage="Assignment saved."
        onSubmit={({ memberId }) => assignMember(agent.id, memberId)}
      >
        {(form) => <MemberPicker label="Member" {...form.bindField('memberId')} />}
      </FormDialog>
    </>
  );
  return (
    <Card title="Members" description={formatCount(agent.memberCount, 'member')} actions={actions}>
      <PagedTable
        label="Members"
        query={query}
        columns={COLUMNS}
        empty={{ icon: Users, title: 'No members', message: 'Those they enrol appear here.' }}
      />
    </Card>
  );
}
