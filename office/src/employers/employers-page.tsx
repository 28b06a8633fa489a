import { formatDate } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import {
  employerFormSchema,
  staffEmployersApi,
  type Employer,
} from '@rumbu/contract/staff/employers';
import { useState, type ReactNode } from 'react';
import { Briefcase, Plus } from 'react-feather';
import { Link, useNavigate } from 'react-router';
import { callApi } from '../api';
import { FormDialog, Page, PagedTable, SearchField, TextField, type Column } from '../kit';

const COLUMNS: Column<Employer>[] = [
  { header: 'Employer', renderCell: ({ id, name }) => <Link to={`/employers/${id}`}>{name}</Link> },
  { header: 'Linked members', align: 'end', renderCell: (employer) => employer.linkedCount },
  { header: 'Added', align: 'end', renderCell: (employer) => formatDate(employer.createdAt) },
];

function AddEmployerDialog(): ReactNode {
  const navigate = useNavigate();
  return (
    <FormDialog
      trigger={{ label: 'Add employer', icon: Plus, variant: 'gradient' }}
      title="Add employer"
      description="Members see this name in link requests and beside its payments."
      schema={employerFormSchema}
      initialValues={{ name: '' }}
      submitLabel="Add"
      onSubmit={async (body) => {
        const { id } = await callApi(staffEmployersApi.createEmployer, { body });
        await navigate(`/employers/${id}`);
      }}
    >
      {(form) => <TextField label="Name" {...form.bindField('name')} />}
    </FormDialog>
  );
}

export function EmployersPage(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = createPagedQuery([staffEmployersApi.listEmployers.path, search], (cursor) =>
    callApi(staffEmployersApi.listEmployers, { query: { search, cursor } }),
  );
  return (
    <Page
      title="Employers"
      description="They enrol their staff and pay voluntary contributions for them."
      actions={<AddEmployerDialog />}
    >
      <SearchField label="Search employers" value={searchText} onChange={setSearchText} />
      <PagedTable
        label="Employers"
        query={query}
        columns={COLUMNS}
        empty={{
          icon: Briefcase,
          title: search ? 'No employer matches' : 'No employers yet',
          message: search
            ? 'Check the spelling.'
            : 'Add an employer, then invite the people who run its payroll.',
        }}
      />
    </Page>
  );
}
