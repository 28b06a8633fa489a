import { readTypedDate } from '@rumbu/contract';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { auditApi } from '@rumbu/contract/staff/audit';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createQuery } from '../api';
import { Page, SelectField, TextField, Toolbar } from '../kit';
import { AuditTable } from './audit-table';
import { formatIdentifier } from './labels';

export function AuditPage(): ReactNode {
  const [action, setAction] = useState('');
  const [actorText, setActorText] = useState('');
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const actor = useDebouncedValue(actorText);
  const actions = useQuery(createQuery(auditApi.listActions)).data?.actions ?? [];
  return (
    <Page
      title="Audit log"
      description="Who did what, and when. Entries cannot be changed or removed."
    >
      <Toolbar>
        <SelectField
          label="Action"
          placeholder="Every action"
          options={actions.map((value) => ({ value, label: formatIdentifier(value) }))}
          value={action}
          onChange={setAction}
        />
        <TextField
          label="Done by"
          type="search"
          placeholder="Name or email"
          value={actorText}
          onChange={setActorText}
        />
        <TextField label="From" type="date" value={from} onChange={setFrom} />
        <TextField label="To" type="date" value={to} onChange={setTo} />
      </Toolbar>
      <AuditTable
        filters={{
          action,
          actor,
          from: readTypedDate(from) ?? undefined,
          to: readTypedDate(to) ?? undefined,
        }}
      />
    </Page>
  );
}
