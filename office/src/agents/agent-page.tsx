import { formatDateTime, formatPhone } from '@rumbu/contract';
import type { SignedInDevice } from '@rumbu/contract/api/auth';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Smartphone } from 'react-feather';
import { useParams } from 'react-router';
import { callApi, createQuery } from '../api';
import { Card, ConfirmDialog, Page, QueryView, StatusLabel, Table, type Column } from '../kit';
import { USER_STATUS_LABELS, UserActions } from '../staff/user-actions';
import { AgentMembersCard } from './agent-members-card';

function buildDeviceColumns(agentId: string): Column<SignedInDevice>[] {
  return [
    { header: 'Device', renderCell: ({ deviceName }) => <strong>{deviceName}</strong> },
    { header: 'Signed in', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
    { header: 'Last online', renderCell: ({ lastActiveAt }) => formatDateTime(lastActiveAt) },
    {
      header: 'Actions',
      isHeaderHidden: true,
      align: 'end',
      renderCell: ({ id: sessionId, deviceName }) => (
        <ConfirmDialog
          trigger={{ label: 'Revoke', size: 'small', variant: 'text', tone: 'danger' }}
          title={`Revoke ${deviceName}?`}
          description="It can send nothing more, and drops its copy of member records when it next connects. Unsent work stays on it, encrypted, until the agent signs in there again."
          tone="danger"
          submitLabel="Revoke"
          successMessage="Device revoked."
          onSubmit={() => callApi(staffAgentsApi.revokeDevice, { params: { agentId, sessionId } })}
        />
      ),
    },
  ];
}

export function AgentPage(): ReactNode {
  const { agentId = '' } = useParams();
  const query = useQuery(createQuery(staffAgentsApi.getAgent, { params: { agentId } }));
  const { data: summary } = query;
  const description = summary && (
    <>
      {summary.email}{' '}
      {summary.phone && <span className="nowrap">· {formatPhone(summary.phone)}</span>}{' '}
      <StatusLabel {...USER_STATUS_LABELS[summary.status]} />
    </>
  );
  return (
    <Page
      title={summary?.fullName ?? 'Agent'}
      description={description}
      back={{ to: '/agents', label: 'Agents' }}
      actions={summary && <UserActions user={summary} />}
    >
      <QueryView query={query}>
        {(agent) => (
          <>
            <Card title="Devices" description="Revoke one that is lost or stolen.">
              <Table
                label="Devices"
                columns={buildDeviceColumns(agentId)}
                rows={agent.devices}
                getRowKey={(device) => device.id}
                empty={{ icon: Smartphone, title: 'Not signed in on any device' }}
              />
            </Card>
            <AgentMembersCard agent={agent} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
