import { formatCount } from '@rumbu/contract';
import {
  employerFormSchema,
  staffEmployersApi,
  type Employer,
} from '@rumbu/contract/staff/employers';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Edit2 } from 'react-feather';
import { useParams } from 'react-router';
import { callApi, createQuery } from '../api';
import { Card, FormDialog, Page, QueryView, TextField } from '../kit';
import { RemittanceTable } from '../remittances/remittance-table';
import { InviteUserDialog, UserTable } from '../staff/user-table';

function RenameDialog({ employer }: { employer: Employer }): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Rename', icon: Edit2, variant: 'outline' }}
      title="Rename employer"
      description="Payments that have already posted keep the old name."
      schema={employerFormSchema}
      initialValues={{ name: employer.name }}
      submitLabel="Save"
      onSubmit={(body) =>
        callApi(staffEmployersApi.renameEmployer, { params: { employerId: employer.id }, body })
      }
    >
      {(form) => <TextField label="Name" {...form.bindField('name')} />}
    </FormDialog>
  );
}

export function EmployerPage(): ReactNode {
  const { employerId = '' } = useParams();
  const query = useQuery(createQuery(staffEmployersApi.getEmployer, { params: { employerId } }));
  const employer = query.data;
  const group = { role: 'employer', employerId } as const;
  return (
    <Page
      title={employer?.name ?? 'Employer'}
      description={employer && formatCount(employer.linkedCount, 'linked member')}
      back={{ to: '/employers', label: 'Employers' }}
      actions={employer && <RenameDialog employer={employer} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <Card
              title="Users"
              description="They enrol staff, send remittances and decide linked members' requests."
              actions={
                <InviteUserDialog trigger={{ label: 'Invite user', size: 'small' }} group={group} />
              }
            >
              <UserTable label="Users" group={group} />
            </Card>
            <Card title="Remittances">
              <RemittanceTable filters={{ employerId }} />
            </Card>
          </>
        )}
      </QueryView>
    </Page>
  );
}
