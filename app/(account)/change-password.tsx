import { changePasswordSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import {
  CredentialFormScreen,
  reportCredentialChange,
} from '@/components/auth/credential-form-screen';
import { NewPasswordField } from '@/components/auth/new-password-field';
import { PasswordField } from '@/components/ui';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { changePassword } from '@/services/auth';

export default function ChangePasswordScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const form = useSchemaForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    async onSubmit(change) {
      await changePassword(change);
      reportCredentialChange('password');
      closeScreen();
    },
  });
  return (
    <CredentialFormScreen credential="password" form={form}>
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        {...form.bindField('currentPassword')}
      />
      <NewPasswordField
        label="New password"
        onSubmitEditing={form.submitForm}
        {...form.bindField('newPassword')}
      />
    </CredentialFormScreen>
  );
}
