import { changePasswordSchema } from '@rumbu/contract/api/credentials';
import { STAFF_IDLE_MINUTES, staffAuthApi } from '@rumbu/contract/staff/auth';
import type { ReactNode } from 'react';
import { Lock } from 'react-feather';
import { callApi } from '../api';
import { Card, DetailList, FormDialog, Page, TextField } from '../kit';
import type { Section } from '../shell/section';
import { useStaffUser } from '../shell/session';
import { NewPasswordField } from './new-password-field';

function ChangePasswordDialog(): ReactNode {
  return (
    <FormDialog
      trigger={{ label: 'Change password', icon: Lock, variant: 'gradient' }}
      title="Change password"
      description="Your other browsers will be signed out."
      schema={changePasswordSchema}
      initialValues={{ currentPassword: '', newPassword: '' }}
      submitLabel="Save"
      successMessage="Password changed."
      onSubmit={(body) => callApi(staffAuthApi.changePassword, { body })}
    >
      {(form) => (
        <>
          <TextField
            label="Current password"
            type="password"
            autoComplete="current-password"
            {...form.bindField('currentPassword')}
          />
          <NewPasswordField {...form.bindField('newPassword')} />
        </>
      )}
    </FormDialog>
  );
}

function ProfilePage(): ReactNode {
  const { fullName, email, employerName } = useStaffUser();
  return (
    <Page
      title="Your sign-in"
      description={`You are signed out after ${STAFF_IDLE_MINUTES} minutes without activity.`}
      actions={<ChangePasswordDialog />}
    >
      <Card>
        <DetailList
          items={[
            { label: 'Name', value: fullName },
            { label: 'Email', value: email },
            { label: 'Role', value: employerName === null && 'Administrator' },
            { label: 'Employer', value: employerName },
          ]}
        />
      </Card>
    </Page>
  );
}

export const section: Section = {
  routes: [{ path: '/profile', roles: ['administrator', 'employer'], Component: ProfilePage }],
};
