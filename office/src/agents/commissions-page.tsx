import { formatMonth, formatNaira, shiftMonth, toMonth } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { staffAgentsApi, type AgentCommissions } from '@rumbu/contract/staff/agents';
import { useState, type ReactNode } from 'react';
import { Award } from 'react-feather';
import { callApi } from '../api';
import {
  DownloadButton,
  Page,
  PagedTable,
  SelectField,
  Toolbar,
  TwoLine,
  type Column,
} from '../kit';
import { useBusinessDate } from '../shell/session';
import { AgentLink } from './agent-link';

const MONTH_OPTION_COUNT = 36;

const COLUMNS: Column<AgentCommissions>[] = [
  {
    header: 'Agent',
    renderCell: (agent) => <TwoLine title={<AgentLink {...agent} />} caption={agent.email} />,
  },
  { header: 'Reversed', align: 'end', renderCell: ({ reversed }) => formatNaira(reversed) },
  { header: 'Not cleared', align: 'end', renderCell: ({ pending }) => formatNaira(pending) },
  {
    header: 'Payable',
    align: 'end',
    renderCell: ({ payable }) => <strong>{formatNaira(payable)}</strong>,
  },
];

export function CommissionsPage(): ReactNode {
  const currentMonth = toMonth(useBusinessDate());
  const [month, setMonth] = useState(currentMonth);
  const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
    shiftMonth(currentMonth, -index),
  );
  const params = { month };
  const query = createPagedQuery([staffAgentsApi.listCommissions.path, params], (cursor) =>
    callApi(staffAgentsApi.listCommissions, { params, query: { cursor } }),
  );
  return (
    <Page
      title="Commissions"
      description="A commission belongs to the month it was earned in, and is payable once its money has cleared."
      actions={
        <DownloadButton
          label="Export CSV"
          fileName={`commissions-${month}.csv`}
          fetchFile={() => callApi(staffAgentsApi.exportCommissions, { params })}
        />
      }
    >
      <Toolbar>
        <SelectField
          label="Month"
          options={months.map((value) => ({ value, label: formatMonth(value) }))}
          value={month}
          onChange={setMonth}
        />
      </Toolbar>
      <PagedTable
        label="Commissions"
        query={query}
        columns={COLUMNS}
        empty={{ icon: Award, title: 'No agents yet', message: 'Invite one under Agents.' }}
      />
    </Page>
  );
}
