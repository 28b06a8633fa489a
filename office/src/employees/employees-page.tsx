import { formatDate } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import {
  EMPLOYEE_STATUS_LABELS,
  employeesApi,
  type Employee,
} from '@rumbu/contract/staff/employees';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Search, Upload, Users } from 'react-feather';
import { callApi, createQuery } from '../api';
import {
  ButtonLink,
  DownloadButton,
  EmptyState,
  Figures,
  Page,
  PagedTable,
  QueryView,
  SearchField,
  StatusLabel,
  Tabs,
  Toolbar,
  TwoLine,
  useTabs,
  type Column,
} from '../kit';
import { EmployeeActions, InviteEmployeeDialog } from './dialogs';

const COLUMNS: Column<Employee>[] = [
  {
    header: 'Name',
    renderCell: ({ fullName, email }) => (
      <TwoLine title={<strong>{fullName}</strong>} caption={email} />
    ),
  },
  {
    header: 'Link',
    renderCell: ({ status }) => <StatusLabel {...EMPLOYEE_STATUS_LABELS[status]} />,
  },
  { header: 'Member number', renderCell: ({ memberNumber }) => memberNumber },
  {
    header: 'KYC',
    renderCell: ({ kycStatus }) => kycStatus && <StatusLabel {...KYC_STATUS_LABELS[kycStatus]} />,
  },
  {
    header: 'Invited',
    renderCell: ({ invitedAt }) => <span className="nowrap">{formatDate(invitedAt)}</span>,
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (employee) => <EmployeeActions employee={employee} />,
  },
];

function EmployeeList(): ReactNode {
  const tabs = useTabs('status', [
    { value: 'all', label: 'Everyone' },
    { value: 'invited', label: 'Invited' },
    { value: 'linked', label: 'Linked' },
    { value: 'ended', label: 'Link ended' },
  ]);
  const [searchText, setSearchText] = useState('');
  const filters = {
    search: useDebouncedValue(searchText.trim()),
    status: tabs.value === 'all' ? undefined : tabs.value,
  };
  const query = createPagedQuery([employeesApi.listEmployees.path, filters], (cursor) =>
    callApi(employeesApi.listEmployees, { query: { ...filters, cursor } }),
  );
  return (
    <>
      <Toolbar>
        <Tabs label="Link status" {...tabs} />
        <SearchField label="Search staff" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <PagedTable
        label="Staff"
        query={query}
        columns={COLUMNS}
        empty={{ icon: Search, title: 'Nobody matches', message: 'Try another search or tab.' }}
      />
    </>
  );
}

export function EmployeesPage(): ReactNode {
  const progress = useQuery(createQuery(employeesApi.getProgress));
  return (
    <Page
      title="Staff"
      description="You can pay for someone once they accept your link and submit KYC."
      actions={
        <>
          <DownloadButton
            label="Export"
            fileName="staff-list.csv"
            fetchFile={() => callApi(employeesApi.exportEmployees)}
          />
          <InviteEmployeeDialog />
          <ButtonLink
            to="/employees/upload"
            label="Upload staff list"
            icon={Upload}
            variant="gradient"
          />
        </>
      }
    >
      <QueryView query={progress}>
        {({ listedCount, invitedCount, linkedCount, payableCount }) =>
          listedCount === 0 ? (
            <EmptyState
              icon={Users}
              title="No staff yet"
              message="Upload your staff list. We invite each person by email, and you follow their progress here."
            />
          ) : (
            <>
              <Figures
                items={[
                  { label: 'On your list', value: listedCount },
                  { label: 'Yet to accept', value: invitedCount },
                  { label: 'Linked', value: linkedCount },
                  { label: 'Ready to be paid', value: payableCount, tone: 'success' },
                ]}
              />
              <EmployeeList />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
