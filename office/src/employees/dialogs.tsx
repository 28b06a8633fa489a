import { employeesApi, type Employee } from '@rumbu/contract/staff/employees';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { ConfirmDialog, Inline } from '../kit';
import { InviteDialog } from '../staff/invite-dialog';

export function InviteEmployeeDialog(): ReactNode {
  return (
    <InviteDialog
      trigger={{ label: 'Invite one person' }}
      description="They get an email asking them to register, or to link the pension that they have."
      onSubmit={(body) => callApi(employeesApi.inviteEmployee, { body })}
    />
  );
}

export function EmployeeActions({ employee }: { employee: Employee }): ReactNode {
  const { id: employeeId, fullName, email, status } = employee;
  const params = { employeeId };
  return (
    <Inline>
      {status !== 'linked' && (
        <ConfirmDialog
          trigger={{ label: 'Invite again', size: 'small', variant: 'text' }}
          title={`Invite ${fullName} again?`}
          description={`We will send a new request to ${email}.`}
          submitLabel="Send invitation"
          successMessage="Invitation sent."
          onSubmit={() => callApi(employeesApi.reinviteEmployee, { params })}
        />
      )}
      <ConfirmDialog
        trigger={{ label: 'Remove', size: 'small', variant: 'text', tone: 'danger' }}
        title={`Remove ${fullName}?`}
        description="This ends their link or invitation. What you have paid stays in their pension."
        submitLabel="Remove"
        tone="danger"
        successMessage={`${fullName} was removed.`}
        onSubmit={() => callApi(employeesApi.removeEmployee, { params })}
      />
    </Inline>
  );
}
