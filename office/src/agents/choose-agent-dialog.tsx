import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { agentChoiceSchema, staffAgentsApi } from '@rumbu/contract/staff/agents';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createQuery } from '../api';
import { FormDialog, QueryView, SelectField, TextField } from '../kit';

const OPTION_LIMIT = 100;

/** A list of agents. It gains a search box when there are more than it can show. */
function AgentField(binding: FieldBinding<string>): ReactNode {
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText ?? '');
  const agents = useQuery(
    createQuery(staffAgentsApi.listAgents, { query: { search, limit: OPTION_LIMIT } }),
  );

  function changeSearch(text: string): void {
    setSearchText(text);
    binding.onChange('');
  }

  return (
    <>
      {(searchText !== null || agents.data?.nextCursor) && (
        <TextField label="Search" type="search" value={searchText ?? ''} onChange={changeSearch} />
      )}
      <QueryView query={agents}>
        {({ items }) => (
          <SelectField
            {...binding}
            label="Agent"
            placeholder="Choose an agent"
            options={items
              .filter(({ status }) => status !== 'suspended')
              .map(({ id, fullName, email }) => ({ value: id, label: `${fullName} (${email})` }))}
          />
        )}
      </QueryView>
    </>
  );
}

interface ChooseAgentDialogProps {
  label: string;
  onSubmit: (agentId: string) => Promise<unknown>;
}

export function ChooseAgentDialog({ label, onSubmit }: ChooseAgentDialogProps): ReactNode {
  return (
    <FormDialog
      trigger={{ label, size: 'small' }}
      title={label}
      description="Everyone concerned is told. A payment that a previous agent sends afterwards waits under Held payments."
      schema={agentChoiceSchema}
      initialValues={{ agentId: '' }}
      submitLabel="Assign"
      successMessage="Assignment saved."
      onSubmit={({ agentId }) => onSubmit(agentId)}
    >
      {(form) => <AgentField {...form.bindField('agentId')} />}
    </FormDialog>
  );
}
