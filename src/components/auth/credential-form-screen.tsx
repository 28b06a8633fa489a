import type { SchemaForm } from '@rumbu/contract/react/use-schema-form';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormScreen } from '@/components/common/form-screen';
import { Banner, showNotice } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';

type Credential = 'PIN' | 'password';

interface CredentialFormScreenProps extends PropsWithChildren {
  credential: Credential;
  form: Pick<SchemaForm<unknown>, 'isDirty' | 'isSubmitting' | 'submitError' | 'submitForm'>;
}

export function reportCredentialChange(credential: Credential): void {
  showNotice(`Your ${credential} was changed`);
  void invalidateServerData();
}

/** The frame of Change PIN and Change password. */
export function CredentialFormScreen({
  credential,
  form,
  children,
}: CredentialFormScreenProps): ReactNode {
  return (
    <FormScreen
      overline="Security"
      title={`Change ${credential}`}
      form={form}
      submitLabel={`Save new ${credential}`}
    >
      {children}
      <Banner icon="shield" message="Saving signs out your other devices." />
    </FormScreen>
  );
}
