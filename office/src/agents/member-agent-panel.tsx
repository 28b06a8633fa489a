import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { callApi, createQuery } from '../api';
import { Card, ConfirmDialog, Inline, QueryView, TwoLine } from '../kit';
import { AgentLink } from './agent-link';
import { ChooseAgentDialog } from './choose-agent-dialog';

export function MemberAgentPanel({ memberId }: { memberId: string }): ReactNode {
  const params = { memberId };
  const query = useQuery(createQuery(staffAgentsApi.getMemberAgent, { params }));

  function assignAgent(agentId: string | null): Promise<unknown> {
    const previousAgentId = query.data?.agent?.id ?? null;
    return callApi(staffAgentsApi.assignMember, { params, body: { agentId, previousAgentId } });
  }

  return (
    <Card title="Agent">
      <QueryView query={query}>
        {({ agent }) => (
          <>
            {agent ? (
              <TwoLine title={<AgentLink {...agent} />} caption={agent.email} />
            ) : (
              <p className="muted">This member has no agent.</p>
            )}
            <Inline>
              <ChooseAgentDialog
                label={agent ? 'Change agent' : 'Assign an agent'}
                onSubmit={assignAgent}
              />
              {agent && (
                <ConfirmDialog
                  trigger={{
                    label: 'Remove agent',
                    size: 'small',
                    variant: 'text',
                    tone: 'danger',
                  }}
                  title="Remove this member's agent?"
                  description={`${agent.fullName} will no longer see the member.`}
                  tone="danger"
                  submitLabel="Remove"
                  successMessage="Agent removed."
                  onSubmit={() => assignAgent(null)}
                />
              )}
            </Inline>
          </>
        )}
      </QueryView>
    </Card>
  );
}
